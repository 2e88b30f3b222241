import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the caller is mounted and its screen, if any, has focus, Android's Back calls `onBack` and does not navigate. */
export function useBackButton(onBack: () => void): void {
  const navigation = use(NavigationContext);
  const handleBack = useEffectEvent((): boolean => {
    if (navigation && !navigation.isFocused()) return false;
    onBack();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, []);
}

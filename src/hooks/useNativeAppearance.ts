import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { useAppTheme } from './useAppTheme';

/** Colours the native root view, which shows during a rotation and behind the keyboard. */
export function useNativeAppearance(): void {
  const { background } = useAppTheme().colors;
  useEffect(() => {
    setBackgroundColorAsync(background).catch(console.warn);
  }, [background]);
}

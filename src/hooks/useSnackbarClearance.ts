import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

import { setSnackbarClearance } from '../stores/snackbarStore';

/** Keeps the snackbar above this screen's footer and tab bar whenever the screen has focus. */
export function useSnackbarClearance(footerHeight: number): void {
  // Absent on the startup and lock screens, which render outside the navigator.
  const navigation = use(NavigationContext);
  const clearance = footerHeight + (use(BottomTabBarHeightContext) ?? 0);

  useEffect(() => {
    if (navigation?.isFocused()) setSnackbarClearance(clearance);
    return navigation?.addListener('focus', () => setSnackbarClearance(clearance));
  }, [navigation, clearance]);
}

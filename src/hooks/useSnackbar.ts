import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { hideSnackbar, useSnackbarStore, type SnackbarContent } from '../stores/snackbarStore';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

/** The current snackbar, announced to screen readers and hidden after its duration. */
export function useSnackbar(): SnackbarContent | null {
  const snackbar = useSnackbarStore((state) => state.snackbar);

  useEffect(() => {
    if (!snackbar) return undefined;
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timer = setTimeout(hideSnackbar, snackbar.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [snackbar]);

  return snackbar;
}

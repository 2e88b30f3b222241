import { create } from 'zustand';

export interface SnackbarContent {
  message: string;
  action?: { label: string; onPress(): void };
}

interface SnackbarState {
  snackbar: SnackbarContent | null;
  /** The height of the bars at the bottom of the focused screen. */
  clearance: number;
  /** Whether the focused screen has a floating button above those bars. */
  hasFloatingButton: boolean;
}

export const useSnackbarStore = create<SnackbarState>(() => ({
  snackbar: null,
  clearance: 0,
  hasFloatingButton: false,
}));

export function showSnackbar(snackbar: SnackbarContent): void {
  useSnackbarStore.setState({ snackbar });
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ snackbar: null });
}

export function setSnackbarClearance(clearance: number): void {
  useSnackbarStore.setState({ clearance });
}

/** Returns a function that unregisters the button. */
export function registerFloatingButton(): () => void {
  useSnackbarStore.setState({ hasFloatingButton: true });
  return () => useSnackbarStore.setState({ hasFloatingButton: false });
}

import { create } from 'zustand';

export interface SnackbarContent {
  message: string;
  action?: { label: string; onPress(): void };
}

interface SnackbarState {
  snackbar: SnackbarContent | null;
  /** The height of the bars at the bottom of the focused screen. */
  clearance: number;
}

export const useSnackbarStore = create<SnackbarState>(() => ({ snackbar: null, clearance: 0 }));

export function showSnackbar(snackbar: SnackbarContent): void {
  useSnackbarStore.setState({ snackbar });
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ snackbar: null });
}

export function setSnackbarClearance(clearance: number): void {
  useSnackbarStore.setState({ clearance });
}

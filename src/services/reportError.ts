import { showSnackbar } from '../stores/snackbarStore';

/** Logs `error` on the device and tells the user `userMessage`. */
export function reportError(error: unknown, userMessage: string): void {
  console.warn(error);
  showSnackbar({ message: userMessage });
}

import { setStringAsync } from 'expo-clipboard';

import { reportError } from '../services/reportError';
import { showSnackbar } from '../stores/snackbarStore';
import { useServices } from './useServices';

interface TextSharing {
  copyText(text: string, confirmation: string): void;
  shareText(text: string): void;
}

/** Both functions report their own failure to the user. */
export function useShareText(): TextSharing {
  const { fileService } = useServices();
  return {
    copyText(text, confirmation) {
      setStringAsync(text).then(
        () => showSnackbar({ message: confirmation }),
        (error: unknown) => reportError(error, 'That couldn’t be copied. Please try again.'),
      );
    },

    shareText(text) {
      fileService
        .shareText(text)
        .catch((error: unknown) => reportError(error, 'That couldn’t be shared. Please try again.'));
    },
  };
}

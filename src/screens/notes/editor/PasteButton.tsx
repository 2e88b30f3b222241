import { getStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';

import { IconButton } from '../../../components/IconButton';
import { reportError } from '../../../services/reportError';
import { showSnackbar } from '../../../stores/snackbarStore';

export function PasteButton({ onPaste }: { onPaste(text: string): void }): ReactElement {
  function pasteClipboard(): void {
    getStringAsync().then(
      // iOS also gives an empty string when its paste prompt is refused.
      (text) =>
        text ? onPaste(text.replace(/\r\n?/g, '\n')) : showSnackbar({ message: 'There’s no text to paste.' }),
      (error: unknown) => reportError(error, 'That couldn’t be pasted. Please try again.'),
    );
  }

  return <IconButton icon="clipboard" label="Paste" onPress={pasteClipboard} />;
}

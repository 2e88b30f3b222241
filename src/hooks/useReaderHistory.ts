import { useMutation } from '@tanstack/react-query';

import type { VerseRef } from '../models/VerseRef';
import { addRecentPassage, saveReaderPosition } from '../stores/readerStore';

interface ReaderHistory {
  savePosition(position: VerseRef): void;
  recordPassage(ref: VerseRef): void;
}

const meta = { errorMessage: 'Your place couldn’t be saved. Your phone may be out of space.' };

export function useReaderHistory(): ReaderHistory {
  const { mutate: savePosition } = useMutation({ mutationFn: saveReaderPosition, meta });
  const { mutate: recordPassage } = useMutation({ mutationFn: addRecentPassage, meta });
  return { savePosition, recordPassage };
}

import { useMutation } from '@tanstack/react-query';

import { createDuplicateRepository } from '../database/duplicates/createDuplicateRepository';
import type { DuplicateNote } from '../models/DuplicateNote';
import { useRepository } from './useRepository';

export interface DuplicateCheck {
  /** The closest match of the latest paste, until it is dismissed. */
  duplicate: DuplicateNote | null;
  /** Compares the pasted text, and then the whole body, which a paste may complete. */
  checkPaste(paste: { pastedText: string; body: string }): void;
  dismiss(): void;
}

export function useDuplicateCheck(noteId: string): DuplicateCheck {
  const repository = useRepository(createDuplicateRepository);
  const { data, mutate, reset } = useMutation({
    async mutationFn({ pastedText, body }: { pastedText: string; body: string }) {
      for (const text of new Set([pastedText, body])) {
        const [duplicate] = await repository.findDuplicates(text, noteId);
        if (duplicate) return duplicate;
      }
      return null;
    },
    meta: { errorMessage: 'Sheaf couldn’t check whether you already have this note.' },
  });
  return { duplicate: data ?? null, checkPaste: mutate, dismiss: reset };
}

import { useState } from 'react';

import { createPrayerDraftRepository } from '../../database/prayers/createPrayerDraftRepository';
import { createPrayerRepository } from '../../database/prayers/createPrayerRepository';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { type DraftAutosave, useDraftAutosave } from '../../hooks/useDraftAutosave';
import { usePrayerMutation } from '../../hooks/usePrayers';
import { useRepository } from '../../hooks/useRepository';
import type { PrayerContent } from '../../models/Prayer';
import { showSnackbar } from '../../stores/snackbarStore';

interface PrayerEditorState {
  content: PrayerContent;
  autosave: DraftAutosave;
  isSaving: boolean;
  changeContent(changes: Partial<PrayerContent>): void;
  savePrayer(): void;
  discardDraft(): void;
}

export function usePrayerEditor(prayerId: string, initialContent: PrayerContent): PrayerEditorState {
  const navigation = useAppNavigation();
  const prayers = useRepository(createPrayerRepository);
  const drafts = useRepository(createPrayerDraftRepository);
  const autosave = useDraftAutosave();
  const [content, setContent] = useState(initialContent);

  // The draft is flushed first, so that it holds the latest text if `write` fails.
  const { mutate, isPending } = usePrayerMutation(async (write: () => Promise<void>) => {
    await autosave.flushWrite();
    await write();
    await autosave.cancelWrite();
  });

  function finishEditing(write: () => Promise<void>, message: string): void {
    mutate(write, {
      onSuccess: () => {
        navigation.goBack();
        showSnackbar({ message });
      },
    });
  }

  return {
    content,
    autosave,
    isSaving: isPending,
    changeContent: (changes) => {
      const changedContent = { ...content, ...changes };
      setContent(changedContent);
      autosave.scheduleWrite(() => drafts.saveDraft(prayerId, changedContent));
    },
    savePrayer: () => finishEditing(() => prayers.savePrayer(prayerId, content), 'Prayer saved'),
    discardDraft: () => finishEditing(() => drafts.discardDraft(prayerId), 'Draft discarded'),
  };
}

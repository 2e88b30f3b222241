import { useRef, useState } from 'react';

import { createPrayerDraftRepository } from '../../database/prayers/createPrayerDraftRepository';
import { createPrayerRepository } from '../../database/prayers/createPrayerRepository';
import { isSamePrayerContent } from '../../domain/prayers/isSamePrayerContent';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { type DraftAutosave, useDraftAutosave } from '../../hooks/useDraftAutosave';
import { usePrayerMutation } from '../../hooks/usePrayers';
import { useRepository } from '../../hooks/useRepository';
import type { PrayerContent } from '../../models/Prayer';
import { showSnackbar } from '../../stores/snackbarStore';

export interface PrayerRevision {
  content: PrayerContent;
  /** The saved prayer, or a new prayer's prefilled content. */
  baseContent: PrayerContent;
}

interface PrayerEditorState {
  content: PrayerContent;
  hasChanges: boolean;
  autosave: DraftAutosave;
  isSaving: boolean;
  updateContent(changes: Partial<PrayerContent>): void;
  /** A saved prayer becomes private at once, and non-private only on save. */
  setPrivate(isPrivate: boolean): void;
  savePrayer(): void;
  discardChanges(): void;
}

export function usePrayerEditor(
  prayerId: string,
  isNew: boolean,
  initialRevision: PrayerRevision,
): PrayerEditorState {
  const navigation = useAppNavigation();
  const prayers = useRepository(createPrayerRepository);
  const drafts = useRepository(createPrayerDraftRepository);
  const autosave = useDraftAutosave();
  const { mutate, isPending } = usePrayerMutation((write: () => Promise<void>) => write());
  const [revision, setRevision] = useState(initialRevision);
  // A change can arrive before the next render, during the system prompt or during a write.
  const latestRevision = useRef(revision);

  function updateRevision(changes: Partial<PrayerContent>, baseChanges?: Partial<PrayerContent>): void {
    const content = { ...latestRevision.current.content, ...changes };
    const baseContent = { ...latestRevision.current.baseContent, ...baseChanges };
    latestRevision.current = { content, baseContent };
    setRevision(latestRevision.current);
    autosave.scheduleWrite(() =>
      drafts.saveDraft(prayerId, isSamePrayerContent(content, baseContent) ? null : content),
    );
  }

  function finishEditing(write: (content: PrayerContent) => Promise<void>, message: string): void {
    async function writeLatestContent(): Promise<void> {
      // The draft goes first, so that it holds the text if `write` fails.
      await autosave.flushWrite();
      const { content } = latestRevision.current;
      await write(content);
      // A change made during the write, such as a late autocorrection, stays as a draft.
      if (latestRevision.current.content === content) await autosave.cancelWrite();
      else updateRevision({}, content);
    }

    mutate(writeLatestContent, {
      onSuccess: () => {
        navigation.goBack();
        showSnackbar({ message });
      },
    });
  }

  function setPrivate(isPrivate: boolean): void {
    if (isNew || !isPrivate) return updateRevision({ isPrivate });
    mutate(async () => {
      await prayers.makePrayerPrivate(prayerId);
      updateRevision({ isPrivate }, { isPrivate });
    });
  }

  return {
    content: revision.content,
    hasChanges: !isSamePrayerContent(revision.content, revision.baseContent),
    autosave,
    isSaving: isPending,
    updateContent: (changes) => updateRevision(changes),
    setPrivate,
    savePrayer: () => finishEditing((content) => prayers.savePrayer(prayerId, content), 'Prayer saved'),
    discardChanges: () => finishEditing(() => drafts.discardDraft(prayerId), 'Draft discarded'),
  };
}

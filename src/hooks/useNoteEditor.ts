import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { createNoteRepository } from '../database/notes/createNoteRepository';
import { diffStrokes } from '../domain/handwriting/diffStrokes';
import { hasUnsavedChanges, type NoteRevision } from '../domain/notes/hasUnsavedChanges';
import { isContentEmpty } from '../domain/notes/noteContent';
import type { Stroke } from '../models/Handwriting';
import type { EditableNote, NoteContent } from '../models/Note';
import { invalidateResources } from '../services/queryCache';
import { useDraftAutosave, type DraftAutosave } from './useDraftAutosave';
import { useDiscardDraft, useSaveNote } from './useNote';
import { useRepository } from './useRepository';

export interface NoteEditor extends NoteRevision {
  noteId: string;
  /** True until the note is first saved. */
  isNew: boolean;
  /** True when it differs from the saved note, or from a new note's prefilled content. */
  hasChanges: boolean;
  canSave: boolean;
  isSaving: boolean;
  autosave: DraftAutosave;
  updateContent(changes: Partial<NoteContent>): void;
  /** Writes the draft at once. */
  updateStrokes(strokes: readonly Stroke[]): void;
  saveNote(onSaved: () => void): Promise<void>;
  discardChanges(onDiscarded: () => void): Promise<void>;
}

/** The state of one open note. `newContent` prefills a note that has neither saved content nor a draft. */
export function useNoteEditor(
  noteId: string,
  editableNote: EditableNote,
  newContent: NoteContent,
): NoteEditor {
  const queryClient = useQueryClient();
  const repository = useRepository(createNoteRepository);
  const autosave = useDraftAutosave();
  const saveMutation = useSaveNote(noteId);
  const discardMutation = useDiscardDraft(noteId);
  const [base] = useState({
    content: editableNote.savedContent ?? newContent,
    strokes: editableNote.savedStrokes,
  });
  const [revision, setRevision] = useState<NoteRevision>({
    content: editableNote.draftContent ?? base.content,
    strokes: editableNote.draftStrokes,
  });
  // Two changes can arrive before the next render.
  const latestRevision = useRef(revision);
  // Each write sends the difference from these, so a retry also carries the strokes of a failed write.
  const storedStrokes = useRef(revision.strokes);
  const isNew = editableNote.savedContent === null;
  const { flushWrite } = autosave;

  // Autosaves invalidate nothing, so that typing re-renders only the editor. The lists catch up when it closes.
  useEffect(
    () => () => void flushWrite().then(() => invalidateResources(queryClient, ['notes'])),
    [flushWrite, queryClient],
  );

  async function writeDraft(draft: NoteRevision): Promise<void> {
    await (hasUnsavedChanges(draft, base, isNew)
      ? repository.saveDraft(noteId, draft.content, diffStrokes(storedStrokes.current, draft.strokes))
      : repository.discardDraft(noteId));
    storedStrokes.current = draft.strokes;
  }

  function updateRevision(changes: Partial<NoteRevision>): void {
    const nextRevision = { ...latestRevision.current, ...changes };
    latestRevision.current = nextRevision;
    setRevision(nextRevision);
    autosave.scheduleWrite(() => writeDraft(nextRevision));
  }

  return {
    ...revision,
    noteId,
    isNew,
    hasChanges: hasUnsavedChanges(revision, base, isNew),
    canSave: !isNew || !isContentEmpty(revision.content) || revision.strokes.length > 0,
    isSaving: saveMutation.isPending,
    autosave,

    updateContent: (changes) =>
      updateRevision({ content: { ...latestRevision.current.content, ...changes } }),

    updateStrokes(strokes) {
      updateRevision({ strokes });
      void flushWrite();
    },

    async saveNote(onSaved) {
      // The draft goes first, so that the text is stored even if the larger write fails.
      await flushWrite();
      const savedRevision = latestRevision.current;
      const strokeEdits = diffStrokes(storedStrokes.current, savedRevision.strokes);
      saveMutation.mutate(
        { content: savedRevision.content, strokeEdits },
        {
          onSuccess: () => {
            // A change made during the write, such as a late autocorrection, stays as a draft.
            if (latestRevision.current === savedRevision) void autosave.cancelWrite().then(onSaved);
            else onSaved();
          },
        },
      );
    },

    async discardChanges(onDiscarded) {
      await autosave.cancelWrite();
      discardMutation.mutate(undefined, { onSuccess: onDiscarded });
    },
  };
}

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
import { useDiscardDraft, useNote, useSaveNote } from './useNote';
import { useRepository } from './useRepository';

export interface NoteEditor extends NoteRevision {
  noteId: string;
  /** True until the note is first saved. */
  isNew: boolean;
  /** True when it differs from the saved note, or from a new note's prefilled content. */
  hasChanges: boolean;
  /** True when another screen trashed the note while this editor was open. */
  isDeleted: boolean;
  canSave: boolean;
  isSaving: boolean;
  autosave: DraftAutosave;
  updateContent(changes: Partial<NoteContent>): void;
  /** Writes the draft at once. */
  updateStrokes(strokes: readonly Stroke[]): void;
  saveNote(onSaved: () => void): Promise<void>;
  discardChanges(onDiscarded: () => void): Promise<void>;
}

function replaceFolder({ content, strokes }: NoteRevision, folderId: string | null): NoteRevision {
  return { content: { ...content, folderId }, strokes };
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
  const [base, setBase] = useState<NoteRevision>({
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
  // Set at the first press of Save, before a render can disable the button.
  const isSaveStarted = useRef(false);
  const noteQuery = useNote(noteId);
  // A cached result may be older than `editableNote`.
  const savedNote = noteQuery.isFetchedAfterMount ? noteQuery.data : undefined;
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

  // A screen above the editor can move the note, and Save must not move it back.
  if (savedNote && savedNote.folderId !== base.content.folderId) {
    setBase(replaceFolder(base, savedNote.folderId));
    setRevision(replaceFolder(revision, savedNote.folderId));
  }
  const { folderId } = revision.content;
  useEffect(() => {
    if (latestRevision.current.content.folderId !== folderId)
      latestRevision.current = replaceFolder(latestRevision.current, folderId);
  }, [folderId]);

  /** Resolves to false on a failure, which the mutation reports, and stays pending once the editor has closed. */
  function saveRevision({ content, strokes }: NoteRevision): Promise<boolean> {
    const strokeEdits = diffStrokes(storedStrokes.current, strokes);
    return new Promise((resolve) =>
      saveMutation.mutate({ content, strokeEdits }, { onSettled: (_data, error) => resolve(error === null) }),
    );
  }

  return {
    ...revision,
    noteId,
    isNew,
    isDeleted: !isNew && savedNote === null,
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
      if (isSaveStarted.current) return;
      isSaveStarted.current = true;
      let savedRevision: NoteRevision | undefined;
      // A change can arrive during the write: closing the keyboard commits a pending autocorrection.
      while (savedRevision !== latestRevision.current) {
        // The draft goes first, so that the text is stored even if the larger write fails.
        await flushWrite();
        savedRevision = latestRevision.current;
        if (!(await saveRevision(savedRevision))) {
          isSaveStarted.current = false;
          return;
        }
      }
      await autosave.cancelWrite();
      onSaved();
    },

    async discardChanges(onDiscarded) {
      await autosave.cancelWrite();
      // After a failure the text stays on screen, so the cancelled write is scheduled again.
      discardMutation.mutate(undefined, { onSuccess: onDiscarded, onError: () => updateRevision({}) });
    },
  };
}

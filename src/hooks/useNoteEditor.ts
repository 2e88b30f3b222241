import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { createNoteRepository } from '../database/notes/createNoteRepository';
import { isContentEmpty } from '../domain/notes/noteContent';
import type { EditableNote, NoteContent } from '../models/Note';
import { invalidateResources } from '../services/queryCache';
import { useDraftAutosave, type DraftAutosave } from './useDraftAutosave';
import { useDiscardDraft, useSaveNote } from './useNote';
import { useRepository } from './useRepository';

export interface NoteEditor {
  noteId: string;
  content: NoteContent;
  /** True until the note is first saved. */
  isNew: boolean;
  /** True when `content` differs from the saved note, or from a new note's prefilled content. */
  hasChanges: boolean;
  canSave: boolean;
  isSaving: boolean;
  autosave: DraftAutosave;
  updateContent(changes: Partial<NoteContent>): void;
  saveNote(onSaved: () => void): Promise<void>;
  discardChanges(onDiscarded: () => void): Promise<void>;
}

function areContentsEqual(left: NoteContent, right: NoteContent): boolean {
  const keys = Object.keys(left) as (keyof NoteContent)[];
  return keys.every(
    (key) => left[key] === right[key] || JSON.stringify(left[key]) === JSON.stringify(right[key]),
  );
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
  const [baseContent] = useState(editableNote.savedContent ?? newContent);
  const [content, setContent] = useState(editableNote.draftContent ?? baseContent);
  // Two changes can arrive before the next render.
  const latestContent = useRef(content);
  const isNew = editableNote.savedContent === null;
  const { flushWrite } = autosave;

  // Autosaves invalidate nothing, so that typing re-renders only the editor. The lists catch up when it closes.
  useEffect(
    () => () => void flushWrite().then(() => invalidateResources(queryClient, ['notes'])),
    [flushWrite, queryClient],
  );

  function isWorthKeeping(nextContent: NoteContent): boolean {
    return !areContentsEqual(nextContent, baseContent) && !(isNew && isContentEmpty(nextContent));
  }

  return {
    noteId,
    content,
    isNew,
    hasChanges: isWorthKeeping(content),
    canSave: !isNew || !isContentEmpty(content),
    isSaving: saveMutation.isPending,
    autosave,

    updateContent(changes) {
      const nextContent = { ...latestContent.current, ...changes };
      latestContent.current = nextContent;
      setContent(nextContent);
      autosave.scheduleWrite(() =>
        isWorthKeeping(nextContent)
          ? repository.saveDraft(noteId, nextContent)
          : repository.discardDraft(noteId),
      );
    },

    async saveNote(onSaved) {
      // The draft goes first, so that the text is stored even if the larger write fails.
      await flushWrite();
      const savedContent = latestContent.current;
      saveMutation.mutate(savedContent, {
        onSuccess: () => {
          // A change made during the write, such as a late autocorrection, stays as a draft.
          if (latestContent.current === savedContent) void autosave.cancelWrite().then(onSaved);
          else onSaved();
        },
      });
    },

    async discardChanges(onDiscarded) {
      await autosave.cancelWrite();
      discardMutation.mutate(undefined, { onSuccess: onDiscarded });
    },
  };
}

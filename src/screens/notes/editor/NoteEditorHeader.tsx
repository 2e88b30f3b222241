import type { ReactElement } from 'react';

import { EditorHeader } from '../../../components/editor/EditorHeader';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { NoteEditor } from '../../../hooks/useNoteEditor';

export function NoteEditorHeader({ editor }: { editor: NoteEditor }): ReactElement {
  const navigation = useAppNavigation();
  const { noteId, isNew } = editor;

  function leaveDiscardedDraft(): void {
    if (isNew) navigation.goBack();
    else navigation.popTo('NoteDetail', { noteId });
  }

  return (
    <EditorHeader
      noun="note"
      isNew={isNew}
      hasChanges={editor.hasChanges}
      autosave={editor.autosave}
      canSave={editor.canSave}
      isSaving={editor.isSaving}
      onSave={() => void editor.saveNote(() => navigation.popTo('NoteDetail', { noteId, isJustSaved: true }))}
      onDiscard={() => void editor.discardChanges(leaveDiscardedDraft)}
    />
  );
}

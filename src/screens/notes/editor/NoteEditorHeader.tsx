import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../../../components/Button';
import { DraftStatusLabel } from '../../../components/DraftStatusLabel';
import { ConfirmSheet } from '../../../components/modals/ConfirmSheet';
import { HeaderButton, ScreenHeader } from '../../../components/ScreenHeader';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { NoteEditor } from '../../../hooks/useNoteEditor';

export function NoteEditorHeader({ editor }: { editor: NoteEditor }): ReactElement {
  const navigation = useAppNavigation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { noteId, isNew, hasChanges, autosave } = editor;
  // A reopened draft is already stored, and an unchanged note has no draft.
  const storedStatus = hasChanges ? 'saved' : 'untouched';
  const isWriting = autosave.status === 'pending' || autosave.status === 'failed';

  function saveNote(): void {
    Keyboard.dismiss();
    void editor.saveNote(() => navigation.popTo('NoteDetail', { noteId, isJustSaved: true }));
  }

  function leaveDiscardedDraft(): void {
    if (isNew) navigation.goBack();
    else navigation.popTo('NoteDetail', { noteId });
  }

  return (
    <ScreenHeader
      actions={
        <>
          {hasChanges && (
            <HeaderButton
              icon="rotate-ccw"
              label="Discard changes"
              onPress={() => setIsConfirmingDiscard(true)}
            />
          )}
          <Button
            label="Save"
            variant="header"
            size="small"
            isDisabled={!editor.canSave || editor.isSaving}
            onPress={saveNote}
          />
          {isConfirmingDiscard && (
            <ConfirmSheet
              title={isNew ? 'Discard this draft?' : 'Discard your changes?'}
              message={
                isNew
                  ? 'It was never saved, so it can’t be brought back.'
                  : 'The note goes back to how it was last saved.'
              }
              confirmLabel="Discard"
              cancelLabel="Keep writing"
              isDestructive
              onConfirm={() => void editor.discardChanges(leaveDiscardedDraft)}
              onClose={() => setIsConfirmingDiscard(false)}
            />
          )}
        </>
      }
    >
      <DraftStatusLabel status={isWriting ? autosave.status : storedStatus} />
    </ScreenHeader>
  );
}

import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { DraftAutosave } from '../../hooks/useDraftAutosave';
import { Button } from '../Button';
import { DraftStatusLabel } from '../DraftStatusLabel';
import { ConfirmSheet } from '../modals/ConfirmSheet';
import { HeaderButton, ScreenHeader } from '../ScreenHeader';

interface EditorHeaderProps {
  noun: 'note' | 'prayer';
  /** True until the first save. */
  isNew: boolean;
  hasChanges: boolean;
  autosave: DraftAutosave;
  canSave: boolean;
  isSaving: boolean;
  onSave(): void;
  /** Called after the user confirms. */
  onDiscard(): void;
}

/** The draft's status, Discard and Save. */
export function EditorHeader({
  noun,
  isNew,
  hasChanges,
  autosave,
  canSave,
  isSaving,
  onSave,
  onDiscard,
}: EditorHeaderProps): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  // A reopened draft is already stored, and unchanged content has no draft.
  const storedStatus = hasChanges ? 'saved' : 'untouched';
  const isWriting = autosave.status === 'pending' || autosave.status === 'failed';
  const status = isWriting ? autosave.status : storedStatus;

  function submitSave(): void {
    Keyboard.dismiss();
    onSave();
  }

  const actions = (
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
        isDisabled={!canSave || isSaving}
        onPress={submitSave}
      />
      {isConfirmingDiscard && (
        <ConfirmSheet
          title={isNew ? 'Discard this draft?' : 'Discard your changes?'}
          message={
            isNew
              ? 'It was never saved, so it can’t be brought back.'
              : `The ${noun} goes back to how it was last saved.`
          }
          confirmLabel="Discard"
          cancelLabel="Keep writing"
          isDestructive
          onConfirm={onDiscard}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );

  return (
    <ScreenHeader title={`${isNew ? 'New' : 'Edit'} ${noun}`} actions={actions}>
      {status === 'untouched' ? undefined : <DraftStatusLabel status={status} />}
    </ScreenHeader>
  );
}

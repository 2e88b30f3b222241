import type { ReactElement } from 'react';

import { TextPromptSheet } from '../../components/modals/TextPromptSheet';
import { DuplicateFolderNameError } from '../../database/folders/createFolderRepository';
import { useSaveFolder } from '../../hooks/useFolders';
import type { Folder } from '../../models/Folder';

const MAX_NAME_LENGTH = 60;

interface FolderNameSheetProps {
  /** The folder to rename. Without it, the sheet creates one. */
  folder?: Folder;
  onSaved?(folderId: string): void;
  onClose(): void;
}

function getErrorMessage(error: Error): string {
  return error instanceof DuplicateFolderNameError
    ? 'You already have a folder with this name.'
    : 'The folder couldn’t be saved. Please try again.';
}

export function FolderNameSheet({ folder, onSaved, onClose }: FolderNameSheetProps): ReactElement {
  const { mutate: saveFolder, error, isPending } = useSaveFolder(folder?.id);

  function finishSave(folderId: string): void {
    onSaved?.(folderId);
    onClose();
  }

  return (
    <TextPromptSheet
      title={folder ? 'Rename folder' : 'New folder'}
      label="Folder name"
      placeholder="Sundays"
      submitLabel={folder ? 'Rename' : 'Create folder'}
      initialValue={folder?.name}
      maxLength={MAX_NAME_LENGTH}
      error={error && getErrorMessage(error)}
      isSubmitting={isPending}
      onSubmit={(name) => saveFolder(name, { onSuccess: finishSave })}
      onClose={onClose}
    />
  );
}

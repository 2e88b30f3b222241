import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { ChipRow } from '../../../components/ChipRow';
import { ConfirmSheet } from '../../../components/modals/ConfirmSheet';
import { Row, Stack } from '../../../components/Stack';
import { useDeleteFolder } from '../../../hooks/useFolders';
import type { Folder } from '../../../models/Folder';
import { FolderChips } from '../FolderChips';
import { FolderNameSheet } from '../FolderNameSheet';

interface FolderFilterProps {
  selectedFolder: Folder | undefined;
  onSelect(folderId: string | null): void;
}

function FolderActions({ folder }: { folder: Folder }): ReactElement {
  const { mutate: deleteFolder } = useDeleteFolder();
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Row isWrapping gap="none">
      <Button
        label="Rename folder"
        icon="edit-2"
        variant="link"
        size="small"
        onPress={() => setOpenSheet('rename')}
      />
      <Button
        label="Delete folder"
        icon="trash-2"
        variant="quiet"
        size="small"
        onPress={() => setOpenSheet('delete')}
      />
      {openSheet === 'rename' && <FolderNameSheet folder={folder} onClose={closeSheet} />}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={`Delete “${folder.name}”?`}
          message="Its notes are kept, and stay under All."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => deleteFolder(folder.id)}
          onClose={closeSheet}
        />
      )}
    </Row>
  );
}

export function FolderFilter({ selectedFolder, onSelect }: FolderFilterProps): ReactElement {
  return (
    <Stack gap="none">
      <ChipRow>
        <FolderChips noFolderLabel="All" selectedFolderId={selectedFolder?.id ?? null} onSelect={onSelect} />
      </ChipRow>
      {selectedFolder && <FolderActions folder={selectedFolder} />}
    </Stack>
  );
}

import { useState, type ReactElement } from 'react';

import { Chip } from '../../components/Chip';
import { useFolders } from '../../hooks/useFolders';
import { FolderNameSheet } from './FolderNameSheet';

interface FolderChipsProps {
  /** The label of the chip for a null `selectedFolderId`. */
  noFolderLabel: string;
  selectedFolderId: string | null;
  /** Also called with a folder that was just created. */
  onSelect(folderId: string | null): void;
}

/** The children of a `ChipRow`: a chip per folder, and one that creates a folder. */
export function FolderChips({ noFolderLabel, selectedFolderId, onSelect }: FolderChipsProps): ReactElement {
  const folders = useFolders().data ?? [];
  const [isCreating, setIsCreating] = useState(false);
  return (
    <>
      <Chip
        role="radio"
        label={noFolderLabel}
        isSelected={selectedFolderId === null}
        onPress={() => onSelect(null)}
      />
      {folders.map(({ id, name }) => (
        <Chip
          key={id}
          role="radio"
          label={name}
          icon="folder"
          isSelected={id === selectedFolderId}
          onPress={() => onSelect(id)}
        />
      ))}
      <Chip
        label={folders.length > 0 ? '' : 'New folder'}
        accessibilityLabel="New folder"
        icon="plus"
        onPress={() => setIsCreating(true)}
      />
      {isCreating && <FolderNameSheet onSaved={onSelect} onClose={() => setIsCreating(false)} />}
    </>
  );
}

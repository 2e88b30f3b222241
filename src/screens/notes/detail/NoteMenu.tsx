import { useState, type ReactElement } from 'react';

import { ChipRow } from '../../../components/ChipRow';
import { ActionSheet } from '../../../components/modals/ActionSheet';
import { Sheet } from '../../../components/modals/Sheet';
import { getNoteTitle } from '../../../domain/notes/getNoteTitle';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useMoveNote } from '../../../hooks/useFolders';
import { useTrashItem } from '../../../hooks/useTrash';
import type { Note } from '../../../models/Note';
import { FolderChips } from '../FolderChips';
import { SeriesPickerSheet } from './SeriesPickerSheet';

interface NoteMenuProps {
  note: Note;
  isOpen: boolean;
  onClose(): void;
}

/** The note's menu, and the sheets that its actions open after it closes. */
export function NoteMenu({ note, isOpen, onClose }: NoteMenuProps): ReactElement {
  const navigation = useAppNavigation();
  const { mutate: moveNote } = useMoveNote(note.id);
  const { mutate: trashItem } = useTrashItem();
  const [openSheet, setOpenSheet] = useState<'folder' | 'series' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function trashNote(): void {
    trashItem({ kind: 'note', id: note.id });
    navigation.goBack();
  }

  return (
    <>
      {isOpen && (
        <ActionSheet
          title={getNoteTitle(note)}
          onClose={onClose}
          actions={[
            { title: 'Move to a folder', icon: 'folder', onPress: () => setOpenSheet('folder') },
            {
              title: note.seriesId ? 'Move to another series' : 'Add to a series',
              icon: 'layers',
              onPress: () => setOpenSheet('series'),
            },
            { title: 'Delete', icon: 'trash-2', tone: 'error', onPress: trashNote },
          ]}
        />
      )}
      {openSheet === 'folder' && (
        <Sheet title="Move to a folder" onClose={closeSheet}>
          <ChipRow isWrapping>
            <FolderChips
              noFolderLabel="No folder"
              selectedFolderId={note.folderId}
              onSelect={(folderId) => moveNote(folderId, { onSuccess: closeSheet })}
            />
          </ChipRow>
        </Sheet>
      )}
      {openSheet === 'series' && <SeriesPickerSheet note={note} onClose={closeSheet} />}
    </>
  );
}

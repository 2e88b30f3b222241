import { useState, type ReactElement } from 'react';

import { BackupReminder } from '../../components/BackupReminder';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { HeaderButton } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Stack } from '../../components/Stack';
import { TabHeader } from '../../components/TabHeader';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFolder, useFolders } from '../../hooks/useFolders';
import { useNoteList } from '../../hooks/useNoteList';
import { FolderFilter } from './list/FolderFilter';
import { NewNoteSheet } from './list/NewNoteSheet';
import { NoteList } from './list/NoteList';
import { SeriesCarousel } from './list/SeriesCarousel';

export function NoteListScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [selectedFolderId, setSelectedFolderId] = useState<string | null>(null);
  const [isNewSheetOpen, setIsNewSheetOpen] = useState(false);
  const hasFolders = Boolean(useFolders().data?.length);
  // Undefined once the selected folder is deleted.
  const folder = useFolder(selectedFolderId);
  const notesQuery = useNoteList(folder?.id ?? null);
  const hasNotes = Boolean(notesQuery.data?.length);

  const openImport = (): void => navigation.navigate('NoteImport');
  const newButtonProps = { label: 'New', icon: 'plus', onPress: () => setIsNewSheetOpen(true) } as const;
  const folderFilter = <FolderFilter selectedFolder={folder} onSelect={setSelectedFolderId} />;

  const emptyState = folder ? (
    <EmptyState
      icon="folder"
      title="Nothing in this folder yet"
      message="Start a note here, or move one in from its menu."
    >
      <Button {...newButtonProps} />
    </EmptyState>
  ) : (
    <EmptyState
      title="Your first sermon starts here"
      message="Write down what you hear. Any verse you mention becomes a link."
    >
      <Button {...newButtonProps} />
      <Button label="Import JSON" variant="quiet" onPress={openImport} />
    </EmptyState>
  );

  return (
    <Screen
      header={
        <TabHeader
          title="Notes"
          actions={<HeaderButton icon="download" label="Import notes" onPress={openImport} />}
        />
      }
    >
      <QueryView query={notesQuery}>
        {(notes) =>
          hasNotes ? (
            <NoteList
              notes={notes}
              pagedQuery={notesQuery}
              header={
                <Stack gap="sm">
                  <BackupReminder />
                  {folderFilter}
                  {!folder && <SeriesCarousel />}
                </Stack>
              }
            />
          ) : (
            <ScrollContent>
              {hasFolders && folderFilter}
              {emptyState}
            </ScrollContent>
          )
        }
      </QueryView>
      {hasNotes && <FloatingButton {...newButtonProps} />}
      {isNewSheetOpen && <NewNoteSheet folderId={folder?.id} onClose={() => setIsNewSheetOpen(false)} />}
    </Screen>
  );
}

import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenList } from '../../components/ScreenList';
import { formatNoteCaption } from '../../domain/notes/formatNoteCaption';
import { getNoteTitle } from '../../domain/notes/getNoteTitle';
import { formatCount } from '../../domain/text/formatText';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useUngroupedNotes } from '../../hooks/useNoteList';
import { useAddToSeries } from '../../hooks/useSeries';
import type { ScreenProps } from '../../models/routes/RootStackParams';

export function SeriesNotePickerScreen({ navigation, route }: ScreenProps<'SeriesNotePicker'>): ReactElement {
  const currentDate = useCurrentDate();
  const notesQuery = useUngroupedNotes();
  const { mutate: addToSeries, isPending } = useAddToSeries();
  const [noteIds, setNoteIds] = useState<string[]>([]);

  function toggleNote(noteId: string): void {
    setNoteIds(noteIds.includes(noteId) ? noteIds.filter((id) => id !== noteId) : [...noteIds, noteId]);
  }

  const footer = (
    <ScreenFooter>
      <Button
        label={noteIds.length > 0 ? `Add ${formatCount(noteIds.length, 'note')}` : 'Choose notes to add'}
        isDisabled={noteIds.length === 0}
        isLoading={isPending}
        onPress={() => addToSeries({ ...route.params, noteIds }, { onSuccess: () => navigation.goBack() })}
      />
    </ScreenFooter>
  );

  return (
    <Screen header={<ScreenHeader title="Add to series" leading="close" />} footer={footer}>
      <QueryView query={notesQuery}>
        {(notes) => (
          <ScreenList
            data={notes}
            pagedQuery={notesQuery}
            keyExtractor={(note) => note.id}
            ListEmptyComponent={
              <EmptyState
                icon="layers"
                title="No notes to add"
                message="Every saved note is already in a series."
              />
            }
            renderItem={({ item: note }) => (
              <ListGroup tone={noteIds.includes(note.id) ? 'primary' : 'plain'}>
                <ListRow
                  title={getNoteTitle(note)}
                  subtitle={formatNoteCaption(note, currentDate)}
                  selectionRole="checkbox"
                  isSelected={noteIds.includes(note.id)}
                  onPress={() => toggleNote(note.id)}
                />
              </ListGroup>
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}

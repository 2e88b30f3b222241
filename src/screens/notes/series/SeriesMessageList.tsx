import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { FloatingButton } from '../../../components/FloatingButton';
import { ScreenList } from '../../../components/ScreenList';
import { Stack } from '../../../components/Stack';
import { formatCount } from '../../../domain/text/formatText';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useAddToSeries, useRemoveFromSeries } from '../../../hooks/useSeries';
import type { SeriesDetail } from '../../../models/Series';
import { showSnackbar } from '../../../stores/snackbarStore';
import { SeriesMessageRow } from './SeriesMessageRow';

export function SeriesMessageList({ series }: { series: SeriesDetail }): ReactElement {
  const navigation = useAppNavigation();
  const currentDate = useCurrentDate();
  const { mutate: addToSeries } = useAddToSeries();
  const { mutate: removeFromSeries } = useRemoveFromSeries();

  function removeNote(noteId: string): void {
    const action = { label: 'Undo', onPress: () => addToSeries({ seriesId: series.id, noteIds: [noteId] }) };
    removeFromSeries(noteId, {
      onSuccess: () => showSnackbar({ message: 'Removed from the series', action }),
    });
  }

  return (
    <>
      <ScreenList
        data={series.notes}
        hasFloatingButton
        keyExtractor={(note) => note.id}
        ListHeaderComponent={
          <Stack gap="none">
            <AppText role="heading" variant="title">
              {series.title}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {formatCount(series.notes.length, 'message')}
            </AppText>
          </Stack>
        }
        ListEmptyComponent={
          <EmptyState
            icon="layers"
            title="No messages yet"
            message="Add the notes that belong to this series."
          />
        }
        renderItem={({ item: note, index }) => (
          <SeriesMessageRow
            note={note}
            messageNumber={index + 1}
            currentDate={currentDate}
            onPress={() => navigation.navigate('NoteDetail', { noteId: note.id }, { pop: true })}
            onRemove={() => removeNote(note.id)}
          />
        )}
      />
      <FloatingButton
        label="Add notes"
        icon="plus"
        onPress={() => navigation.navigate('SeriesNotePicker', { seriesId: series.id })}
      />
    </>
  );
}

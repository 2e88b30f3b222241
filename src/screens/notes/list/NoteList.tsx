import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';

import { ScreenList, type PagedQuery } from '../../../components/ScreenList';
import { SectionLabel } from '../../../components/SectionLabel';
import { Stack } from '../../../components/Stack';
import { formatDate } from '../../../domain/dates/formatDates';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import type { NoteSummary } from '../../../models/Note';
import { NoteCard } from './NoteCard';

interface NoteListProps {
  notes: NoteSummary[];
  pagedQuery: PagedQuery;
  header: ReactElement;
}

function getMonth(note: NoteSummary | undefined): string | undefined {
  return note && formatDate(note.date, 'month');
}

/** Note cards under month labels. */
export function NoteList({ notes, pagedQuery, header }: NoteListProps): ReactElement {
  const navigation = useAppNavigation();
  const currentDate = useCurrentDate();
  const listRef = useRef<FlashListRef<NoteSummary>>(null);
  useScrollToTop(listRef);

  return (
    <ScreenList
      ref={listRef}
      data={notes}
      pagedQuery={pagedQuery}
      hasFloatingButton
      keyExtractor={(note) => note.id}
      ListHeaderComponent={header}
      renderItem={({ item: note, index }) => (
        <Stack gap="sm">
          {getMonth(note) !== getMonth(notes[index - 1]) && (
            <SectionLabel>{formatDate(note.date, 'month')}</SectionLabel>
          )}
          <NoteCard
            note={note}
            currentDate={currentDate}
            onPress={() =>
              navigation.navigate(note.hasDraft ? 'NoteEditor' : 'NoteDetail', { noteId: note.id })
            }
          />
        </Stack>
      )}
    />
  );
}

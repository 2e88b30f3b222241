import { useState, type ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CardLabel } from '../../../components/CardLabel';
import { TextField } from '../../../components/TextField';
import { formatRecentDate } from '../../../domain/dates/formatDates';
import { getNoteTitle } from '../../../domain/notes/getNoteTitle';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useAddToSeries } from '../../../hooks/useSeries';
import type { SeriesSuggestion } from '../../../models/NoteSuggestions';
import { MAX_SERIES_TITLE_LENGTH } from '../series/SeriesTitleSheet';

interface SeriesSuggestionCardProps {
  noteId: string;
  suggestion: SeriesSuggestion;
  onJoined(seriesId: string): void;
}

export function SeriesSuggestionCard({
  noteId,
  suggestion,
  onJoined,
}: SeriesSuggestionCardProps): ReactElement {
  const { earlierNote, seriesId } = suggestion;
  const currentDate = useCurrentDate();
  const { mutate: addToSeries, isPending } = useAddToSeries();
  const [title, setTitle] = useState(suggestion.title);

  return (
    <Card>
      <CardLabel icon="layers" color="primary">
        Part of a series?
      </CardLabel>
      <AppText>
        This follows “{getNoteTitle(earlierNote)}” from {formatRecentDate(earlierNote.date, currentDate)}
        {seriesId ? `, in the series “${title}”.` : '.'}
      </AppText>
      {!seriesId && (
        <TextField
          label="Series name"
          value={title}
          maxLength={MAX_SERIES_TITLE_LENGTH}
          onChangeText={setTitle}
        />
      )}
      <Button
        label={seriesId ? 'Add to series' : 'Create series'}
        isDisabled={title.trim() === ''}
        isLoading={isPending}
        onPress={() =>
          addToSeries(
            { seriesId, title, noteIds: [earlierNote.id, noteId] },
            { onSuccess: (id) => onJoined(id) },
          )
        }
      />
    </Card>
  );
}

import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/modals/Sheet';
import { QueryView } from '../../../components/QueryView';
import { formatCount } from '../../../domain/text/formatText';
import { useAddToSeries, useSeriesList } from '../../../hooks/useSeries';
import type { Note } from '../../../models/Note';
import { SeriesTitleSheet } from '../series/SeriesTitleSheet';

export function SeriesPickerSheet({ note, onClose }: { note: Note; onClose(): void }): ReactElement {
  const seriesQuery = useSeriesList();
  const { mutate: addToSeries, isPending } = useAddToSeries();
  const [isCreating, setIsCreating] = useState(false);
  const noteIds = [note.id];

  if (isCreating) {
    return (
      <SeriesTitleSheet
        isSubmitting={isPending}
        onSubmit={(title) => addToSeries({ seriesId: null, title, noteIds }, { onSuccess: onClose })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title="Choose a series" onClose={onClose}>
      <QueryView query={seriesQuery} layout="inline">
        {(seriesList) => (
          <ListGroup>
            <ListRow icon="plus" tone="solid" title="New series" onPress={() => setIsCreating(true)} />
            {seriesList.map((series) => (
              <ListRow
                key={series.id}
                icon="layers"
                title={series.title}
                subtitle={formatCount(series.noteCount, 'message')}
                isSelected={series.id === note.seriesId}
                onPress={() => addToSeries({ seriesId: series.id, noteIds }, { onSuccess: onClose })}
              />
            ))}
          </ListGroup>
        )}
      </QueryView>
      {seriesQuery.hasNextPage && (
        <Button label="Show older series" variant="link" onPress={() => void seriesQuery.fetchNextPage()} />
      )}
    </Sheet>
  );
}

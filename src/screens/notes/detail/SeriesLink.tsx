import type { ReactElement } from 'react';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSeriesDetail } from '../../../hooks/useSeries';

export function SeriesLink({ seriesId, noteId }: { seriesId: string; noteId: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <QueryView query={useSeriesDetail(seriesId)} layout="inline">
      {(series) =>
        series && (
          <ListGroup>
            <ListRow
              icon="layers"
              title={series.title}
              subtitle={`Message ${series.notes.findIndex((note) => note.id === noteId) + 1} of ${series.notes.length}`}
              onPress={() => navigation.navigate('SeriesDetail', { seriesId })}
            />
          </ListGroup>
        )
      }
    </QueryView>
  );
}

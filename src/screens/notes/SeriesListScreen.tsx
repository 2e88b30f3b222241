import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenList } from '../../components/ScreenList';
import { useSeriesList } from '../../hooks/useSeries';
import { SeriesCard } from './series/SeriesCard';

export function SeriesListScreen(): ReactElement {
  const seriesQuery = useSeriesList();
  return (
    <Screen header={<ScreenHeader title="All series" />}>
      <QueryView query={seriesQuery}>
        {(seriesList) => (
          <ScreenList
            data={seriesList}
            pagedQuery={seriesQuery}
            keyExtractor={(series) => series.id}
            renderItem={({ item }) => <SeriesCard series={item} />}
            ListEmptyComponent={
              <EmptyState
                icon="layers"
                title="No series yet"
                message="When a sermon follows an earlier one, Sheaf offers to join them."
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

import { useState, type ReactElement } from 'react';

import { MissingItem } from '../../components/MissingItem';
import { ConfirmSheet } from '../../components/modals/ConfirmSheet';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { HeaderButton, ScreenHeader } from '../../components/ScreenHeader';
import { useDeleteSeries, useRenameSeries, useSeriesDetail } from '../../hooks/useSeries';
import type { ScreenProps } from '../../models/routes/RootStackParams';
import { SeriesMessageList } from './series/SeriesMessageList';
import { SeriesTitleSheet } from './series/SeriesTitleSheet';
import { ShareSeriesButton } from './series/ShareSeriesButton';

export function SeriesDetailScreen({ navigation, route }: ScreenProps<'SeriesDetail'>): ReactElement {
  const { seriesId } = route.params;
  const seriesQuery = useSeriesDetail(seriesId);
  const renameMutation = useRenameSeries(seriesId);
  const { mutate: deleteSeries } = useDeleteSeries(seriesId);
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const actions = seriesQuery.data && (
    <>
      {seriesQuery.data.notes.length > 0 && <ShareSeriesButton series={seriesQuery.data} />}
      <HeaderButton icon="edit-2" label="Rename series" onPress={() => setOpenSheet('rename')} />
      <HeaderButton icon="trash-2" label="Delete series" onPress={() => setOpenSheet('delete')} />
    </>
  );

  return (
    <Screen header={<ScreenHeader title="Series" actions={actions} />}>
      <QueryView query={seriesQuery}>
        {(series) =>
          series ? (
            <SeriesMessageList series={series} />
          ) : (
            <MissingItem title="This series was deleted" message="Its notes are still in Notes." />
          )
        }
      </QueryView>
      {openSheet === 'rename' && (
        <SeriesTitleSheet
          currentTitle={seriesQuery.data?.title}
          isSubmitting={renameMutation.isPending}
          onSubmit={(title) => renameMutation.mutate(title, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title="Delete this series?"
          message="Its notes are kept."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => deleteSeries(undefined, { onSuccess: () => navigation.goBack() })}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

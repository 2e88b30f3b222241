import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ChipRow } from '../../../components/ChipRow';
import { QueryView } from '../../../components/QueryView';
import { SectionLabel } from '../../../components/SectionLabel';
import { Stack } from '../../../components/Stack';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSeriesList } from '../../../hooks/useSeries';
import { SeriesCard } from '../series/SeriesCard';

const CARD_WIDTH = 232;
const MAX_CARD_COUNT = 6;

/** The newest series, side by side. */
export function SeriesCarousel(): ReactElement | null {
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  const seriesQuery = useSeriesList();
  if (seriesQuery.isPending || seriesQuery.data?.length === 0) return null;
  return (
    <Stack gap="sm">
      <SectionLabel>Series</SectionLabel>
      <QueryView query={seriesQuery} layout="inline">
        {(seriesList) => (
          <ChipRow>
            {seriesList.slice(0, MAX_CARD_COUNT).map((series) => (
              <View key={series.id} style={{ width: CARD_WIDTH * Math.sqrt(fontScale) }}>
                <SeriesCard series={series} isCompact />
              </View>
            ))}
            {seriesList.length > MAX_CARD_COUNT && (
              <Button label="All series" variant="link" onPress={() => navigation.navigate('SeriesList')} />
            )}
          </ChipRow>
        )}
      </QueryView>
    </Stack>
  );
}

import type { ReactElement } from 'react';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { formatCount } from '../../../domain/text/formatText';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { SeriesSummary } from '../../../models/Series';

export function SeriesCard({
  series,
  isCompact = false,
}: {
  series: SeriesSummary;
  isCompact?: boolean;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListGroup>
      <ListRow
        icon="layers"
        title={series.title}
        titleLineCount={isCompact ? 1 : undefined}
        subtitle={formatCount(series.noteCount, 'message')}
        hasChevron={!isCompact}
        onPress={() => navigation.navigate('SeriesDetail', { seriesId: series.id })}
      />
    </ListGroup>
  );
}

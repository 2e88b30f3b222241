import type { ReactElement } from 'react';

import { HeaderButton } from '../../../components/ScreenHeader';
import { useShareSeriesPdf } from '../../../hooks/useNoteExport';
import type { Series } from '../../../models/Series';

export function ShareSeriesButton({ series }: { series: Series }): ReactElement {
  const { mutate: sharePdf, isPending } = useShareSeriesPdf();
  return (
    <HeaderButton
      icon="share"
      label="Share series as a PDF"
      isDisabled={isPending}
      onPress={() => sharePdf(series)}
    />
  );
}

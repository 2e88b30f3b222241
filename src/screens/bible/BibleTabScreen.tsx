import type { ReactElement } from 'react';

import { BibleReader } from '../../components/bible/BibleReader';
import { useReaderHistory } from '../../hooks/useReaderHistory';
import { BibleToolbar } from './BibleToolbar';

export function BibleTabScreen(): ReactElement {
  const { savePosition } = useReaderHistory();
  return <BibleReader leading="none" toolbar={<BibleToolbar />} onPositionChange={savePosition} />;
}

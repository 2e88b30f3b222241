import type { ReactElement } from 'react';

import { ScriptureReader } from '../../components/bible/ScriptureReader';
import { useReaderHistory } from '../../hooks/useReaderHistory';
import { ReaderToolbar } from './ReaderToolbar';

export function ReaderTabScreen(): ReactElement {
  const { savePosition } = useReaderHistory();
  return <ScriptureReader leading="none" toolbar={<ReaderToolbar />} onPositionChange={savePosition} />;
}

import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function NoteListScreen(): ReactElement {
  return <Screen header={<TabHeader title="Notes" />}>{null}</Screen>;
}

import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function JourneyScreen(): ReactElement {
  return <Screen header={<TabHeader title="Journey" />}>{null}</Screen>;
}

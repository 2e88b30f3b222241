import type { ReactElement } from 'react';

import { Icon, type IconName } from '../components/Icon';
import type { ColorName } from '../constants/colors';
import type { TabParams } from '../models/routes/RootStackParams';

export interface TabIconProps {
  tabName: keyof TabParams;
  color: ColorName;
}

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Today: 'sunrise',
  Notes: 'edit-3',
  Bible: 'book-open',
  Prayer: 'heart',
  Journey: 'compass',
};

export function TabIcon({ tabName, color }: TabIconProps): ReactElement {
  return <Icon name={TAB_ICONS[tabName]} size="large" color={color} />;
}

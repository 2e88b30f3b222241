// A file of its own, because importing expo-symbols adds a 1 MB font to an Android build.
import { SymbolView, type SFSymbol } from 'expo-symbols';
import type { ReactElement } from 'react';

import { ICON_SIZES } from '../constants/dimensions';
import { useAppTheme } from '../hooks/useAppTheme';
import type { TabParams } from '../models/routes/RootStackParams';
import type { TabIconProps } from './TabIcon';

const TAB_SYMBOLS: Record<keyof TabParams, SFSymbol> = {
  Today: 'sunrise',
  Notes: 'square.and.pencil',
  Bible: 'book',
  Prayer: 'heart',
  Journey: 'map',
};

export function TabIcon({ tabName, color }: TabIconProps): ReactElement {
  const { colors } = useAppTheme();
  return <SymbolView name={TAB_SYMBOLS[tabName]} size={ICON_SIZES.large} tintColor={colors[color]} />;
}

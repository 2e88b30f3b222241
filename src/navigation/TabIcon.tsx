import { SymbolView, type SFSymbol } from 'expo-symbols';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Icon, type IconName } from '../components/Icon';
import type { ColorName } from '../constants/colors';
import { ICON_SIZES } from '../constants/dimensions';
import { useAppTheme } from '../hooks/useAppTheme';
import type { TabParams } from '../models/routes/RootStackParams';

const TAB_ICONS: Record<keyof TabParams, { icon: IconName; symbol: SFSymbol }> = {
  Today: { icon: 'sunrise', symbol: 'sunrise' },
  Notes: { icon: 'edit-3', symbol: 'square.and.pencil' },
  Bible: { icon: 'book-open', symbol: 'book' },
  Prayer: { icon: 'heart', symbol: 'heart' },
  Journey: { icon: 'compass', symbol: 'map' },
};

export function TabIcon({ tabName, color }: { tabName: keyof TabParams; color: ColorName }): ReactElement {
  const { colors } = useAppTheme();
  const { icon, symbol } = TAB_ICONS[tabName];
  if (Platform.OS === 'ios')
    return <SymbolView name={symbol} size={ICON_SIZES.large} tintColor={colors[color]} />;
  return <Icon name={icon} size="large" color={color} />;
}

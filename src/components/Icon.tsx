import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';

import type { ColorName } from '../constants/colors';
import { ICON_SIZES } from '../constants/dimensions';
import { useAppTheme } from '../hooks/useAppTheme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZES;
  color?: ColorName;
}

/** Decorative: the control that holds it carries the label. */
export function Icon({ name, size = 'medium', color = 'textSecondary' }: IconProps): ReactElement {
  const { colors } = useAppTheme();
  return <Feather aria-hidden name={name} size={ICON_SIZES[size]} color={colors[color]} />;
}

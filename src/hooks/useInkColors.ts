import { THEME_INK_COLORS } from '../constants/inkColors';
import type { InkColor } from '../models/Handwriting';
import { useAppTheme } from './useAppTheme';

export function useInkColors(): Record<InkColor, string> {
  return THEME_INK_COLORS[useAppTheme().name];
}

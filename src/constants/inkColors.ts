import { THEME_COLORS } from './colors';

const lightInkColors = {
  ink: THEME_COLORS.light.text,
  teal: '#007373',
  blue: '#1F5FBF',
  red: '#B3261E',
  amber: '#8A5A00',
};

/** Each is at 4.5:1 or more against its theme's `surface`. */
export const THEME_INK_COLORS = {
  light: lightInkColors,
  dark: { ink: THEME_COLORS.dark.text, teal: '#4FCBC7', blue: '#8AB8FF', red: '#FF9A94', amber: '#F0C36A' },
  sepia: { ...lightInkColors, ink: THEME_COLORS.sepia.text },
};

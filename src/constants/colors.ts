const lightColors = {
  header: '#008080',
  onHeader: '#FFFFFF',
  /** Chips on the header. */
  headerContainer: '#006666',
  primary: '#007373',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3F1F1',
  background: '#F8F9FA',
  surface: '#FFFFFF',
  surfaceVariant: '#F0F2F3',
  border: '#E4E7E9',
  /** The boundary of a control, at 3:1 or more against `surface`. */
  outline: '#878E93',
  text: '#1C1E21',
  textSecondary: '#5F666B',
  accent: '#8A5A00',
  accentContainer: '#FBF1DC',
  error: '#B00020',
  errorContainer: '#FCE8EA',
  wordsOfJesus: '#B3261E',
  inverseSurface: '#26292C',
  onInverseSurface: '#F3F5F6',
  inversePrimary: '#7ADEDA',
  scrim: '#000000',
  highlightYellow: '#FFF6BF',
  highlightGreen: '#DDF0DE',
  highlightBlue: '#DBEDFD',
  highlightPink: '#FCE3EB',
  highlightPurple: '#F2E5F6',
};

export type ColorName = keyof typeof lightColors;
export type ColorPalette = Record<ColorName, string>;

const darkColors: ColorPalette = {
  header: '#12393A',
  onHeader: '#E9ECEF',
  headerContainer: '#0D2C2D',
  primary: '#4FCBC7',
  onPrimary: '#062626',
  primaryContainer: '#1F3B3C',
  background: '#1B1D1E',
  surface: '#272A2C',
  surfaceVariant: '#303436',
  border: '#373B3E',
  outline: '#7C8488',
  text: '#E9ECEF',
  textSecondary: '#A5ADB2',
  accent: '#F0C36A',
  accentContainer: '#3A3120',
  error: '#FF9A94',
  errorContainer: '#432526',
  wordsOfJesus: '#FFA39C',
  inverseSurface: '#E9ECEF',
  onInverseSurface: '#1C1E21',
  inversePrimary: '#006666',
  scrim: '#000000',
  highlightYellow: '#4A3E14',
  highlightGreen: '#21402A',
  highlightBlue: '#1E3850',
  highlightPink: '#4D2636',
  highlightPurple: '#3D2A4D',
};

const sepiaColors: ColorPalette = {
  ...lightColors,
  header: '#5C4033',
  onHeader: '#FBF0D9',
  headerContainer: '#493328',
  primary: '#6B4632',
  onPrimary: '#FBF0D9',
  primaryContainer: '#EEDFC2',
  background: '#FBF0D9',
  surface: '#FFF8E8',
  surfaceVariant: '#F2E7D2',
  border: '#E6D7B9',
  outline: '#96836C',
  text: '#3F2B1B',
  textSecondary: '#735F4C',
  accent: '#7A4E00',
  accentContainer: '#F6E3B8',
  error: '#8B0000',
  errorContainer: '#F7DDCF',
  wordsOfJesus: '#A32015',
  inverseSurface: '#3F2B1B',
  onInverseSurface: '#FBF0D9',
  inversePrimary: '#F0C36A',
  highlightYellow: '#F9E596',
};

export const THEME_COLORS = { light: lightColors, dark: darkColors, sepia: sepiaColors };

export type ThemeName = keyof typeof THEME_COLORS;

export const HIGHLIGHT_SWATCHES = {
  yellow: '#FFE45C',
  green: '#A5D6A7',
  blue: '#90CAF9',
  pink: '#F48FB1',
  purple: '#CE93D8',
} as const;

/** The wheat of the logo. */
export const LOGO_COLOR = '#F6D58E';

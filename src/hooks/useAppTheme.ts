import { useColorScheme } from 'react-native';

import { THEME_COLORS, type ColorPalette, type ThemeName } from '../constants/colors';
import { useSettingsStore } from '../stores/settingsStore';

interface AppTheme {
  name: ThemeName;
  colors: ColorPalette;
  colorScheme: 'light' | 'dark';
}

export function useAppTheme(): AppTheme {
  const preference = useSettingsStore((settings) => settings.theme);
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const name = preference === 'system' ? systemTheme : preference;
  return { name, colors: THEME_COLORS[name], colorScheme: name === 'dark' ? 'dark' : 'light' };
}

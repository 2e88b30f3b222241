import { StyleSheet } from 'react-native';

import type { ColorPalette, ThemeName } from '../constants/colors';
import { THEME_COLORS } from '../constants/colors';
import { useAppTheme } from './useAppTheme';

/** Returns a hook for a style sheet that is built once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ColorPalette) => Styles,
): () => Styles {
  const stylesByTheme: Partial<Record<ThemeName, Styles>> = {};

  function getStyles(themeName: ThemeName): Styles {
    stylesByTheme[themeName] ??= StyleSheet.create(buildStyles(THEME_COLORS[themeName]));
    return stylesByTheme[themeName];
  }

  return function useStyles(): Styles {
    'use no memo'; // React Compiler would hoist this closure out of its factory.
    return getStyles(useAppTheme().name);
  };
}

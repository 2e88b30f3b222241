import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { HIGHLIGHT_SWATCHES } from '../../constants/colors';
import { RADIUS, SIZES } from '../../constants/dimensions';
import { useAppTheme } from '../../hooks/useAppTheme';
import { HIGHLIGHT_COLORS, type HighlightColor } from '../../models/Highlight';
import { AppPressable } from '../AppPressable';
import { Icon } from '../Icon';
import { Row } from '../Stack';

interface HighlightPaletteProps {
  /** The color that every selected verse has. */
  currentColor: HighlightColor | undefined;
  canClear: boolean;
  onSelect(color: HighlightColor): void;
  onClear(): void;
}

export function HighlightPalette({
  currentColor,
  canClear,
  onSelect,
  onClear,
}: HighlightPaletteProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Row gap="none" style={styles.row}>
      {HIGHLIGHT_COLORS.map((color) => (
        <AppPressable
          key={color}
          aria-label={color === currentColor ? `Highlight ${color}, current color` : `Highlight ${color}`}
          onPress={() => onSelect(color)}
          style={[
            styles.swatch,
            { backgroundColor: HIGHLIGHT_SWATCHES[color] },
            color === currentColor && { borderWidth: SIZES.accentBar, borderColor: colors.text },
          ]}
        />
      ))}
      <AppPressable
        aria-label="Clear highlight"
        disabled={!canClear}
        onPress={onClear}
        style={[styles.swatch, { backgroundColor: colors.surfaceVariant }]}
      >
        <Icon name="slash" />
      </AppPressable>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
  swatch: {
    width: '14%',
    minWidth: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    height: SIZES.touchTarget,
    borderRadius: RADIUS.button,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Sheet } from '../../../components/modals/Sheet';
import { SectionLabel } from '../../../components/SectionLabel';
import { Row } from '../../../components/Stack';
import { RADIUS, SIZES, SPACING } from '../../../constants/dimensions';
import { useInkColors } from '../../../hooks/useInkColors';
import { usePenSettings } from '../../../hooks/usePenSettings';
import { INK_COLORS, PEN_WIDTHS, type InkColor, type PenWidth } from '../../../models/Handwriting';
import { PenSample } from './PenSample';
import { ToolButton } from './ToolButton';

const COLOR_LABELS: Record<InkColor, string> = {
  ink: 'Ink',
  teal: 'Teal',
  blue: 'Blue',
  red: 'Red',
  amber: 'Amber',
};
const WIDTH_LABELS: Record<PenWidth, string> = { fine: 'Fine', medium: 'Medium', bold: 'Bold' };

export function PenOptionsSheet({ onClose }: { onClose(): void }): ReactElement {
  const pen = usePenSettings();
  const inkColors = useInkColors();
  return (
    <Sheet title="Pen" onClose={onClose}>
      <SectionLabel>Color</SectionLabel>
      <Row role="radiogroup" aria-label="Color" gap="xs">
        {INK_COLORS.map((color) => (
          <ToolButton
            key={color}
            label={COLOR_LABELS[color]}
            isSelected={color === pen.color}
            onPress={() => pen.setColor(color)}
            style={styles.option}
          >
            <View style={[styles.swatch, { backgroundColor: inkColors[color] }]}>
              {color === pen.color && <Icon name="check" color="surface" />}
            </View>
          </ToolButton>
        ))}
      </Row>
      <SectionLabel>Width</SectionLabel>
      <Row role="radiogroup" aria-label="Width" gap="xs">
        {PEN_WIDTHS.map((width) => (
          <ToolButton
            key={width}
            label={WIDTH_LABELS[width]}
            isSelected={width === pen.width}
            onPress={() => pen.setWidth(width)}
            style={styles.option}
          >
            <PenSample color={pen.color} width={width} />
            <AppText variant="captionMedium">{WIDTH_LABELS[width]}</AppText>
          </ToolButton>
        ))}
      </Row>
      <AppText variant="caption" color="textSecondary">
        {pen.isFingerDrawing
          ? 'Write with one finger or a stylus, and scroll with two fingers.'
          : 'Only a stylus writes, so you can rest your hand on the page.'}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, flexDirection: 'column', gap: SPACING.xs, paddingVertical: SPACING.sm },
  swatch: {
    width: SIZES.chip,
    height: SIZES.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});

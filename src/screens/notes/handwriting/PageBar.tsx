import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Stack';
import { Tag } from '../../../components/Tag';
import { SPACING } from '../../../constants/dimensions';
import { BAR_MAX_FONT_SCALE } from '../../../constants/typography';
import { usePenSettings } from '../../../hooks/usePenSettings';

interface PageBarProps {
  pageIndex: number;
  pageCount: number;
  onScroll(direction: -1 | 1): void;
}

export function PageBar({ pageIndex, pageCount, onScroll }: PageBarProps): ReactElement {
  const { isFingerDrawing, setFingerDrawing } = usePenSettings();
  const fingerLabel = isFingerDrawing ? 'Finger draws' : 'Finger scrolls';
  return (
    <Row isWrapping gap="none" style={styles.bar}>
      <Tag
        icon="repeat"
        label={fingerLabel}
        accessibilityLabel={`${fingerLabel}. Switch to ${isFingerDrawing ? 'scrolling' : 'drawing'}`}
        onPress={() => setFingerDrawing(!isFingerDrawing)}
      />
      <Row gap="none" style={styles.pager}>
        <AppText variant="captionMedium" color="textSecondary" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          Page {pageIndex + 1} of {pageCount}
        </AppText>
        <IconButton icon="chevron-up" label="Scroll up" onPress={() => onScroll(-1)} />
        <IconButton icon="chevron-down" label="Scroll down" onPress={() => onScroll(1)} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.sm },
  pager: { marginLeft: 'auto' },
});

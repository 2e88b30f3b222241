import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CONTENT_COLUMN, SIZES, SPACING } from '../../constants/dimensions';
import { BAR_MAX_FONT_SCALE } from '../../constants/typography';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Stack';

interface PageLink {
  label: string;
  onPress(): void;
}

export interface PageLinks {
  previous: PageLink | null;
  next: PageLink | null;
}

function PageButton({
  link,
  direction,
}: {
  link: PageLink | null;
  direction: 'Previous' | 'Next';
}): ReactElement {
  const styles = useStyles();
  if (!link) return <View />;
  return (
    <AppPressable
      aria-label={`${direction}: ${link.label}`}
      onPress={() => link.onPress()}
      style={styles.button}
    >
      {direction === 'Previous' && <Icon name="chevron-left" color="primary" />}
      <AppText
        variant="captionMedium"
        color="primary"
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {link.label}
      </AppText>
      {direction === 'Next' && <Icon name="chevron-right" color="primary" />}
    </AppPressable>
  );
}

/** The buttons to the previous and the next chapter. */
export function ChapterBar({ previous, next }: PageLinks): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Row gap="none" style={styles.content}>
        <PageButton link={previous} direction="Previous" />
        <PageButton link={next} direction="Next" />
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderTopWidth: SIZES.border, borderTopColor: colors.border, backgroundColor: colors.background },
  content: {
    ...CONTENT_COLUMN,
    justifyContent: 'space-between',
  },
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
  },
}));

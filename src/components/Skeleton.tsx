import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';

import { CONTENT_COLUMN, RADIUS, SPACING } from '../constants/dimensions';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { Card } from './Card';
import { Stack } from './Stack';

const LINE_WIDTHS: DimensionValue[] = ['55%', '100%', '80%'];
const BLOCK_COUNTS = { cards: 4, text: 4, inline: 1 };

/** `cards` and `text` fill a screen; `inline` stands for one section. */
export type SkeletonLayout = keyof typeof BLOCK_COUNTS;

export function Skeleton({ layout = 'cards' }: { layout?: SkeletonLayout }): ReactElement {
  const styles = useStyles();
  const lines = (
    <Stack style={styles.lines}>
      {LINE_WIDTHS.map((width, index) => (
        <View key={index} style={[styles.line, { width }]} />
      ))}
    </Stack>
  );
  return (
    <Stack accessible role="progressbar" aria-label="Loading" style={layout !== 'inline' && styles.screen}>
      {Array.from({ length: BLOCK_COUNTS[layout] }, (_, index) =>
        layout === 'cards' ? <Card key={index}>{lines}</Card> : <View key={index}>{lines}</View>,
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: {
    flex: 1,
    ...CONTENT_COLUMN,
    padding: SPACING.lg,
    overflow: 'hidden',
  },
  lines: { paddingVertical: SPACING.sm },
  line: { height: SPACING.md, borderRadius: RADIUS.badge, backgroundColor: colors.border },
}));

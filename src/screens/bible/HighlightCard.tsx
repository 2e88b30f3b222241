import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { VerseText } from '../../components/bible/VerseText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { HIGHLIGHT_SWATCHES } from '../../constants/colors';
import { SIZES, SPACING } from '../../constants/dimensions';
import type { HighlightListItem } from '../../hooks/useHighlights';

interface HighlightCardProps {
  highlight: HighlightListItem;
  onOpen(): void;
  onRemove(): void;
}

export function HighlightCard({
  highlight: { passage, color },
  onOpen,
  onRemove,
}: HighlightCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={[styles.colorBar, { backgroundColor: HIGHLIGHT_SWATCHES[color] }]} />
      <AppPressable
        aria-label={`${passage.label}, ${color}. ${passage.text}`}
        onPress={onOpen}
        style={styles.content}
      >
        <AppText variant="captionStrong" color="primary" style={styles.label}>
          {passage.label}
        </AppText>
        <VerseText content={passage} />
      </AppPressable>
      <View style={styles.removeButton}>
        <IconButton icon="x" label={`Remove the highlight from ${passage.reference}`} onPress={onRemove} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0, overflow: 'hidden' },
  colorBar: { width: SPACING.sm },
  content: {
    flex: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
  },
  label: { marginRight: SIZES.touchTarget },
  removeButton: { position: 'absolute', right: 0 },
});

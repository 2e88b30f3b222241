import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '../../../components/AppText';
import { VerseText } from '../../../components/bible/VerseText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Stack';
import { SPACING } from '../../../constants/dimensions';
import { usePassage } from '../../../hooks/useScripture';
import type { Passage } from '../../../models/BibleVerse';
import type { VerseRef } from '../../../models/VerseRef';

/** In a shorter window the keyboard and a second line would leave the body almost no room. */
const MIN_TWO_LINE_WINDOW_HEIGHT = 700;

interface VersePreviewProps {
  refs: VerseRef[];
  onInsert(passage: Passage): void;
  onOpen(): void;
}

/** The text of the reference at the caret. */
export function VersePreview({ refs, onInsert, onOpen }: VersePreviewProps): ReactElement | null {
  const { data: passage, isError } = usePassage(refs);
  const { height, fontScale } = useWindowDimensions();
  const lineCount = height / fontScale < MIN_TWO_LINE_WINDOW_HEIGHT ? 1 : 2;
  if (!passage && !isError) return null;
  return (
    <Card tone="primary" style={styles.card}>
      <Row gap="none" style={styles.titleRow}>
        <AppText variant="captionStrong" color="primary" numberOfLines={1} style={styles.title}>
          {passage?.label ?? 'This verse couldn’t be loaded'}
        </AppText>
        {passage?.text ? (
          <Button label="Insert" variant="link" size="small" onPress={() => onInsert(passage)} />
        ) : null}
        <Button label="Open" variant="link" size="small" onPress={onOpen} />
      </Row>
      {passage && <VerseText content={passage} variant="excerpt" numberOfLines={lineCount} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    margin: SPACING.sm,
    paddingTop: 0,
    paddingBottom: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  titleRow: { marginRight: -SPACING.md, marginBottom: -SPACING.sm },
  title: { flex: 1 },
});

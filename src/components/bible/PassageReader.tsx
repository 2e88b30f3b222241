import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/dimensions';
import { formatReferences } from '../../domain/references/formatReferences';
import type { VerseRef } from '../../models/VerseRef';
import { Button } from '../Button';
import { useContentPadding } from '../useContentPadding';
import { ChapterBar, type PageLinks } from './ChapterBar';
import { ChapterView } from './ChapterView';
import { SwipePager } from './SwipePager';

interface PassageReaderProps {
  passages: readonly VerseRef[];
  /** Scrolls with the text, above the first passage. */
  header?: ReactElement;
  /** Scrolls into view after the last verse of the last passage. */
  footer?: ReactElement;
}

/** Reads a fixed list of passages, one at a time, such as a plan's day. It fills a `Screen`'s body. */
export function PassageReader({ passages, header, footer }: PassageReaderProps): ReactElement | null {
  const [passageIndex, setPassageIndex] = useState(0);
  const bottomInset = useContentPadding(false) - SPACING.lg;
  const passage = passages[passageIndex];
  if (!passage) return null;

  function createLink(index: number): PageLinks['next'] {
    const ref = passages[index];
    return ref ? { label: formatReferences([ref]), onPress: () => setPassageIndex(index) } : null;
  }

  const links = { previous: createLink(passageIndex - 1), next: createLink(passageIndex + 1) };
  return (
    <View style={[styles.container, { paddingBottom: bottomInset }]}>
      <SwipePager {...links}>
        <ChapterView
          key={passageIndex}
          passage={passage}
          header={passageIndex === 0 && header ? <View style={styles.inset}>{header}</View> : undefined}
          footer={
            <View style={styles.inset}>
              {links.next ? (
                <Button
                  label={`Continue to ${links.next.label}`}
                  variant="tonal"
                  onPress={links.next.onPress}
                />
              ) : (
                footer
              )}
            </View>
          }
        />
      </SwipePager>
      {passages.length > 1 && <ChapterBar {...links} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  inset: { paddingTop: SPACING.lg, paddingHorizontal: SPACING.lg },
});

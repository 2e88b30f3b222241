import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/dimensions';
import { getBook } from '../../data/books';
import { formatChapter } from '../../domain/references/formatReferences';
import { getLastVerse, isWholeChapter } from '../../domain/references/verseRefs';
import { formatCount, joinCaption } from '../../domain/text/formatText';
import type { BibleVersion } from '../../models/BibleVersion';
import type { ChapterAnnotationSummary } from '../../models/ChapterAnnotation';
import type { VerseRef } from '../../models/VerseRef';
import { AppText } from '../AppText';
import { Row, Stack } from '../Stack';
import { Tag } from '../Tag';

interface ChapterHeadingProps {
  passage: VerseRef;
  /** Shown where no header names the version. */
  version?: BibleVersion;
  annotations: ChapterAnnotationSummary | undefined;
  onOpenAnnotations(): void;
}

const PSALMS = 19;

function formatVerseRange(passage: VerseRef): string {
  const lastVerse = getLastVerse(passage);
  return lastVerse === passage.verseStart
    ? `Verse ${lastVerse}`
    : `Verses ${passage.verseStart}–${lastVerse}`;
}

export function ChapterHeading({
  passage,
  version,
  annotations,
  onOpenAnnotations,
}: ChapterHeadingProps): ReactElement {
  const noteCount = annotations?.note.count ?? 0;
  const prayerCount = annotations?.prayer.count ?? 0;
  const annotationLabel = joinCaption(
    noteCount > 0 && formatCount(noteCount, 'note'),
    prayerCount > 0 && formatCount(prayerCount, 'prayer'),
  );
  return (
    <Row isWrapping style={styles.container}>
      <Stack gap="none" style={styles.titles}>
        <AppText variant="label" color="textSecondary">
          {joinCaption(
            getBook(passage.book).name,
            !isWholeChapter(passage) && formatVerseRange(passage),
            version,
          )}
        </AppText>
        <AppText role="heading" variant="serifTitle">
          {passage.book === PSALMS ? formatChapter(passage) : `Chapter ${passage.chapter}`}
        </AppText>
      </Stack>
      {annotationLabel !== '' && (
        <Tag
          label={annotationLabel}
          tone="primary"
          icon={noteCount > 0 ? 'edit-3' : 'heart'}
          onPress={onOpenAnnotations}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  container: {
    justifyContent: 'space-between',
    rowGap: 0,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
    paddingLeft: SPACING.lg + SPACING.xs,
    paddingRight: SPACING.lg,
  },
  titles: { flexShrink: 1 },
});

import { useReducer, useState, type ReactElement } from 'react';

import { getLastVerse, isSameChapter, isWholeChapter } from '../../domain/references/verseRefs';
import { useAnnotationSummary } from '../../hooks/useChapterAnnotations';
import { useChapterColors, useHighlightActions } from '../../hooks/useHighlights';
import { useVerses } from '../../hooks/useScripture';
import type { Passage } from '../../models/BibleVerse';
import type { VerseRef } from '../../models/VerseRef';
import { Notice } from '../Notice';
import { QueryView } from '../QueryView';
import { AnnotationSheet } from './AnnotationSheet';
import { ChapterHeading } from './ChapterHeading';
import { ReadingMonitor } from './ReadingMonitor';
import { useTargetMark } from './useTargetMark';
import { VerseList } from './VerseList';
import { VerseRow } from './VerseRow';
import { VerseSheet } from './VerseSheet';

export interface ChapterViewProps {
  /** The verses to show. Give the view a `key` that changes with it. */
  passage: VerseRef;
  initialVerse?: number;
  /** Marked briefly on mount. */
  targetRefs?: readonly VerseRef[];
  /** False where the screen's header already names the version. */
  hasVersionLabel?: boolean;
  /** Scrolls with the text, above the chapter heading. */
  header?: ReactElement;
  /** Scrolls into view after the last verse. */
  footer?: ReactElement;
  /** Replaces starting a new note from the verse sheet. */
  onInsertPassage?(passage: Passage): void;
  onFirstVisibleVerseChange?(verse: number): void;
}

/** `null` clears the selection. The most recently added verse is last. */
function reduceSelection(selectedVerses: number[], verse: number | null): number[] {
  if (verse === null) return [];
  return selectedVerses.includes(verse)
    ? selectedVerses.filter((other) => other !== verse)
    : [...selectedVerses, verse];
}

/** Verses of one chapter, with their highlights, margin and verse sheet. */
export function ChapterView({
  passage,
  initialVerse,
  targetRefs = [],
  hasVersionLabel = true,
  header,
  footer,
  onInsertPassage,
  onFirstVisibleVerseChange,
}: ChapterViewProps): ReactElement {
  const versesQuery = useVerses(passage);
  const colorsQuery = useChapterColors(passage);
  const annotationsQuery = useAnnotationSummary(passage);
  const highlightActions = useHighlightActions();
  const [selectedVerses, toggleVerse] = useReducer(reduceSelection, []);
  const [annotationScope, setAnnotationScope] = useState<number | 'chapter' | null>(null);
  const [sheetHeight, setSheetHeight] = useState(0);
  const [firstVisibleVerse, setFirstVisibleVerse] = useState(initialVerse ?? passage.verseStart);
  const targetOpacity = useTargetMark(versesQuery.isSuccess);

  const colors = colorsQuery.data ?? {};
  const annotations = annotationsQuery.data;
  const failedQuery = [colorsQuery, annotationsQuery].find((query) => query.isLoadingError);
  const markedRefs = targetRefs.filter((ref) => isSameChapter(ref, passage) && !isWholeChapter(ref));
  const isTarget = (verse: number): boolean =>
    markedRefs.some((ref) => ref.verseStart <= verse && verse <= getLastVerse(ref));

  return (
    <QueryView query={versesQuery} layout="text">
      {(verses) => (
        <>
          <ReadingMonitor chapterRef={passage} />
          <VerseList
            key={verses[0]?.version}
            verses={verses}
            initialVerse={firstVisibleVerse}
            activeVerse={selectedVerses.at(-1)}
            sheetHeight={selectedVerses.length > 0 ? sheetHeight : 0}
            onFirstVisibleVerseChange={(verse) => {
              setFirstVisibleVerse(verse);
              onFirstVisibleVerseChange?.(verse);
            }}
            ListHeaderComponent={
              <>
                {header}
                <ChapterHeading
                  passage={passage}
                  version={hasVersionLabel ? verses[0]?.version : undefined}
                  annotations={annotations}
                  onOpenAnnotations={() => setAnnotationScope('chapter')}
                />
              </>
            }
            ListFooterComponent={footer}
            renderItem={({ item: verse }) => (
              <VerseRow
                verse={verse}
                highlightColor={colors[verse.verse] ?? null}
                isSelected={selectedVerses.includes(verse.verse)}
                targetOpacity={isTarget(verse.verse) ? targetOpacity : null}
                hasNote={annotations?.note.markedVerses.includes(verse.verse) ?? false}
                hasPrayer={annotations?.prayer.markedVerses.includes(verse.verse) ?? false}
                onToggle={toggleVerse}
                onOpenAnnotations={setAnnotationScope}
              />
            )}
          />
          {failedQuery && (
            <Notice
              tone="error"
              message="Your highlights and notes on this chapter couldn’t be loaded."
              actions={[{ label: 'Try again', onPress: () => void failedQuery.refetch() }]}
            />
          )}
          {selectedVerses.length > 0 && (
            <VerseSheet
              chapterRef={passage}
              verses={verses.filter(({ verse }) => selectedVerses.includes(verse))}
              colors={colors}
              highlightActions={highlightActions}
              onInsertPassage={onInsertPassage}
              onHeightChange={setSheetHeight}
              onClose={() => toggleVerse(null)}
            />
          )}
          {annotationScope !== null && (
            <AnnotationSheet
              chapterRef={passage}
              verse={annotationScope === 'chapter' ? null : annotationScope}
              onClose={() => setAnnotationScope(null)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

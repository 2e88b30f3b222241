import { useState, type ReactElement } from 'react';

import { formatChapter } from '../../domain/references/formatReferences';
import {
  createChapterRef,
  createVerseRef,
  getNextChapter,
  getPreviousChapter,
} from '../../domain/references/verseRefs';
import { useReaderHistory } from '../../hooks/useReaderHistory';
import { useVerses } from '../../hooks/useScripture';
import type { ChapterRef, VerseRef } from '../../models/VerseRef';
import { useReaderStore } from '../../stores/readerStore';
import { Screen } from '../Screen';
import { ChapterBar, type PageLinks } from './ChapterBar';
import { ChapterView, type ChapterViewProps } from './ChapterView';
import { ReaderHeader, type ReaderHeaderProps } from './ReaderHeader';
import { SwipePager } from './SwipePager';

interface ScriptureReaderProps
  extends Pick<ReaderHeaderProps, 'leading' | 'onLeadingPress'>, Pick<ChapterViewProps, 'onInsertPassage'> {
  /** Read on mount only. Without any, the reader opens at the Bible tab's position. */
  initialRefs?: readonly VerseRef[];
  /** A bar between the header and the text. */
  toolbar?: ReactElement;
  onPositionChange?(position: VerseRef): void;
}

interface ReaderLocation {
  position: VerseRef;
  targetRefs: readonly VerseRef[];
  /** Advances on every move, so that reopening the current chapter scrolls and marks again. */
  moveCount: number;
}

/** The complete reader with its header. It fills its parent: a screen, or a pane beside a note. */
export function ScriptureReader({
  initialRefs = [],
  toolbar,
  onInsertPassage,
  onPositionChange,
  ...headerProps
}: ScriptureReaderProps): ReactElement {
  const { recordPassage } = useReaderHistory();
  const [{ position, targetRefs, moveCount }, setLocation] = useState<ReaderLocation>(() => ({
    position: initialRefs[0] ?? useReaderStore.getState().position,
    targetRefs: initialRefs,
    moveCount: 0,
  }));

  const previousChapter = getPreviousChapter(position);
  const nextChapter = getNextChapter(position);

  // Prefetches the adjacent chapters, so that turning the page shows no skeleton.
  useVerses(createChapterRef(previousChapter ?? position));
  useVerses(createChapterRef(nextChapter ?? position));

  function moveTo(ref: VerseRef, refs: readonly VerseRef[] = []): void {
    setLocation({ position: ref, targetRefs: refs, moveCount: moveCount + 1 });
    onPositionChange?.(createVerseRef(ref, ref.verseStart));
  }

  function openRefs(refs: VerseRef[]): void {
    if (!refs[0]) return;
    recordPassage(refs[0]);
    moveTo(refs[0], refs);
  }

  function createLink(chapterRef: ChapterRef | null): PageLinks['next'] {
    return (
      chapterRef && { label: formatChapter(chapterRef), onPress: () => moveTo(createChapterRef(chapterRef)) }
    );
  }

  const links = {
    previous: createLink(previousChapter),
    next: createLink(nextChapter),
  };
  return (
    <Screen
      header={<ReaderHeader {...headerProps} chapterRef={position} onOpenRefs={openRefs} />}
      footer={<ChapterBar {...links} />}
    >
      {toolbar}
      <SwipePager {...links}>
        <ChapterView
          key={moveCount}
          passage={createChapterRef(position)}
          initialVerse={position.verseStart}
          targetRefs={targetRefs}
          hasVersionLabel={false}
          onInsertPassage={onInsertPassage}
          onFirstVisibleVerseChange={(verse) => onPositionChange?.(createVerseRef(position, verse))}
        />
      </SwipePager>
    </Screen>
  );
}

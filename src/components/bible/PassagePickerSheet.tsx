import { useState, type ReactElement } from 'react';

import { getBook, getChapterCount } from '../../data/books';
import { createChapterRef } from '../../domain/references/verseRefs';
import type { ChapterRef, VerseRef } from '../../models/VerseRef';
import { Chip } from '../Chip';
import { Sheet } from '../modals/Sheet';
import { Row } from '../Stack';
import { BookStep } from './BookStep';
import { PickerGrid } from './PickerGrid';

interface PassagePickerSheetProps {
  title?: string;
  /** Marked in the grids. */
  currentChapter?: ChapterRef;
  /** Called after `onClose`, with at least one ref: a whole chapter from the grids, or what was typed. */
  onSelect(refs: VerseRef[]): void;
  onClose(): void;
}

export function PassagePickerSheet({
  title = 'Choose a passage',
  currentChapter,
  onSelect,
  onClose,
}: PassagePickerSheetProps): ReactElement {
  const [book, setBook] = useState<number | null>(null);

  function selectRefs(refs: VerseRef[]): void {
    onClose();
    onSelect(refs);
  }

  function selectBook(bookNumber: number): void {
    if (getChapterCount(bookNumber) === 1) selectRefs([createChapterRef({ book: bookNumber, chapter: 1 })]);
    else setBook(bookNumber);
  }

  return (
    <Sheet
      title={book === null ? title : getBook(book).name}
      isTall
      scrollKey={String(book)}
      onClose={onClose}
    >
      {book === null ? (
        <BookStep currentBook={currentChapter?.book} onSelectBook={selectBook} onSelectRefs={selectRefs} />
      ) : (
        <>
          <Row>
            <Chip label="All books" icon="chevron-left" onPress={() => setBook(null)} />
          </Row>
          <PickerGrid
            cells={getBook(book).verseCounts.map((_, index) => ({
              value: index + 1,
              label: `${index + 1}`,
              accessibilityLabel: `Chapter ${index + 1}`,
            }))}
            currentValue={currentChapter?.book === book ? currentChapter.chapter : undefined}
            onSelect={(chapter) => selectRefs([createChapterRef({ book, chapter })])}
          />
        </>
      )}
    </Sheet>
  );
}

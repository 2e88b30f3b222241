import { useState, type ReactElement } from 'react';

import { BOOKS, getBook } from '../../data/books';
import type { ScriptureBook, BookCategory, Testament } from '../../models/ScriptureBook';
import { SectionLabel } from '../SectionLabel';
import { SegmentedControl } from '../SegmentedControl';
import { Stack } from '../Stack';
import { PickerGrid } from './PickerGrid';

interface BookGridProps {
  currentBook: number | undefined;
  onSelect(book: number): void;
}

const TESTAMENT_OPTIONS = [
  { value: 'old', label: 'Old Testament' },
  { value: 'new', label: 'New Testament' },
] as const;

const SECTIONS: Record<Testament, { label: string; categories: BookCategory[] }[]> = {
  old: [
    { label: 'Law', categories: ['law'] },
    { label: 'History', categories: ['history'] },
    { label: 'Poetry and wisdom', categories: ['poetry'] },
    { label: 'Prophets', categories: ['prophecy'] },
  ],
  new: [
    { label: 'Gospels and Acts', categories: ['gospel', 'history'] },
    { label: 'Letters', categories: ['letter'] },
    { label: 'Prophecy', categories: ['prophecy'] },
  ],
};

export function BookSection({
  label,
  books,
  currentBook,
  onSelect,
}: BookGridProps & { label: string; books: ScriptureBook[] }): ReactElement {
  return (
    <Stack gap="sm">
      <SectionLabel>{label}</SectionLabel>
      <PickerGrid
        cells={books.map((book) => ({
          value: book.number,
          label: book.shortName,
          accessibilityLabel: book.name,
        }))}
        currentValue={currentBook}
        onSelect={onSelect}
      />
    </Stack>
  );
}

/** One testament's books, grouped by kind. */
export function BookGrid(props: BookGridProps): ReactElement {
  const [testament, setTestament] = useState(getBook(props.currentBook ?? 1).testament);
  return (
    <Stack gap="sm">
      <SegmentedControl
        label="Testament"
        options={TESTAMENT_OPTIONS}
        value={testament}
        onChange={setTestament}
      />
      {SECTIONS[testament].map(({ label, categories }) => (
        <BookSection
          {...props}
          key={label}
          label={label}
          books={BOOKS.filter((book) => book.testament === testament && categories.includes(book.category))}
        />
      ))}
    </Stack>
  );
}

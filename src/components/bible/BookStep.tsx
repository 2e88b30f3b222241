import { useState, type ReactElement } from 'react';

import { filterBooks } from '../../domain/references/bookNames';
import { formatReferences } from '../../domain/references/formatReferences';
import { parseReferenceQuery } from '../../domain/references/parseReferenceField';
import type { VerseRef } from '../../models/VerseRef';
import { useReaderStore } from '../../stores/readerStore';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { SearchField } from '../SearchField';
import { BookGrid, BookSection } from './BookGrid';

interface BookStepProps {
  currentBook: number | undefined;
  onSelectBook(book: number): void;
  onSelectRefs(refs: VerseRef[]): void;
}

function RecentPassages({ onSelectRefs }: Pick<BookStepProps, 'onSelectRefs'>): ReactElement | null {
  const recentPassages = useReaderStore((state) => state.recentPassages);
  if (recentPassages.length === 0) return null;
  return (
    <ChipRow>
      {recentPassages.map((ref) => {
        const label = formatReferences([ref]);
        return (
          <Chip
            key={label}
            label={label}
            icon="clock"
            accessibilityLabel={`Recent: ${label}`}
            onPress={() => onSelectRefs([ref])}
          />
        );
      })}
    </ChipRow>
  );
}

/** The picker's first step: a typed reference, a recent passage or a book. */
export function BookStep({ currentBook, onSelectBook, onSelectRefs }: BookStepProps): ReactElement {
  const [query, setQuery] = useState('');
  const isTyping = query.trim() !== '';
  const typedRefs = isTyping ? parseReferenceQuery(query) : [];
  const matchingBooks = isTyping ? filterBooks(query) : [];

  return (
    <>
      <SearchField
        label="Book or reference"
        placeholder="Type a book, or John 3:16"
        returnKeyType="go"
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => {
          if (typedRefs.length > 0) onSelectRefs(typedRefs);
        }}
      />
      {!isTyping && <RecentPassages onSelectRefs={onSelectRefs} />}
      {!isTyping && <BookGrid currentBook={currentBook} onSelect={onSelectBook} />}
      {typedRefs.length > 0 && (
        <ListGroup tone="primary">
          <ListRow
            icon="book-open"
            tone="solid"
            title={formatReferences(typedRefs)}
            onPress={() => onSelectRefs(typedRefs)}
          />
        </ListGroup>
      )}
      {matchingBooks.length > 0 && (
        <BookSection label="Books" books={matchingBooks} currentBook={currentBook} onSelect={onSelectBook} />
      )}
      {isTyping && typedRefs.length === 0 && matchingBooks.length === 0 && (
        <AppText role="status" color="textSecondary">
          No passage matches that. Check the book, chapter and verse, as in Psalm 23 or Romans 8:28.
        </AppText>
      )}
    </>
  );
}

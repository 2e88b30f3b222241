import { useState, type ReactElement } from 'react';

import { BookGrid } from '../../components/bible/BookGrid';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Sheet } from '../../components/modals/Sheet';
import { describeScope, type SearchScope } from '../../domain/bible/searchScopes';

interface SearchScopeChipsProps {
  scope: SearchScope;
  onChange(scope: SearchScope): void;
}

export function SearchScopeChips({ scope, onChange }: SearchScopeChipsProps): ReactElement {
  const [isChoosingBook, setIsChoosingBook] = useState(false);
  const book = typeof scope === 'number' ? scope : undefined;
  const renderScopeChip = (value: SearchScope): ReactElement => (
    <Chip
      role="radio"
      label={describeScope(value).label}
      isSelected={scope === value}
      onPress={() => onChange(value)}
    />
  );

  return (
    <>
      <ChipRow>
        {renderScopeChip('bible')}
        <Chip
          role="radio"
          label={book === undefined ? 'Book' : describeScope(book).label}
          trailingIcon="chevron-down"
          isSelected={book !== undefined}
          onPress={() => setIsChoosingBook(true)}
        />
        {renderScopeChip('old')}
        {renderScopeChip('new')}
      </ChipRow>
      {isChoosingBook && (
        <Sheet title="Search one book" isTall onClose={() => setIsChoosingBook(false)}>
          <BookGrid
            currentBook={book}
            onSelect={(selectedBook) => {
              setIsChoosingBook(false);
              onChange(selectedBook);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

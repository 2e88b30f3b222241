import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { BookGrid } from '../../components/bible/BookGrid';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Sheet } from '../../components/modals/Sheet';
import { CONTENT_COLUMN, SPACING } from '../../constants/dimensions';
import { getBook } from '../../data/books';
import { formatReferences } from '../../domain/references/formatReferences';
import { formatDateRange } from '../../domain/search/formatDateRange';
import type { CalendarDate } from '../../models/dates';
import type { JournalFilters } from '../../models/JournalSearch';
import { DateFilterSheet } from './DateFilterSheet';
import { ValueFilterSheet } from './ValueFilterSheet';

type FilterName = keyof JournalFilters;

const CHOOSABLE_FILTERS = [
  ['speakers', 'Speaker'],
  ['book', 'Book'],
  ['theme', 'Theme'],
  ['dates', 'Date'],
] as const;

const KIND_LABELS = {
  note: 'Sermons',
  prayer: 'Prayers',
  answer: 'Answered prayers',
  unanswered: 'Not yet answered',
  lesson: 'Lessons',
  reflection: 'Reflections',
};

interface FilterChipsProps {
  filters: JournalFilters;
  currentDate: CalendarDate;
  onAdd(filters: JournalFilters): void;
  onRemove(name: FilterName): void;
}

function listFilterLabels(
  filters: JournalFilters,
  currentDate: CalendarDate,
): [FilterName, string | undefined][] {
  const { kind, dates, speakers, passage, book, theme } = filters;
  return [
    ['kind', kind && KIND_LABELS[kind]],
    ['dates', dates && formatDateRange(dates, currentDate)],
    ['speakers', speakers?.map(({ name }) => name).join(' or ')],
    ['passage', passage && formatReferences(passage)],
    ['book', book ? getBook(book).name : undefined],
    ['theme', theme],
  ];
}

/** The filters in force, each removable, followed by those that can be added. */
export function FilterChips({ filters, currentDate, onAdd, onRemove }: FilterChipsProps): ReactElement {
  const [openFilter, setOpenFilter] = useState<(typeof CHOOSABLE_FILTERS)[number][0] | null>(null);
  const sheetProps = {
    onClose: () => setOpenFilter(null),
    onSelect(selection: JournalFilters): void {
      setOpenFilter(null);
      onAdd(selection);
    },
  };

  return (
    <View style={styles.bar}>
      {/* The key scrolls the row back to its start, where a new filter appears. */}
      <ChipRow key={Object.keys(filters).join()}>
        {listFilterLabels(filters, currentDate).map(
          ([name, label]) =>
            label !== undefined && (
              <Chip
                key={name}
                label={label}
                accessibilityLabel={`Remove filter ${label}`}
                trailingIcon="x"
                isSelected
                onPress={() => onRemove(name)}
              />
            ),
        )}
        {CHOOSABLE_FILTERS.filter(([name]) => !filters[name]).map(([name, label]) => (
          <Chip
            key={name}
            label={label}
            accessibilityLabel={`Filter by ${label.toLowerCase()}`}
            onPress={() => {
              Keyboard.dismiss();
              setOpenFilter(name);
            }}
          />
        ))}
      </ChipRow>
      {openFilter === 'dates' && <DateFilterSheet currentDate={currentDate} {...sheetProps} />}
      {(openFilter === 'speakers' || openFilter === 'theme') && (
        <ValueFilterSheet name={openFilter} {...sheetProps} />
      )}
      {openFilter === 'book' && (
        <Sheet title="Book" isTall onClose={sheetProps.onClose}>
          <BookGrid currentBook={undefined} onSelect={(book) => sheetProps.onSelect({ book })} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
});

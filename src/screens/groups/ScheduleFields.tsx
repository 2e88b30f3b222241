import { useState, type ReactElement } from 'react';

import { MAX_REFS_PER_DAY } from '../../../contract/limits';
import { BookGrid } from '../../components/bible/BookGrid';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { Sheet } from '../../components/modals/Sheet';
import { PLAN_ICONS } from '../../components/plans/planIcons';
import { Row } from '../../components/Stack';
import { TextField } from '../../components/TextField';
import { getBook, getChapterCount } from '../../data/books';
import type { ScheduleSource } from '../../domain/groups/groupSchedules';
import { BUNDLED_PLANS } from '../../domain/plans/bundledPlans';
import { formatCount } from '../../domain/text/formatText';

/** Holds the options of every kind, so that trying another kind loses nothing. */
export interface ScheduleValues {
  kind: ScheduleSource['kind'];
  book: number;
  chaptersPerDay: number;
  text: string;
}

interface ScheduleFieldsProps {
  values: ScheduleValues;
  error: string | null;
  onChange(changes: Partial<ScheduleValues>): void;
}

const KIND_OPTIONS: (Pick<ListRowProps, 'icon' | 'title'> & Pick<ScheduleValues, 'kind'>)[] = [
  { kind: 'starter', icon: PLAN_ICONS.starter, title: BUNDLED_PLANS.starter.title },
  { kind: 'yearly', icon: PLAN_ICONS.yearly, title: BUNDLED_PLANS.yearly.title },
  { kind: 'book', icon: 'book-open', title: 'One book' },
  { kind: 'passages', icon: 'list', title: 'Our own passages' },
];

function getMaxChaptersPerDay(book: number): number {
  return Math.min(getChapterCount(book), MAX_REFS_PER_DAY);
}

function BookFields({
  values: { book, chaptersPerDay },
  onChange,
}: Omit<ScheduleFieldsProps, 'error'>): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectBook(nextBook: number): void {
    onChange({ book: nextBook, chaptersPerDay: Math.min(chaptersPerDay, getMaxChaptersPerDay(nextBook)) });
    setIsPickerOpen(false);
  }

  return (
    <>
      <ListGroup>
        <ListRow title="Book" subtitle={getBook(book).name} onPress={() => setIsPickerOpen(true)} />
        <ListRow
          title={`${formatCount(chaptersPerDay, 'chapter')} a day`}
          subtitle={formatCount(Math.ceil(getChapterCount(book) / chaptersPerDay), 'day')}
          trailing={
            <Row>
              <IconButton
                icon="minus"
                label="Fewer chapters a day"
                color="primary"
                background="primaryContainer"
                isDisabled={chaptersPerDay === 1}
                onPress={() => onChange({ chaptersPerDay: chaptersPerDay - 1 })}
              />
              <IconButton
                icon="plus"
                label="More chapters a day"
                color="primary"
                background="primaryContainer"
                isDisabled={chaptersPerDay === getMaxChaptersPerDay(book)}
                onPress={() => onChange({ chaptersPerDay: chaptersPerDay + 1 })}
              />
            </Row>
          }
        />
      </ListGroup>
      {isPickerOpen && (
        <Sheet title="Choose a book" isTall onClose={() => setIsPickerOpen(false)}>
          <BookGrid currentBook={book} onSelect={selectBook} />
        </Sheet>
      )}
    </>
  );
}

export function ScheduleFields({ values, error, onChange }: ScheduleFieldsProps): ReactElement {
  return (
    <>
      <ListGroup label="What to read">
        {KIND_OPTIONS.map(({ kind, ...rowProps }) => (
          <ListRow
            key={kind}
            {...rowProps}
            isSelected={kind === values.kind}
            onPress={() => onChange({ kind })}
          />
        ))}
      </ListGroup>
      {values.kind === 'book' && <BookFields values={values} onChange={onChange} />}
      {values.kind === 'passages' && (
        <TextField
          label="Passages"
          hint="One line for each day."
          placeholder={'Psalm 23\nJohn 10:1-18\nLuke 15; Isaiah 40:11'}
          error={error}
          multiline
          autoFocus={values.text === ''}
          autoCorrect={false}
          value={values.text}
          onChangeText={(text) => onChange({ text })}
        />
      )}
    </>
  );
}

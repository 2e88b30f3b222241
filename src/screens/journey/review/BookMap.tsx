import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { CardLabel } from '../../../components/CardLabel';
import { Row, Stack } from '../../../components/Stack';
import type { ColorName } from '../../../constants/colors';
import { RADIUS, SIZES, SPACING } from '../../../constants/dimensions';
import {
  BOOK_SHADE_LABELS,
  shadeBooks,
  type BookShade,
  type ShadedBook,
} from '../../../domain/journey/bookVisits';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import type { BookVisits } from '../../../models/YearReview';

const COLUMN_COUNT = 6;
const TESTAMENT_LABELS = { old: 'Old Testament', new: 'New Testament' } as const;
const TEXT_COLORS: Record<BookShade, ColorName> = {
  none: 'textSecondary',
  some: 'primary',
  often: 'onPrimary',
  most: 'accentContainer',
};

function TestamentGrid({
  testament,
  books,
}: {
  testament: keyof typeof TESTAMENT_LABELS;
  books: ShadedBook[];
}): ReactElement {
  const styles = useStyles();
  const testamentBooks = books.filter(({ book }) => book.testament === testament);
  const visitedNames = testamentBooks.flatMap(({ book, shade }) => (shade === 'none' ? [] : book.name));
  const label = TESTAMENT_LABELS[testament];
  return (
    <Stack
      accessible
      role="img"
      aria-label={`${label}: ${visitedNames.join(', ') || 'still to explore'}`}
      gap="xs"
    >
      <CardLabel>{label}</CardLabel>
      <Row isWrapping gap="none">
        {testamentBooks.map(({ book, shade }) => (
          <View key={book.number} style={styles.cell}>
            <View style={[styles.tile, styles[shade]]}>
              <AppText variant="tab" color={TEXT_COLORS[shade]}>
                {book.shortName.replace(' ', '')}
              </AppText>
            </View>
          </View>
        ))}
      </Row>
    </Stack>
  );
}

/** The 66 books, shaded by how much of the year was spent in each. */
export function BookMap({ books }: { books: BookVisits }): ReactElement {
  const styles = useStyles();
  const shadedBooks = shadeBooks(books);
  const usedShades = (['some', 'often', 'most'] as const).filter((shade) =>
    shadedBooks.some((item) => item.shade === shade),
  );
  return (
    <Stack style={styles.map}>
      <TestamentGrid testament="old" books={shadedBooks} />
      <TestamentGrid testament="new" books={shadedBooks} />
      <Row aria-hidden isWrapping gap="md">
        {usedShades.map((shade) => (
          <Row key={shade} gap="xs">
            <View style={[styles.swatch, styles[shade]]} />
            <AppText variant="tag" color="textSecondary">
              {BOOK_SHADE_LABELS[shade]}
            </AppText>
          </Row>
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { marginVertical: 'auto' },
  // Rounded down, since six exact sixths can exceed the row and wrap. Large text widens a cell.
  cell: {
    minWidth: `${Math.floor(1000 / COLUMN_COUNT) / 10}%`,
    paddingHorizontal: SIZES.border,
    paddingVertical: SPACING.xs / 2,
  },
  tile: {
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.badge,
    borderWidth: SIZES.border,
  },
  swatch: {
    width: SPACING.md,
    height: SPACING.md,
    borderRadius: RADIUS.badge / 2,
    borderWidth: SIZES.border,
  },
  none: { borderColor: colors.border },
  some: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  often: { borderColor: colors.primary, backgroundColor: colors.primary },
  most: { borderColor: colors.accent, backgroundColor: colors.accent },
}));

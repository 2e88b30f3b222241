import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { VerseText } from '../../../components/bible/VerseText';
import { QueryView } from '../../../components/QueryView';
import { SheafMark } from '../../../components/SheafMark';
import { Stack } from '../../../components/Stack';
import { LOGO_COLOR } from '../../../constants/colors';
import { RADIUS, SIZES, SPACING } from '../../../constants/dimensions';
import { CLOSING_VERSE_REF } from '../../../domain/journey/listReviewPages';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { usePassage } from '../../../hooks/useScripture';
import type { ReviewPage } from '../../../models/YearReview';

export function CoverCard({ page }: { page: ReviewPage }): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="lg" style={[styles.card, styles.cover]}>
      <SheafMark size={SIZES.heroTile} color={LOGO_COLOR} />
      <Stack gap="none">
        <AppText variant="label" color="onHeader" isCentered>
          {page.label}
        </AppText>
        <AppText role="heading" variant="display" color="onHeader" isCentered>
          {page.headline}
        </AppText>
      </Stack>
      <AppText variant="note" color="onHeader" isCentered>
        {page.caption}
      </AppText>
    </Stack>
  );
}

export function ClosingCard({ page }: { page: ReviewPage }): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const verseQuery = usePassage([CLOSING_VERSE_REF]);
  return (
    <Stack gap="xl" style={[styles.card, styles.closing]}>
      <SheafMark size={SIZES.heroTile / 2} color={colors.accent} />
      <QueryView query={verseQuery} layout="inline">
        {(passage) => (
          <Stack gap="sm">
            <VerseText content={passage} variant="promise" isCentered />
            <AppText variant="captionStrong" color="accent" isCentered>
              {passage.label}
            </AppText>
          </Stack>
        )}
      </QueryView>
      <Stack gap="xs">
        <AppText role="heading" variant="heading" isCentered>
          {page.headline}
        </AppText>
        <AppText variant="caption" isCentered>
          Keep this year as a PDF. Private prayers are always left out of it.
        </AppText>
      </Stack>
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    borderRadius: RADIUS.sheet,
  },
  cover: { backgroundColor: colors.headerContainer },
  closing: { backgroundColor: colors.accentContainer },
}));

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { VerseText } from '../../components/bible/VerseText';
import { Card } from '../../components/Card';
import { CardLabel } from '../../components/CardLabel';
import { ProgressBar } from '../../components/ProgressBar';
import { QueryView } from '../../components/QueryView';
import { ScrollContent } from '../../components/ScrollContent';
import { Stack } from '../../components/Stack';
import { SPACING } from '../../constants/dimensions';
import { formatLastPrayed } from '../../domain/prayers/prayerCaptions';
import { usePrayer } from '../../hooks/usePrayers';
import { usePassage } from '../../hooks/useScripture';
import type { CalendarDate } from '../../models/dates';
import type { VerseRef } from '../../models/VerseRef';
import { PrayerText } from './PrayerText';

const MAX_PASSAGE_LINE_COUNT = 10;

interface PrayThroughStepProps {
  prayerId: string;
  completedCount: number;
  totalCount: number;
  currentDate: CalendarDate;
}

function PassageCard({ verseRef }: { verseRef: VerseRef }): ReactElement {
  const query = usePassage([verseRef]);
  return (
    <QueryView query={query} layout="inline">
      {(passage) => (
        <Card tone="primary">
          <CardLabel icon="book-open" color="primary">
            {passage.label}
          </CardLabel>
          <VerseText content={passage} variant="note" numberOfLines={MAX_PASSAGE_LINE_COUNT} />
        </Card>
      )}
    </QueryView>
  );
}

export function PrayThroughStep({
  prayerId,
  completedCount,
  totalCount,
  currentDate,
}: PrayThroughStepProps): ReactElement {
  const query = usePrayer(prayerId);
  return (
    <ScrollContent contentStyle={styles.content}>
      <Stack gap="sm">
        <ProgressBar label="Progress through your list" fraction={completedCount / totalCount} />
        <AppText variant="caption" color="textSecondary" aria-live="polite">
          {completedCount + 1} of {totalCount}
        </AppText>
      </Stack>
      <QueryView query={query} layout="inline">
        {(lookup) =>
          lookup.status === 'found' && (
            <Stack>
              <PrayerText prayer={lookup.value} caption={formatLastPrayed(lookup.value, currentDate)} />
              {lookup.value.ref && <PassageCard verseRef={lookup.value.ref} />}
            </Stack>
          )
        }
      </QueryView>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.xl } });

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { CardLabel } from '../../components/CardLabel';
import { CountBars } from '../../components/CountBars';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { TabHeader } from '../../components/TabHeader';
import { SPACING } from '../../constants/dimensions';
import { getYear } from '../../domain/dates/calendarPeriods';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useJourney } from '../../hooks/useJourney';
import type { LabelledCount } from '../../models/LabelledCount';
import { AskBox } from './AskBox';
import { JourneyWelcome } from './JourneyWelcome';
import { NewestAnswers, NewestLessons } from './NewestItems';
import { CurrentReviewRow, EarlierReviews } from './ReviewLinks';
import { WeekCard } from './WeekCard';

function ThemesCard({ themes }: { themes: LabelledCount[] }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card style={styles.themesCard}>
      <CardLabel>Themes that keep returning</CardLabel>
      <CountBars
        items={themes}
        unit="time"
        onPressItem={(theme) => navigation.navigate('JournalSearch', { theme })}
      />
    </Card>
  );
}

export function JourneyScreen(): ReactElement {
  const currentDate = useCurrentDate();
  const currentYear = getYear(currentDate);
  const journeyQuery = useJourney(currentDate);
  return (
    <Screen header={<TabHeader title="Journey" hasSearch={false} />}>
      <QueryView query={journeyQuery}>
        {({ week, themes, answeredPrayers, answeredPrayerCount, lessons, lessonCount, reviewYears }) => (
          <ScrollContent>
            <AskBox />
            {reviewYears.includes(currentYear) && <CurrentReviewRow year={currentYear} />}
            <WeekCard week={week} currentDate={currentDate} />
            {themes.length > 0 && <ThemesCard themes={themes} />}
            {answeredPrayers.length > 0 && (
              <NewestAnswers prayers={answeredPrayers} totalCount={answeredPrayerCount} />
            )}
            {lessons.length > 0 && <NewestLessons lessons={lessons} totalCount={lessonCount} />}
            {themes.length + answeredPrayers.length + lessons.length === 0 && <JourneyWelcome />}
            <EarlierReviews reviewYears={reviewYears} currentYear={currentYear} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ themesCard: { gap: 0, paddingBottom: SPACING.xs } });

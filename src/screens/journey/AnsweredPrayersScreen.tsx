import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenList } from '../../components/ScreenList';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useAnsweredPrayers } from '../../hooks/useJourney';
import type { ScreenProps } from '../../models/routes/RootStackParams';
import { AnswerSummary } from './AnswerSummary';

export function AnsweredPrayersScreen({ navigation }: ScreenProps<'AnsweredPrayers'>): ReactElement {
  const currentDate = useCurrentDate();
  const prayersQuery = useAnsweredPrayers();
  return (
    <Screen header={<ScreenHeader title="Answered prayers" />}>
      <QueryView query={prayersQuery}>
        {(prayers) => (
          <ScreenList
            data={prayers}
            pagedQuery={prayersQuery}
            keyExtractor={(prayer) => prayer.id}
            renderItem={({ item }) => (
              <Card onPress={() => navigation.navigate('PrayerDetail', { prayerId: item.id })}>
                <AnswerSummary prayer={item} currentDate={currentDate} />
              </Card>
            )}
            ListEmptyComponent={
              <EmptyState
                icon="sun"
                title="No answers recorded yet"
                message="When you record the answer to a prayer, it is kept here."
              >
                <Button
                  label="Go to your prayers"
                  onPress={() => navigation.popTo('Tabs', { screen: 'Prayer' })}
                />
              </EmptyState>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

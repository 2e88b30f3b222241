import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenList } from '../../components/ScreenList';
import { Stack } from '../../components/Stack';
import { formatRecentDate } from '../../domain/dates/formatDates';
import { formatReferences } from '../../domain/references/formatReferences';
import { joinCaption } from '../../domain/text/formatText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { usePastStudySessions } from '../../hooks/useStudySessions';

export function ReflectionListScreen(): ReactElement {
  const navigation = useAppNavigation();
  const currentDate = useCurrentDate();
  const sessionsQuery = usePastStudySessions();

  return (
    <Screen header={<ScreenHeader title="Reflections" />}>
      <QueryView query={sessionsQuery}>
        {(sessions) => (
          <ScreenList
            data={sessions}
            pagedQuery={sessionsQuery}
            keyExtractor={({ id }) => id}
            renderItem={({ item: { id, passages, date, reflection, reflectionDraft } }) => (
              <Card onPress={() => navigation.navigate('Reflection', { sessionId: id })}>
                <Stack gap="none">
                  <AppText variant="heading">{formatReferences(passages)}</AppText>
                  <AppText variant="caption" color="textSecondary">
                    {joinCaption(
                      formatRecentDate(date, currentDate, 'weekday'),
                      reflection === '' && 'Unfinished',
                    )}
                  </AppText>
                </Stack>
                <AppText variant="excerpt" numberOfLines={3}>
                  {reflection || reflectionDraft}
                </AppText>
              </Card>
            )}
            ListEmptyComponent={
              <EmptyState
                icon="feather"
                title="Your reflections gather here"
                message="Each study ends with a few lines of your own, to come back to."
              >
                <Button label="Plan a study" onPress={() => navigation.popTo('StudySetup')} />
              </EmptyState>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

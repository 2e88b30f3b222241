import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { PassageReader } from '../../components/bible/PassageReader';
import { TextOptionsSheet } from '../../components/bible/TextOptionsSheet';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardLabel } from '../../components/CardLabel';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { HeaderButton, ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { findDayGuide } from '../../domain/plans/bundledPlans';
import { joinCaption } from '../../domain/text/formatText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePlanReading } from '../../hooks/usePlans';
import type { PlanReading } from '../../models/Plan';
import type { ScreenProps } from '../../models/routes/RootStackParams';
import { useMarkDayRead } from './useMarkDayRead';

function PlanDayReader({ reading: { plan, day } }: { reading: PlanReading }): ReactElement {
  const navigation = useAppNavigation();
  const markDayRead = useMarkDayRead(plan.id, () => navigation.goBack());
  const guide = findDayGuide({ planId: plan.id, dayIndex: day.index });

  const introduction = guide && (
    <Card tone="primary">
      <CardLabel color="primary">{guide.title}</CardLabel>
      <AppText variant="excerpt">{guide.introduction}</AppText>
    </Card>
  );
  const footer =
    day.readAt === null ? (
      <Button label="Mark as read" icon="check" onPress={() => markDayRead(day, true)} />
    ) : (
      <Notice
        icon="check-circle"
        message={day.isCredited ? 'You read this in another plan.' : 'You’ve read this day.'}
        actions={day.isCredited ? [] : [{ label: 'Mark as unread', onPress: () => markDayRead(day, false) }]}
      />
    );
  return <PassageReader passages={day.refs} header={introduction} footer={footer} />;
}

export function PlanReadingScreen({ navigation, route }: ScreenProps<'PlanReading'>): ReactElement {
  const { planId, dayIndex } = route.params;
  const readingQuery = usePlanReading({ planId, dayIndex });
  const [isTextOptionsOpen, setIsTextOptionsOpen] = useState(false);

  return (
    <Screen
      background="surface"
      header={
        <ScreenHeader
          title={joinCaption(`Day ${dayIndex + 1}`, readingQuery.data?.plan.title)}
          actions={
            <HeaderButton icon="type" label="Text options" onPress={() => setIsTextOptionsOpen(true)} />
          }
        />
      }
    >
      <QueryView query={readingQuery} layout="text">
        {(reading) =>
          reading ? (
            <PlanDayReader key={`${planId}:${dayIndex}`} reading={reading} />
          ) : (
            <ScrollContent>
              <EmptyState
                icon="calendar"
                title="This plan has ended"
                message="You can start another whenever you like."
              >
                <Button label="See the plans" onPress={() => navigation.popTo('Plans')} />
              </EmptyState>
            </ScrollContent>
          )
        }
      </QueryView>
      {isTextOptionsOpen && <TextOptionsSheet onClose={() => setIsTextOptionsOpen(false)} />}
    </Screen>
  );
}

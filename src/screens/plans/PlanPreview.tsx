import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardLabel } from '../../components/CardLabel';
import { ListGroup } from '../../components/ListGroup';
import { PlanDayRow } from '../../components/plans/PlanDayRow';
import { StartDateRow } from '../../components/plans/StartDateRow';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenList } from '../../components/ScreenList';
import { SectionLabel } from '../../components/SectionLabel';
import { Stack } from '../../components/Stack';
import { buildPlanDays, BUNDLED_PLANS, findDayGuide } from '../../domain/plans/bundledPlans';
import { formatPlanLength } from '../../domain/plans/formatPlanStatus';
import { useOpenReader } from '../../hooks/useOpenReader';
import { useSetPlanStartDate } from '../../hooks/usePlans';
import type { CalendarDate } from '../../models/dates';
import type { BundledPlanKind } from '../../models/Plan';

/** A plan that has not been started. */
export function PlanPreview({
  kind,
  currentDate,
}: {
  kind: BundledPlanKind;
  currentDate: CalendarDate;
}): ReactElement {
  const openReader = useOpenReader();
  const startPlan = useSetPlanStartDate(kind);
  const [chosenStartDate, setChosenStartDate] = useState<CalendarDate>();
  const startDate = chosenStartDate ?? currentDate;
  const { title, description } = BUNDLED_PLANS[kind];

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={
        <ScreenFooter>
          <Button
            label="Start this plan"
            isLoading={startPlan.isPending}
            onPress={() => startPlan.mutate(startDate)}
          />
        </ScreenFooter>
      }
    >
      <ScreenList
        data={buildPlanDays(kind, startDate)}
        keyExtractor={(day) => String(day.index)}
        ListHeaderComponent={
          <Stack>
            <Card tone="primary">
              <CardLabel color="primary">{formatPlanLength(kind)}</CardLabel>
              <AppText variant="note">{description}</AppText>
            </Card>
            <ListGroup>
              <StartDateRow startDate={startDate} currentDate={currentDate} onChange={setChosenStartDate} />
            </ListGroup>
            <SectionLabel>What you’ll read</SectionLabel>
          </Stack>
        }
        renderItem={({ item: day }) => (
          <PlanDayRow
            day={day}
            currentDate={currentDate}
            subtitle={findDayGuide({ planId: kind, dayIndex: day.index })?.title}
            onPress={() => openReader(day.refs)}
          />
        )}
      />
    </Screen>
  );
}

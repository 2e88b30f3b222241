import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ConfirmSheet } from '../../components/modals/ConfirmSheet';
import { PlanOptionsCard } from '../../components/plans/PlanOptionsCard';
import { StartDateRow } from '../../components/plans/StartDateRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { countDaysBetween } from '../../domain/dates/calendarDates';
import { getResumeStartDate } from '../../domain/plans/planSchedule';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useDeletePlan, usePlan, useSetPlanStartDate } from '../../hooks/usePlans';
import type { CalendarDate } from '../../models/dates';
import type { BundledPlanKind, Plan } from '../../models/Plan';
import type { ScreenProps } from '../../models/routes/RootStackParams';
import { showSnackbar } from '../../stores/snackbarStore';

function PlanDateOptions({ kind, plan }: { kind: BundledPlanKind; plan: Plan }): ReactElement {
  const currentDate = useCurrentDate();
  const { mutate: setStartDate } = useSetPlanStartDate(kind);
  const resumeStartDate = getResumeStartDate(plan.days, currentDate);

  function moveStartDate(startDate: CalendarDate): void {
    const undoAction = { label: 'Undo', onPress: () => setStartDate(plan.startDate) };
    setStartDate(startDate, {
      onSuccess: () => showSnackbar({ message: 'Dates moved', action: undoAction }),
    });
  }

  return (
    <>
      <ListGroup label="Dates">
        <StartDateRow startDate={plan.startDate} currentDate={currentDate} onChange={moveStartDate} />
        {resumeStartDate && (
          <ListRow
            icon="fast-forward"
            title="Pick up where I left off"
            subtitle={`Makes today day ${countDaysBetween(resumeStartDate, currentDate) + 1}`}
            hasChevron={false}
            onPress={() => moveStartDate(resumeStartDate)}
          />
        )}
      </ListGroup>
      <AppText variant="caption" color="textSecondary">
        Moving the dates keeps every day that you’ve read.
      </AppText>
    </>
  );
}

export function PlanOptionsScreen({ route }: ScreenProps<'PlanOptions'>): ReactElement {
  const { kind } = route.params;
  const navigation = useAppNavigation();
  const deletePlan = useDeletePlan();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen header={<ScreenHeader title="Plan options" />}>
      <QueryView query={usePlan(kind)}>
        {(plan) =>
          plan && (
            <ScrollContent>
              <PlanDateOptions kind={kind} plan={plan} />
              <PlanOptionsCard planId={kind} />
              <ListGroup>
                <ListRow
                  icon="x-circle"
                  tone="error"
                  title="End this plan"
                  hasChevron={false}
                  onPress={() => setIsConfirming(true)}
                />
              </ListGroup>
            </ScrollContent>
          )
        }
      </QueryView>
      {isConfirming && (
        <ConfirmSheet
          title="End this plan?"
          message="Its read days and its reminder are cleared, and you can start it over. Your notes and highlights stay."
          confirmLabel="End plan"
          isDestructive
          onConfirm={() => deletePlan.mutate(kind, { onSuccess: () => navigation.goBack() })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

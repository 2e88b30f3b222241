import { useEffect, type ReactElement } from 'react';

import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { HeaderButton, ScreenHeader } from '../../components/ScreenHeader';
import { BUNDLED_PLANS, isBundledPlanId } from '../../domain/plans/bundledPlans';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { usePlan } from '../../hooks/usePlans';
import type { BundledPlanKind } from '../../models/Plan';
import type { ScreenProps } from '../../models/routes/RootStackParams';
import { PlanDayList } from './PlanDayList';
import { PlanPreview } from './PlanPreview';

function BundledPlanDetail({ kind }: { kind: BundledPlanKind }): ReactElement {
  const navigation = useAppNavigation();
  const currentDate = useCurrentDate();
  const planQuery = usePlan(kind);
  if (planQuery.data === null) return <PlanPreview kind={kind} currentDate={currentDate} />;

  const optionsButton = (
    <HeaderButton
      icon="sliders"
      label="Plan options"
      onPress={() => navigation.navigate('PlanOptions', { kind })}
    />
  );
  return (
    <Screen header={<ScreenHeader title={BUNDLED_PLANS[kind].title} actions={optionsButton} />}>
      <QueryView query={planQuery}>
        {(plan) => plan && <PlanDayList plan={plan} currentDate={currentDate} />}
      </QueryView>
    </Screen>
  );
}

export function PlanDetailScreen({ navigation, route }: ScreenProps<'PlanDetail'>): ReactElement | null {
  const { planId } = route.params;

  // The reminder of every kind of plan links to this route.
  useEffect(() => {
    if (!isBundledPlanId(planId)) navigation.replace('GroupDetail', { groupId: planId });
  }, [navigation, planId]);

  return isBundledPlanId(planId) ? <BundledPlanDetail key={planId} kind={planId} /> : null;
}

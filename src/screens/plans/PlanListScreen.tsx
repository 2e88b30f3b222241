import type { ReactElement } from 'react';

import { GroupPlansSection } from '../../components/groups/GroupPlansSection';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionLabel } from '../../components/SectionLabel';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { usePlanList } from '../../hooks/usePlans';
import type { BundledPlanKind } from '../../models/Plan';
import { BundledPlanCard } from './BundledPlanCard';

const PLAN_KINDS: readonly BundledPlanKind[] = ['starter', 'yearly'];

export function PlanListScreen(): ReactElement {
  const currentDate = useCurrentDate();
  return (
    <Screen header={<ScreenHeader title="Reading plans" />}>
      <QueryView query={usePlanList()}>
        {(plans) => (
          <ScrollContent>
            <SectionLabel>On your own</SectionLabel>
            {PLAN_KINDS.map((kind) => (
              <BundledPlanCard
                key={kind}
                kind={kind}
                plan={plans.find(({ id }) => id === kind)}
                currentDate={currentDate}
              />
            ))}
            <GroupPlansSection />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

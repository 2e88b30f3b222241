import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { PlanProgress } from '../../components/plans/PlanProgress';
import { PLAN_ICONS } from '../../components/plans/planIcons';
import { Row, Stack } from '../../components/Stack';
import { BUNDLED_PLANS } from '../../domain/plans/bundledPlans';
import { formatPlanLength, formatPlanStatus } from '../../domain/plans/formatPlanStatus';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { CalendarDate } from '../../models/dates';
import type { BundledPlanKind, PlanSummary } from '../../models/Plan';

interface BundledPlanCardProps {
  kind: BundledPlanKind;
  /** Undefined until the plan is started. */
  plan: PlanSummary | undefined;
  currentDate: CalendarDate;
}

export function BundledPlanCard({ kind, plan, currentDate }: BundledPlanCardProps): ReactElement {
  const navigation = useAppNavigation();
  const { title, description } = BUNDLED_PLANS[kind];
  const caption = plan ? formatPlanStatus(plan, currentDate) : formatPlanLength(kind);
  return (
    <Card
      accessibilityLabel={`${title}, ${caption}`}
      onPress={() => navigation.navigate('PlanDetail', { planId: kind })}
    >
      <Stack>
        <Row gap="md">
          <IconTile icon={PLAN_ICONS[kind]} />
          <Stack gap="none" isFlexible>
            <AppText variant="heading">{title}</AppText>
            <AppText variant="caption" color="textSecondary">
              {caption}
            </AppText>
          </Stack>
          <Icon name="chevron-right" />
        </Row>
        {plan ? (
          <PlanProgress dayCount={plan.dayCount} readDayCount={plan.readDayCount} />
        ) : (
          <AppText variant="excerpt">{description}</AppText>
        )}
      </Stack>
    </Card>
  );
}

import type { ReactElement, ReactNode } from 'react';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { CardLabel } from '../CardLabel';
import { Stack } from '../Stack';
import { PlanProgress, type PlanProgressProps } from './PlanProgress';

interface PlanProgressCardProps extends PlanProgressProps {
  /** Such as `Day 4 · Today`. */
  label: string;
  /** Such as the day's passages. */
  title: string;
  description?: string;
  /** Buttons or other content under the progress bar. */
  children?: ReactNode;
}

/** The card at the top of a plan's page. */
export function PlanProgressCard({
  label,
  title,
  description,
  children,
  ...progressProps
}: PlanProgressCardProps): ReactElement {
  return (
    <Card>
      <Stack>
        <Stack gap="xs">
          <CardLabel>{label}</CardLabel>
          <AppText role="heading" variant="serifHeading">
            {title}
          </AppText>
          {description ? <AppText color="textSecondary">{description}</AppText> : null}
        </Stack>
        <PlanProgress {...progressProps} />
        {children}
      </Stack>
    </Card>
  );
}

import type { ReactElement } from 'react';

import { formatCount } from '../../domain/text/formatText';
import type { PlanSummary } from '../../models/Plan';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';
import { Row, Stack } from '../Stack';

export type PlanProgressProps = Pick<PlanSummary, 'dayCount' | 'readDayCount'>;

export function PlanProgress({ dayCount, readDayCount }: PlanProgressProps): ReactElement {
  const percent = Math.floor((readDayCount * 100) / dayCount);
  return (
    <Stack gap="sm">
      <ProgressBar label="Days read" fraction={readDayCount / dayCount} />
      <Row>
        <Stack isFlexible>
          <AppText variant="caption" color="textSecondary">
            {`${readDayCount} of ${formatCount(dayCount, 'day')} read`}
          </AppText>
        </Stack>
        {percent > 0 && (
          <AppText variant="captionStrong" color="primary">
            {`${percent}%`}
          </AppText>
        )}
      </Row>
    </Stack>
  );
}

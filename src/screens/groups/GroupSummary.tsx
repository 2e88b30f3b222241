import type { ReactElement } from 'react';

import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { CardLabel } from '../../components/CardLabel';
import { PlanProgressCard } from '../../components/plans/PlanProgressCard';
import { SectionLabel } from '../../components/SectionLabel';
import { Stack } from '../../components/Stack';
import { countReadDays, findGroupCurrentDay, getCurrentMembers } from '../../domain/groups/groupRules';
import { formatPlanDay } from '../../domain/plans/formatPlanDay';
import { formatReferences } from '../../domain/references/formatReferences';
import { formatCount } from '../../domain/text/formatText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { CalendarDate } from '../../models/dates';
import type { Group } from '../../models/Group';
import { GroupStatusNotice } from './GroupStatusNotice';
import { Invitation } from './Invitation';

/** What precedes a group's day list. */
export function GroupSummary({
  group,
  currentDate,
}: {
  group: Group;
  currentDate: CalendarDate;
}): ReactElement {
  const navigation = useAppNavigation();
  const currentDay = findGroupCurrentDay(group, currentDate);
  const memberCount = getCurrentMembers(group).length;
  const groupId = group.id;

  return (
    <Stack>
      <GroupStatusNotice group={group} />
      {group.status === 'member' && group.code !== null && memberCount === 1 && (
        <Card>
          <CardLabel icon="user-plus">Invite your group</CardLabel>
          <Invitation title={group.title} code={group.code} />
        </Card>
      )}
      {currentDay && (
        <>
          <PlanProgressCard
            label={formatPlanDay(currentDay, currentDate)}
            title={formatReferences(currentDay.refs)}
            dayCount={group.days.length}
            readDayCount={countReadDays(group)}
          >
            <ButtonRow
              buttons={[
                {
                  label: formatCount(memberCount, 'member'),
                  icon: 'users',
                  variant: 'tonal',
                  size: 'small',
                  onPress: () => navigation.navigate('GroupMembers', { groupId }),
                },
                {
                  label: 'Read and talk',
                  size: 'small',
                  onPress: () => navigation.navigate('GroupDay', { groupId, dayIndex: currentDay.index }),
                },
              ]}
            />
          </PlanProgressCard>
          <SectionLabel>All days</SectionLabel>
        </>
      )}
    </Stack>
  );
}

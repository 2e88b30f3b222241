import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { DayList } from '../../components/plans/DayList';
import { Screen } from '../../components/Screen';
import { HeaderButton, ScreenHeader } from '../../components/ScreenHeader';
import { getGroupTitle } from '../../domain/groups/groupMessages';
import { canParticipate, findGroupCurrentDay } from '../../domain/groups/groupRules';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useGroupOverview } from '../../hooks/useGroups';
import type { Group, GroupDayActivity } from '../../models/Group';
import type { ScreenProps } from '../../models/routes/RootStackParams';
import { GroupDayRow } from './GroupDayRow';
import { GroupQueryScreen } from './GroupQueryScreen';
import { GroupSummary } from './GroupSummary';
import { InviteButton } from './Invitation';
import { useMarkGroupDayRead } from './useMarkGroupDayRead';

function GroupDetail({ group, activity }: { group: Group; activity: GroupDayActivity[] }): ReactElement {
  const navigation = useAppNavigation();
  const currentDate = useCurrentDate();
  const markDayRead = useMarkGroupDayRead(group.id);

  const headerActions = (
    <>
      <InviteButton group={group} isCompact />
      <HeaderButton
        icon="sliders"
        label="Group options"
        onPress={() => navigation.navigate('GroupOptions', { groupId: group.id })}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader title={getGroupTitle(group)} actions={headerActions} />}>
      <DayList
        days={group.days}
        currentDay={findGroupCurrentDay(group, currentDate)}
        currentDate={currentDate}
        ListHeaderComponent={<GroupSummary group={group} currentDate={currentDate} />}
        ListEmptyComponent={
          <EmptyState
            icon="users"
            title="No plan to show yet"
            message="The group’s days appear here once you’ve joined."
          />
        }
        renderItem={({ item: day }) => {
          const dayActivity = activity[day.index];
          if (!dayActivity) return null;
          return (
            <GroupDayRow
              group={group}
              day={day}
              dayActivity={dayActivity}
              currentDate={currentDate}
              onReadChange={canParticipate(group) ? (isRead) => markDayRead(day.index, isRead) : undefined}
            />
          );
        }}
      />
    </Screen>
  );
}

export function GroupDetailScreen({ route }: ScreenProps<'GroupDetail'>): ReactElement {
  return (
    <GroupQueryScreen query={useGroupOverview(route.params.groupId)}>
      {(overview) => <GroupDetail {...overview} />}
    </GroupQueryScreen>
  );
}

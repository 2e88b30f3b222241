import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { ActivityTags, listActivityLabels } from '../../components/groups/ActivityTags';
import { PlanDayRow } from '../../components/plans/PlanDayRow';
import { Row } from '../../components/Stack';
import { SPACING } from '../../constants/dimensions';
import { formatReaderCount } from '../../domain/groups/groupMessages';
import { getCurrentMembers } from '../../domain/groups/groupRules';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { CalendarDate } from '../../models/dates';
import type { Group, GroupDayActivity, GroupPlanDay } from '../../models/Group';
import { AvatarStack } from './MemberAvatar';

interface GroupDayRowProps {
  group: Group;
  day: GroupPlanDay;
  dayActivity: GroupDayActivity;
  currentDate: CalendarDate;
  /** Absent in a group that is read-only. */
  onReadChange?(isRead: boolean): void;
}

export function GroupDayRow({
  group,
  day,
  dayActivity,
  currentDate,
  onReadChange,
}: GroupDayRowProps): ReactElement {
  const navigation = useAppNavigation();
  const ownReaderIds = day.readAt ? [group.ownMemberId] : [];
  const readerCount = dayActivity.readerCount + ownReaderIds.length;
  const readerLabels =
    readerCount > 0 ? [formatReaderCount(readerCount, getCurrentMembers(group).length)] : [];
  const activity = { ...dayActivity, isPending: day.isReadPending };
  const labels = [...readerLabels, ...listActivityLabels(activity)];

  return (
    <PlanDayRow
      day={day}
      currentDate={currentDate}
      isRead={day.readAt !== null}
      onReadChange={onReadChange}
      onPress={() => navigation.navigate('GroupDay', { groupId: group.id, dayIndex: day.index })}
      childrenLabel={labels.join(', ')}
    >
      {labels.length > 0 && (
        <Row isWrapping style={styles.activity}>
          <AvatarStack group={group} memberIds={[...dayActivity.readerIds, ...ownReaderIds]} />
          {readerCount > 0 && (
            <AppText variant="caption" color="textSecondary">
              {`${readerCount} read`}
            </AppText>
          )}
          <ActivityTags activity={activity} />
        </Row>
      )}
    </PlanDayRow>
  );
}

const styles = StyleSheet.create({ activity: { marginTop: SPACING.sm } });

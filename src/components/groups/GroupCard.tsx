import type { ReactElement } from 'react';

import { formatGroupStatus, getGroupTitle } from '../../domain/groups/groupMessages';
import { canParticipate, countReadDays } from '../../domain/groups/groupRules';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Group } from '../../models/Group';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { PLAN_ICONS } from '../plans/planIcons';
import { PlanProgress } from '../plans/PlanProgress';
import { Row, Stack } from '../Stack';
import { ActivityTags, listActivityLabels } from './ActivityTags';

export function GroupCard({ group }: { group: Group }): ReactElement {
  const navigation = useAppNavigation();
  const title = getGroupTitle(group);
  const caption = formatGroupStatus(group);
  const activity = { ...group, isPending: group.pendingCount > 0 };
  const activityLabels = listActivityLabels(activity);
  const isFailed = group.status === 'failed';

  return (
    <Card
      accessibilityLabel={[title, caption, ...activityLabels].join(', ')}
      onPress={() => navigation.navigate('GroupDetail', { groupId: group.id })}
    >
      <Stack>
        <Row gap="md">
          <IconTile
            icon={isFailed ? 'alert-circle' : PLAN_ICONS.group}
            tone={canParticipate(group) ? 'primary' : 'neutral'}
          />
          <Stack gap="none" isFlexible>
            <AppText variant="heading" numberOfLines={2}>
              {title}
            </AppText>
            <AppText variant="caption" color={isFailed ? 'error' : 'textSecondary'}>
              {caption}
            </AppText>
          </Stack>
          <Icon name="chevron-right" />
        </Row>
        {canParticipate(group) && group.days.length > 0 && (
          <PlanProgress dayCount={group.days.length} readDayCount={countReadDays(group)} />
        )}
        {activityLabels.length > 0 && (
          <Row isWrapping>
            <ActivityTags activity={activity} />
          </Row>
        )}
      </Stack>
    </Card>
  );
}

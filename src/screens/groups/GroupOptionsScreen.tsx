import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { DisplayNameRow } from '../../components/groups/DisplayNameRow';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PlanOptionsCard } from '../../components/plans/PlanOptionsCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { PRIVACY_MESSAGE } from '../../domain/groups/groupMessages';
import { canModerate, canParticipate, getCurrentMembers } from '../../domain/groups/groupRules';
import { formatCount } from '../../domain/text/formatText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useGroupOverview } from '../../hooks/useGroups';
import type { Group } from '../../models/Group';
import type { ScreenProps } from '../../models/routes/RootStackParams';
import { ExitGroupSheet } from './ExitGroupSheet';
import { GroupQueryScreen } from './GroupQueryScreen';
import { GroupStatusNotice } from './GroupStatusNotice';
import { InviteButton } from './Invitation';

function GroupOptions({ group }: { group: Group }): ReactElement {
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id: groupId, members, ownMemberId } = group;

  return (
    <Screen
      header={<ScreenHeader title="Group options" actions={<InviteButton group={group} isCompact />} />}
    >
      <ScrollContent>
        <GroupStatusNotice group={group} />
        {members.length > 0 && (
          <ListGroup>
            <ListRow
              icon="users"
              title="Members"
              subtitle={formatCount(getCurrentMembers(group).length, 'person', 'people')}
              onPress={() => navigation.navigate('GroupMembers', { groupId })}
            />
            {canModerate(group) && (
              <ListRow
                icon="edit-3"
                title="Edit name and dates"
                subtitle={group.title}
                onPress={() => navigation.navigate('EditGroup', { groupId })}
              />
            )}
            {canParticipate(group) && (
              <DisplayNameRow currentName={members.find(({ id }) => id === ownMemberId)?.displayName} />
            )}
          </ListGroup>
        )}
        <PlanOptionsCard planId={groupId} />
        {canParticipate(group) && (
          <ListGroup>
            <ListRow
              icon="log-out"
              tone="error"
              title="Leave this group"
              hasChevron={false}
              onPress={() => setIsConfirming(true)}
            />
          </ListGroup>
        )}
        <AppText variant="caption" color="textSecondary">
          {PRIVACY_MESSAGE}
        </AppText>
      </ScrollContent>
      {isConfirming && <ExitGroupSheet group={group} onClose={() => setIsConfirming(false)} />}
    </Screen>
  );
}

export function GroupOptionsScreen({ route }: ScreenProps<'GroupOptions'>): ReactElement {
  return (
    <GroupQueryScreen query={useGroupOverview(route.params.groupId)}>
      {({ group }) => <GroupOptions group={group} />}
    </GroupQueryScreen>
  );
}

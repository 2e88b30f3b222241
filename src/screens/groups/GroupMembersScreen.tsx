import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ActionSheet } from '../../components/modals/ActionSheet';
import { ConfirmSheet } from '../../components/modals/ConfirmSheet';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenList } from '../../components/ScreenList';
import { SectionLabel } from '../../components/SectionLabel';
import { Row, Stack } from '../../components/Stack';
import { canModerate, getCurrentMembers } from '../../domain/groups/groupRules';
import { formatCount, joinCaption } from '../../domain/text/formatText';
import { useRemoveGroupMember } from '../../hooks/useGroupActions';
import { useGroupOverview } from '../../hooks/useGroups';
import type { Group, GroupMember } from '../../models/Group';
import type { ScreenProps } from '../../models/routes/RootStackParams';
import { GroupQueryScreen } from './GroupQueryScreen';
import { GroupStatusNotice } from './GroupStatusNotice';
import { InviteButton } from './Invitation';
import { MemberAvatar } from './MemberAvatar';
import { useToggleMemberHidden } from './useToggleMemberHidden';

function MemberCard({
  group,
  member,
  onPress,
}: {
  group: Group;
  member: GroupMember;
  onPress(): void;
}): ReactElement {
  const isSelf = member.id === group.ownMemberId;
  const caption = joinCaption(
    isSelf && 'You',
    member.id === group.creatorId && 'Creator',
    member.hasLeft && 'No longer a member',
    member.isHidden && 'Posts hidden',
    member.isPending && (isSelf ? 'Pending' : 'Removal pending'),
  );
  return (
    <Card
      accessibilityLabel={joinCaption(member.displayName, caption)}
      onPress={isSelf ? undefined : onPress}
    >
      <Row gap="md">
        <MemberAvatar group={group} memberId={member.id} size="large" />
        <Stack gap="none" isFlexible>
          <AppText variant="bodyStrong">{member.displayName}</AppText>
          {caption !== '' && (
            <AppText variant="caption" color="textSecondary">
              {caption}
            </AppText>
          )}
        </Stack>
        {!isSelf && <Icon name="more-horizontal" />}
      </Row>
    </Card>
  );
}

function GroupMembers({ group }: { group: Group }): ReactElement {
  const removeMember = useRemoveGroupMember(group.id);
  const toggleMemberHidden = useToggleMemberHidden(group.id);
  const [openMember, setOpenMember] = useState<GroupMember | null>(null);
  const [memberToRemove, setMemberToRemove] = useState<GroupMember | null>(null);

  return (
    <Screen header={<ScreenHeader title="Members" actions={<InviteButton group={group} />} />}>
      <ScreenList
        // A hidden former member is listed, so that their posts can be shown again.
        data={group.members.filter((member) => !member.hasLeft || member.isHidden)}
        keyExtractor={(member) => member.id}
        ListHeaderComponent={
          <Stack>
            <GroupStatusNotice group={group} />
            <SectionLabel>{formatCount(getCurrentMembers(group).length, 'member')}</SectionLabel>
          </Stack>
        }
        renderItem={({ item }) => (
          <MemberCard group={group} member={item} onPress={() => setOpenMember(item)} />
        )}
      />
      {openMember && (
        <ActionSheet
          title={openMember.displayName}
          actions={[
            {
              icon: openMember.isHidden ? 'eye' : 'eye-off',
              title: openMember.isHidden ? 'Show their posts' : 'Hide their posts',
              subtitle: 'Only on your phone',
              onPress: () => toggleMemberHidden(openMember),
            },
            canModerate(group) &&
              !openMember.hasLeft &&
              !openMember.isPending && {
                icon: 'user-x',
                tone: 'error',
                title: 'Remove from the group',
                onPress: () => setMemberToRemove(openMember),
              },
          ]}
          onClose={() => setOpenMember(null)}
        />
      )}
      {memberToRemove && (
        <ConfirmSheet
          title={`Remove ${memberToRemove.displayName}?`}
          message="They won’t see anything new, and can’t rejoin from their phone. Their earlier posts stay."
          confirmLabel="Remove member"
          isDestructive
          onConfirm={() => removeMember.mutate(memberToRemove.id)}
          onClose={() => setMemberToRemove(null)}
        />
      )}
    </Screen>
  );
}

export function GroupMembersScreen({ route }: ScreenProps<'GroupMembers'>): ReactElement {
  return (
    <GroupQueryScreen query={useGroupOverview(route.params.groupId)}>
      {({ group }) => <GroupMembers group={group} />}
    </GroupQueryScreen>
  );
}

import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ConfirmSheet } from '../../components/modals/ConfirmSheet';
import { canParticipate, getCurrentMembers } from '../../domain/groups/groupRules';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDiscardGroup, useLeaveGroup } from '../../hooks/useGroupActions';
import type { Group } from '../../models/Group';

function getLeaveMessage(group: Group): string {
  if (group.days.length === 0) return 'You can join later with the same code.';
  const [successor] = getCurrentMembers(group).filter(({ id }) => id !== group.ownMemberId);
  if (!successor) return 'You’re its only member, so the group and its posts will be deleted for good.';
  const succession =
    group.creatorId === group.ownMemberId ? ` ${successor.displayName} will look after it.` : '';
  return `It will be taken off this phone. Your posts stay with the group, and you can rejoin with its code.${succession}`;
}

/** Confirms leaving a current group, or removing any other from this phone. */
export function ExitGroupSheet({ group, onClose }: { group: Group; onClose(): void }): ReactElement {
  const navigation = useAppNavigation();
  const leaveGroup = useLeaveGroup(group.id);
  const discardGroup = useDiscardGroup(group.id);

  function exitGroup(): void {
    (canParticipate(group) ? leaveGroup : discardGroup).mutate();
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ params }) => !params || !('groupId' in params));
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }

  const text = canParticipate(group)
    ? { title: 'Leave this group?', message: getLeaveMessage(group), confirmLabel: 'Leave group' }
    : {
        title: 'Remove from this phone?',
        message: 'Its plan and posts will be deleted from this phone, along with anything that wasn’t sent.',
        confirmLabel: 'Remove group',
      };
  return <ConfirmSheet {...text} isDestructive onConfirm={exitGroup} onClose={onClose} />;
}

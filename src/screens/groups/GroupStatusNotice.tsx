import { useState, type ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { FAILURE_MESSAGES, formatGroupStatus, UNAVAILABLE_TEXT } from '../../domain/groups/groupMessages';
import { formatCount } from '../../domain/text/formatText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDiscardGroupAction, useRetryGroupActions } from '../../hooks/useGroupActions';
import { useGroupPolling } from '../../hooks/useGroupPolling';
import { useAreGroupsAvailable } from '../../hooks/useGroups';
import type { Group } from '../../models/Group';
import { ExitGroupSheet } from './ExitGroupSheet';

const PENDING_MESSAGES = {
  creating: 'The code arrives as soon as Sheaf can connect. You can start reading now.',
  joining: 'You’ll be in as soon as Sheaf can connect.',
  leaving: 'It will be taken off this phone as soon as Sheaf can connect.',
};

function InactiveNotice({ group }: { group: Group }): ReactElement {
  const retryActions = useRetryGroupActions(group.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const removeAction = { label: 'Remove from this phone', onPress: () => setIsConfirming(true) };
  const retryAction = { label: 'Try again', onPress: () => retryActions.mutate(undefined) };
  const isFailed = group.status === 'failed';
  return (
    <>
      <Notice
        tone={isFailed ? 'error' : 'accent'}
        title={formatGroupStatus(group)}
        message={
          isFailed ? 'Everything you wrote is still here.' : 'What reached your phone is still here to read.'
        }
        actions={isFailed ? [retryAction, removeAction] : [removeAction]}
      />
      {isConfirming && <ExitGroupSheet group={group} onClose={() => setIsConfirming(false)} />}
    </>
  );
}

function EditNotice({ group }: { group: Group }): ReactElement | null {
  const { id: groupId, isEditPending, failedEdit } = group;
  const navigation = useAppNavigation();
  const discardAction = useDiscardGroupAction();
  if (isEditPending) return <Notice icon="clock" message="Your changes to the plan are pending." />;
  if (!failedEdit) return null;
  return (
    <Notice
      tone="error"
      title="Your changes to the plan weren’t saved"
      message={FAILURE_MESSAGES[failedEdit.failure]}
      actions={[
        { label: 'Review changes', onPress: () => navigation.navigate('EditGroup', { groupId }) },
        { label: 'Discard', onPress: () => discardAction.mutate({ groupId, actionId: failedEdit.actionId }) },
      ]}
    />
  );
}

/** Polls the group while its screen is in the foreground, and shows any state other than synced. */
export function GroupStatusNotice({ group }: { group: Group }): ReactElement {
  const areGroupsAvailable = useAreGroupsAvailable();
  const isReachable = useGroupPolling(group);
  const { status, pendingCount } = group;

  if (!areGroupsAvailable) return <Notice icon="users" {...UNAVAILABLE_TEXT} />;
  if (status === 'creating' || status === 'joining' || status === 'leaving') {
    return <Notice icon="clock" title={formatGroupStatus(group)} message={PENDING_MESSAGES[status]} />;
  }
  if (status !== 'member') return <InactiveNotice group={group} />;
  if (isReachable) return <EditNotice group={group} />;
  const message =
    pendingCount > 0
      ? `${formatCount(pendingCount, 'change')} will be sent when you’re connected again.`
      : 'You can keep reading and writing. Sheaf will catch up later.';
  return <Notice icon="cloud-off" title="Can’t reach your group" message={message} />;
}

import { useState, type ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '../../components/modals/ActionSheet';
import { ConfirmSheet } from '../../components/modals/ConfirmSheet';
import type { ThreadRow } from '../../domain/groups/buildThreadRows';
import { FAILURE_MESSAGES, getMemberName } from '../../domain/groups/groupMessages';
import { canModerate, canParticipate } from '../../domain/groups/groupRules';
import { useDiscardGroupAction, useRemoveGroupPost } from '../../hooks/useGroupActions';
import { useShareText } from '../../hooks/useShareText';
import type { Group, GroupPost } from '../../models/Group';
import { useToggleMemberHidden } from './useToggleMemberHidden';

interface PostActionSheetsProps {
  group: Group;
  /** The row whose menu is open. */
  row: ThreadRow | null;
  onReply(row: ThreadRow): void;
  onClose(): void;
}

export function PostActionSheets({
  group,
  row,
  onReply,
  onClose,
}: PostActionSheetsProps): ReactElement | null {
  const { copyText } = useShareText();
  const discardAction = useDiscardGroupAction();
  const removePost = useRemoveGroupPost(group.id);
  const toggleMemberHidden = useToggleMemberHidden(group.id);
  const [postToRemove, setPostToRemove] = useState<GroupPost | null>(null);

  function listActions(openRow: ThreadRow): (SheetAction | false)[] {
    const { post } = openRow;
    const { delivery } = post;
    const otherAuthor = group.members.find(({ id }) => id === post.memberId && id !== group.ownMemberId);
    const isFailed = delivery.status === 'failed';
    return [
      canParticipate(group) &&
        !isFailed && { icon: 'corner-up-left', title: 'Reply', onPress: () => onReply(openRow) },
      { icon: 'copy', title: 'Copy text', onPress: () => copyText(post.text, 'Text copied') },
      otherAuthor !== undefined && {
        icon: 'eye-off',
        title: `Hide posts by ${otherAuthor.displayName}`,
        subtitle: 'Only on your phone',
        onPress: () => toggleMemberHidden(otherAuthor),
      },
      (isFailed || (canModerate(group) && delivery.status !== 'removing')) && {
        icon: 'trash-2',
        tone: 'error',
        title: isFailed ? 'Delete' : 'Remove for everyone',
        onPress: () => setPostToRemove(post),
      },
    ];
  }

  if (row) {
    const { memberId, delivery } = row.post;
    return (
      <ActionSheet
        title={memberId === group.ownMemberId ? 'Your post' : `Post by ${getMemberName(group, memberId)}`}
        subtitle={delivery.status === 'failed' ? FAILURE_MESSAGES[delivery.failure] : undefined}
        actions={listActions(row)}
        onClose={onClose}
      />
    );
  }
  if (!postToRemove) return null;

  const { id, delivery } = postToRemove;
  const confirmation =
    delivery.status === 'failed'
      ? {
          title: 'Delete this post?',
          message: 'It was never sent, so its text will be gone.',
          confirmLabel: 'Delete post',
          onConfirm: () => discardAction.mutate({ groupId: group.id, actionId: delivery.actionId }),
        }
      : {
          title: 'Remove this post?',
          message: 'Its text is erased for everyone, and can’t be brought back. Replies to it stay.',
          confirmLabel: 'Remove post',
          onConfirm: () => removePost.mutate(id),
        };
  return <ConfirmSheet {...confirmation} isDestructive onClose={() => setPostToRemove(null)} />;
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Row, Stack } from '../../components/Stack';
import { RADIUS, SPACING } from '../../constants/dimensions';
import type { ThreadRow } from '../../domain/groups/buildThreadRows';
import { getMemberName } from '../../domain/groups/groupMessages';
import { canParticipate } from '../../domain/groups/groupRules';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { CalendarDate } from '../../models/dates';
import type { Group } from '../../models/Group';
import { AVATAR_SIZES, MemberAvatar } from './MemberAvatar';
import { PostContent } from './PostContent';

interface PostRowProps {
  group: Group;
  row: ThreadRow;
  isNew: boolean;
  currentDate: CalendarDate;
  onReply(): void;
  onRetry(actionId: string): void;
  onOpenActions(): void;
}

export function PostRow({ group, row, onReply, onRetry, ...contentProps }: PostRowProps): ReactElement {
  const styles = useStyles();
  const { post, rootId, isHidden } = row;
  const { delivery } = post;
  const isReply = rootId !== post.id;
  const isComment = post.kind === 'comment';
  const authorName = getMemberName(group, post.memberId);

  if (isHidden || post.isRemoved) {
    return (
      <View style={[styles.placeholder, styles.spaced, isReply && styles.reply]}>
        <AppText variant="caption" color="textSecondary">
          {isHidden ? 'A post by someone you’ve hidden' : 'This post was removed'}
        </AppText>
      </View>
    );
  }

  const action =
    delivery.status === 'failed'
      ? { label: 'Send again', onPress: () => onRetry(delivery.actionId) }
      : isComment &&
        !isReply && { label: 'Reply', accessibilityLabel: `Reply to ${authorName}`, onPress: onReply };
  const visibleAction = canParticipate(group) && action;

  return (
    <Row style={[styles.row, !visibleAction && styles.spaced, isReply && styles.reply]}>
      {isComment && <MemberAvatar group={group} memberId={post.memberId} />}
      <Stack gap="none" isFlexible>
        <PostContent {...contentProps} post={post} authorName={authorName} />
        {visibleAction && <Button {...visibleAction} variant="link" size="small" style={styles.action} />}
      </Stack>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { alignItems: 'flex-start' },
  spaced: { marginBottom: SPACING.md },
  reply: { marginLeft: AVATAR_SIZES.regular + SPACING.sm },
  action: { alignSelf: 'flex-start', paddingHorizontal: SPACING.md, marginTop: -SPACING.xs },
  placeholder: { padding: SPACING.md, borderRadius: RADIUS.button, backgroundColor: colors.surfaceVariant },
}));

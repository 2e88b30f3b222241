import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { LinkedText } from '../../components/LinkedText';
import { Row, Stack } from '../../components/Stack';
import { RADIUS, SIZES, SPACING } from '../../constants/dimensions';
import type { ThreadRow } from '../../domain/groups/buildThreadRows';
import { FAILURE_MESSAGES, formatPostTime, getMemberName } from '../../domain/groups/groupMessages';
import { canParticipate } from '../../domain/groups/groupRules';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useOpenReader } from '../../hooks/useOpenReader';
import type { CalendarDate } from '../../models/dates';
import type { Group, GroupPost } from '../../models/Group';
import { AVATAR_SIZES, MemberAvatar } from './MemberAvatar';

interface PostRowProps {
  group: Group;
  row: ThreadRow;
  currentDate: CalendarDate;
  onReply(): void;
  onOpenActions(): void;
}

const DELIVERY_LABELS = { pending: 'Pending', removing: 'Removing', failed: 'Not sent' };

function DeliveryLabel({ post: { delivery } }: { post: GroupPost }): ReactElement | null {
  if (delivery.status === 'confirmed') return null;
  const color = delivery.status === 'failed' ? 'error' : 'textSecondary';
  return (
    <Row gap="xs">
      <Icon name={delivery.status === 'failed' ? 'alert-circle' : 'clock'} size="small" color={color} />
      <AppText variant="caption" color={color}>
        {DELIVERY_LABELS[delivery.status]}
      </AppText>
    </Row>
  );
}

export function PostRow({ group, row, currentDate, onReply, onOpenActions }: PostRowProps): ReactElement {
  const styles = useStyles();
  const openReader = useOpenReader();
  const { post, rootId, isHidden } = row;
  const { delivery } = post;
  const isReply = rootId !== post.id;
  const name = getMemberName(group, post.memberId);
  const actionsButton = (
    <IconButton icon="more-horizontal" label={`Options for post by ${name}`} onPress={onOpenActions} />
  );

  if (isHidden || post.isRemoved) {
    return (
      <View style={[styles.row, styles.placeholder, isReply && styles.reply]}>
        <AppText variant="caption" color="textSecondary">
          {isHidden ? 'A post by someone you’ve hidden' : 'This post was removed'}
        </AppText>
      </View>
    );
  }

  if (post.kind === 'encouragement') {
    return (
      <Row style={[styles.row, styles.encouragement, isReply && styles.reply]}>
        <Icon name="sun" color="accent" />
        <Stack gap="none" isFlexible style={styles.encouragementText}>
          <LinkedText
            text={`${name}: ${post.text}`}
            variant="bodyMedium"
            color="accent"
            onOpenReference={openReader}
          />
          <DeliveryLabel post={post} />
        </Stack>
        {actionsButton}
      </Row>
    );
  }

  const canReply = !isReply && canParticipate(group) && delivery.status !== 'failed';
  return (
    <Row style={[styles.comment, !canReply && styles.row, isReply && styles.reply]}>
      <MemberAvatar group={group} memberId={post.memberId} />
      <Stack gap="none" isFlexible>
        <View style={styles.bubble}>
          <Row gap="xs" isWrapping style={styles.author}>
            <AppText variant="bodyStrong">{name}</AppText>
            <AppText variant="caption" color="textSecondary">
              {delivery.status === 'confirmed' ? `· ${formatPostTime(post.createdAt, currentDate)}` : '·'}
            </AppText>
            <DeliveryLabel post={post} />
          </Row>
          <LinkedText text={post.text} variant="body" onOpenReference={openReader} />
          {delivery.status === 'failed' && (
            <AppText variant="caption" color="error">
              {FAILURE_MESSAGES[delivery.failure]}
            </AppText>
          )}
          <View style={styles.actionsButton}>{actionsButton}</View>
        </View>
        {canReply && (
          <Button
            label="Reply"
            accessibilityLabel={`Reply to ${name}`}
            variant="link"
            size="small"
            onPress={onReply}
            style={styles.replyButton}
          />
        )}
      </Stack>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { marginBottom: SPACING.md },
  reply: { marginLeft: AVATAR_SIZES.regular + SPACING.sm },
  comment: { alignItems: 'flex-start' },
  bubble: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderTopLeftRadius: SPACING.xs,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  author: { paddingRight: SPACING.xxl },
  actionsButton: { position: 'absolute', top: 0, right: 0 },
  replyButton: { alignSelf: 'flex-start', paddingHorizontal: SPACING.md, marginTop: -SPACING.xs },
  encouragement: {
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.accentContainer,
  },
  encouragementText: { paddingVertical: SPACING.sm },
  placeholder: { padding: SPACING.md, borderRadius: RADIUS.button, backgroundColor: colors.surfaceVariant },
}));

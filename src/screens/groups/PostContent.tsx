import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { LinkedText } from '../../components/LinkedText';
import { Row, Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { RADIUS, SIZES, SPACING } from '../../constants/dimensions';
import { formatPostTime } from '../../domain/groups/groupMessages';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useOpenReader } from '../../hooks/useOpenReader';
import type { CalendarDate } from '../../models/dates';
import type { GroupPost } from '../../models/Group';

interface PostContentProps {
  post: GroupPost;
  authorName: string;
  isNew: boolean;
  currentDate: CalendarDate;
  onOpenActions(): void;
}

const DELIVERY_LABELS = { pending: 'Pending', removing: 'Removing', failed: 'Not sent' };

function PostStatus({ post: { delivery }, isNew }: PostContentProps): ReactElement | null {
  if (delivery.status === 'confirmed') return isNew ? <Tag label="New" tone="primary" /> : null;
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

function ActionsButton({ authorName, onOpenActions }: PostContentProps): ReactElement {
  return (
    <IconButton icon="more-horizontal" label={`Options for post by ${authorName}`} onPress={onOpenActions} />
  );
}

function Encouragement(props: PostContentProps): ReactElement {
  const styles = useStyles();
  const openReader = useOpenReader();
  return (
    <Row style={styles.encouragement}>
      <Icon name="sun" color="accent" />
      <Stack gap="none" isFlexible style={styles.encouragementText}>
        <AppText variant="bodyMedium" color="accent">
          {`${props.authorName}: `}
          <LinkedText
            text={props.post.text}
            variant="bodyMedium"
            color="accent"
            onOpenReference={openReader}
          />
        </AppText>
        <PostStatus {...props} />
      </Stack>
      <ActionsButton {...props} />
    </Row>
  );
}

function Comment(props: PostContentProps): ReactElement {
  const { post, authorName, currentDate } = props;
  const styles = useStyles();
  const openReader = useOpenReader();
  return (
    <View style={styles.comment}>
      <Row gap="xs" isWrapping style={styles.author}>
        <AppText variant="bodyStrong">{authorName}</AppText>
        <AppText variant="caption" color="textSecondary">
          {post.delivery.status === 'confirmed' ? `· ${formatPostTime(post.createdAt, currentDate)}` : '·'}
        </AppText>
        <PostStatus {...props} />
      </Row>
      <LinkedText text={post.text} variant="body" onOpenReference={openReader} />
      <View style={styles.cornerButton}>
        <ActionsButton {...props} />
      </View>
    </View>
  );
}

export function PostContent(props: PostContentProps): ReactElement {
  return props.post.kind === 'encouragement' ? <Encouragement {...props} /> : <Comment {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  comment: {
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderTopLeftRadius: SPACING.xs,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  author: { paddingRight: SPACING.xxl },
  cornerButton: { position: 'absolute', top: 0, right: 0 },
  encouragement: {
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.accentContainer,
  },
  encouragementText: { alignItems: 'flex-start', paddingVertical: SPACING.sm },
}));

import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ScreenList } from '../../components/ScreenList';
import { Stack } from '../../components/Stack';
import { SPACING } from '../../constants/dimensions';
import { buildThreadRows, type ThreadRow } from '../../domain/groups/buildThreadRows';
import { canParticipate } from '../../domain/groups/groupRules';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useRetryGroupActions } from '../../hooks/useGroupActions';
import { useMarkPostsSeen } from '../../hooks/useGroups';
import type { Group, GroupPlanDay, GroupThread } from '../../models/Group';
import { DayReadingCard } from './DayReadingCard';
import { GroupStatusNotice } from './GroupStatusNotice';
import { PostActionSheets } from './PostActionSheets';
import { PostRow } from './PostRow';

// Keeps a reply in the part of the list that the keyboard leaves visible.
const REPLY_VIEW_POSITION = 0.2;

interface DayThreadProps {
  group: Group;
  day: GroupPlanDay;
  thread: GroupThread;
  /** The list scrolls to this post once it is in `thread`. */
  sentPostId: string | null;
  onReply(row: ThreadRow): void;
  onShowEarlierPosts(): void;
}

function EmptyThread({ group }: { group: Group }): ReactElement {
  return (
    <Stack gap="xs" style={styles.empty}>
      <IconTile icon="message-circle" />
      <AppText role="heading" variant="heading" isCentered>
        No posts yet
      </AppText>
      <AppText color="textSecondary" isCentered>
        {canParticipate(group)
          ? 'What stood out to you? A sentence is plenty.'
          : 'Nothing was shared on this day.'}
      </AppText>
    </Stack>
  );
}

export function DayThread({
  group,
  day,
  thread,
  sentPostId,
  onReply,
  onShowEarlierPosts,
}: DayThreadProps): ReactElement {
  const currentDate = useCurrentDate();
  const retryActions = useRetryGroupActions(group.id);
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const [openPostId, setOpenPostId] = useState<string | null>(null);
  // Fixed for the visit, since showing the thread marks its posts as seen.
  const [lastSeenAt] = useState(thread.lastSeenAt);
  const hiddenMemberIds = new Set(
    group.members.filter((member) => member.isHidden).map((member) => member.id),
  );
  const rows = buildThreadRows(thread.posts, hiddenMemberIds);
  const sentRowIndex = rows.findIndex(({ post }) => post.id === sentPostId);
  const listedSentPostId = sentRowIndex >= 0 ? sentPostId : null;
  useMarkPostsSeen({ groupId: group.id, dayIndex: day.index }, thread);

  const scrollToSentPost = useEffectEvent(() => {
    if (sentRowIndex === rows.length - 1) listRef.current?.scrollToEnd();
    else void listRef.current?.scrollToIndex({ index: sentRowIndex, viewPosition: REPLY_VIEW_POSITION });
  });
  useEffect(() => {
    if (listedSentPostId) scrollToSentPost();
  }, [listedSentPostId]);

  return (
    <>
      <ScreenList
        ref={listRef}
        data={rows}
        keyExtractor={({ post }) => post.id}
        getItemType={({ post }) => post.kind}
        ItemSeparatorComponent={null}
        // An incoming post scrolls the list only while its end is in view.
        maintainVisibleContentPosition={{ disabled: true, autoscrollToBottomThreshold: 0 }}
        ListHeaderComponent={
          <Stack>
            <GroupStatusNotice group={group} />
            <DayReadingCard
              group={group}
              day={day}
              otherReaderIds={thread.readerIds}
              currentDate={currentDate}
            />
            {thread.hasEarlierPosts && (
              <Button label="Show earlier posts" variant="link" size="small" onPress={onShowEarlierPosts} />
            )}
          </Stack>
        }
        ListEmptyComponent={<EmptyThread group={group} />}
        renderItem={({ item: row }) => (
          <PostRow
            group={group}
            row={row}
            isNew={
              lastSeenAt !== null &&
              row.post.createdAt > lastSeenAt &&
              row.post.memberId !== group.ownMemberId
            }
            onRetry={(actionId) => retryActions.mutate(actionId)}
            currentDate={currentDate}
            onReply={() => onReply(row)}
            onOpenActions={() => setOpenPostId(row.post.id)}
          />
        )}
      />
      <PostActionSheets
        group={group}
        row={rows.find(({ post }) => post.id === openPostId) ?? null}
        onReply={onReply}
        onClose={() => setOpenPostId(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({ empty: { alignItems: 'center', paddingVertical: SPACING.xxl } });

import { useState, type ReactElement } from 'react';

import { QueryView } from '../../components/QueryView';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import type { ThreadRow } from '../../domain/groups/buildThreadRows';
import { getGroupTitle, getMemberName } from '../../domain/groups/groupMessages';
import { canParticipate } from '../../domain/groups/groupRules';
import {
  useAreGroupsAvailable,
  useGroupDraft,
  useGroupThread,
  useHasGroupDraft,
} from '../../hooks/useGroups';
import type { Group, GroupDayKey } from '../../models/Group';
import type { ScreenProps } from '../../models/routes/RootStackParams';
import { DayThread } from './DayThread';
import { GroupQueryScreen } from './GroupQueryScreen';
import { GroupStatusNotice } from './GroupStatusNotice';
import { InviteButton } from './Invitation';
import { PostComposer, type ComposerMode } from './PostComposer';

const POST_PAGE_SIZE = 100;

function toReplyMode(group: Group, { post, rootId }: ThreadRow): ComposerMode {
  const name = post.memberId === group.ownMemberId ? 'your post' : getMemberName(group, post.memberId);
  return { kind: 'comment', parentId: rootId, label: `Replying to ${name}` };
}

function ComposerFooter(props: Omit<Parameters<typeof PostComposer>[0], 'initialText'>): ReactElement {
  return (
    <ScreenFooter>
      <QueryView query={useGroupDraft(props.day)} layout="inline">
        {(initialText) => <PostComposer {...props} initialText={initialText} />}
      </QueryView>
    </ScreenFooter>
  );
}

function GroupDay({ dayKey }: { dayKey: GroupDayKey }): ReactElement {
  const areGroupsAvailable = useAreGroupsAvailable();
  const [postLimit, setPostLimit] = useState(POST_PAGE_SIZE);
  const [composerMode, setComposerMode] = useState<ComposerMode | null>(null);
  const [sentPostId, setSentPostId] = useState<string | null>(null);
  const hasDraft = useHasGroupDraft(dayKey);

  return (
    <GroupQueryScreen query={useGroupThread(dayKey, postLimit)}>
      {({ group, thread }) => {
        const day = group.days[dayKey.dayIndex];
        const canSend = areGroupsAvailable && canParticipate(group);
        return (
          <Screen
            header={<ScreenHeader title={getGroupTitle(group)} actions={<InviteButton group={group} />} />}
            footer={
              // A draft stays within reach after the group becomes read-only.
              day &&
              (canSend || hasDraft) && (
                <ComposerFooter
                  day={dayKey}
                  canSend={canSend}
                  mode={composerMode}
                  onModeChange={setComposerMode}
                  onPosted={setSentPostId}
                />
              )
            }
          >
            {day ? (
              <DayThread
                group={group}
                day={day}
                thread={thread}
                sentPostId={sentPostId}
                onReply={(row) => setComposerMode(toReplyMode(group, row))}
                onShowEarlierPosts={() => setPostLimit(postLimit + POST_PAGE_SIZE)}
              />
            ) : (
              <ScrollContent>
                <GroupStatusNotice group={group} />
              </ScrollContent>
            )}
          </Screen>
        );
      }}
    </GroupQueryScreen>
  );
}

export function GroupDayScreen({ route: { params } }: ScreenProps<'GroupDay'>): ReactElement {
  return <GroupDay key={`${params.groupId}/${params.dayIndex}`} dayKey={params} />;
}

import type { GroupDayRepository } from '../../database/groups/createGroupDayRepository';
import { applyPostActions } from '../../domain/groups/applyPostActions';
import type { Group, GroupDayActivity, GroupDayKey, GroupThread } from '../../models/Group';
import type { GroupAction } from '../../models/GroupAction';
import type { LocalGroupState } from './createLocalGroupState';

/** Reads from this device alone, with pending changes applied. */
export interface GroupQueries {
  listGroups(): Promise<Group[]>;
  findGroup(groupId: string): Promise<Group | null>;
  /** `activity` has an item for each day. */
  findOverview(groupId: string): Promise<{ group: Group; activity: GroupDayActivity[] } | null>;
  findThread(day: GroupDayKey, postLimit: number): Promise<{ group: Group; thread: GroupThread } | null>;
}

export function createGroupQueries(state: LocalGroupState, dayRepository: GroupDayRepository): GroupQueries {
  async function getGroupActions(groupId: string): Promise<GroupAction[]> {
    return (await state.queue.getActions()).filter((action) => action.groupId === groupId);
  }

  return {
    listGroups: state.listGroups,
    findGroup: state.findGroup,

    async findOverview(groupId) {
      const actions = await getGroupActions(groupId);
      const group = await state.findGroup(groupId);
      if (!group) return null;
      const confirmedActivity = await dayRepository.getActivity(groupId);
      const failedDayIndexes = actions.flatMap(({ change, failure }) =>
        failure && change.type === 'addPost' ? [change.dayIndex] : [],
      );
      const activity = group.days.map(({ index }) => ({
        readerCount: 0,
        readerIds: [],
        postCount: 0,
        newPostCount: 0,
        failedPostCount: failedDayIndexes.filter((dayIndex) => dayIndex === index).length,
        ...confirmedActivity[index],
      }));
      return { group, activity };
    },

    async findThread(day, postLimit) {
      const actions = await getGroupActions(day.groupId);
      const thread = await dayRepository.getThread(day, postLimit);
      // Read last, so that it holds the author of every post.
      const group = await state.findGroup(day.groupId);
      if (!group) return null;
      const posts = applyPostActions(thread.posts, actions, { ...day, ownMemberId: group.ownMemberId });
      return { group, thread: { ...thread, posts } };
    },
  };
}

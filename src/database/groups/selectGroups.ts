import type { GroupDay } from '../../../contract/fields';
import type { SqlExecutor } from '../../device/SqlDatabase';
import { isValidVerseRef } from '../../domain/references/verseRefs';
import type { Timestamp } from '../../models/dates';
import type { Group } from '../../models/Group';
import { VISIBLE_POSTS } from './groupQueries';

interface GroupRow extends Pick<Group, 'id' | 'status' | 'code' | 'title' | 'ownMemberId' | 'creatorId'> {
  newPostCount: number;
  days: string;
  members: string;
  readTimes: string;
}

type MemberTuple = [id: string, displayName: string, hasLeft: number, isHidden: number];

function toGroup(row: GroupRow): Group {
  const days: GroupDay[] = JSON.parse(row.days);
  const members: MemberTuple[] = JSON.parse(row.members);
  const { readTimes: readTimesJson, ...fields } = row;
  const readTimes = new Map<number, Timestamp | null>(JSON.parse(readTimesJson));
  return {
    ...fields,
    days: days.map(({ date, refs }, index) => ({
      index,
      date,
      // The server doesn't know the versification, so another client can store a verse that doesn't exist.
      refs: refs.filter(isValidVerseRef),
      readAt: readTimes.get(index) ?? null,
      isReadPending: false,
    })),
    members: members.map(([id, displayName, hasLeft, isHidden]) => ({
      id,
      displayName,
      hasLeft: hasLeft === 1,
      isHidden: isHidden === 1,
      isPending: false,
    })),
    pendingCount: 0,
    isEditPending: false,
    failedPostCount: 0,
    failedAction: null,
    failedEdit: null,
  };
}

/** The confirmed state of one group, or of every group when `groupId` is null. */
export async function selectGroups(executor: SqlExecutor, groupId: string | null): Promise<Group[]> {
  const rows = await executor.getAll<GroupRow>(
    `SELECT id, access AS status, code, title, member_id AS ownMemberId, creator_id AS creatorId, days,
       (SELECT json_group_array(
          json_array(member_id, display_name, has_left, hidden.group_id IS NOT NULL) ORDER BY joined_at)
        FROM group_members AS member LEFT JOIN group_hidden_members AS hidden USING (group_id, member_id)
        WHERE member.group_id = groups.id) AS members,
       (SELECT json_group_array(json_array(day_index, read_at))
        FROM group_progress AS progress
        WHERE progress.group_id = groups.id AND progress.member_id = groups.member_id) AS readTimes,
       (SELECT count(*) FROM ${VISIBLE_POSTS} WHERE group_id = groups.id AND is_new) AS newPostCount
     FROM groups
     WHERE :groupId IS NULL OR id = :groupId
     ORDER BY rowid`,
    { groupId },
  );
  return rows.map(toGroup);
}

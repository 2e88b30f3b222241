import type { Timestamp } from '../../models/dates';
import type { GroupDayActivity, GroupDayKey, GroupPost, GroupThread } from '../../models/Group';
import type { RepositoryContext } from '../RepositoryContext';
import { OTHER_READERS, VISIBLE_POSTS } from './groupQueries';

const MAX_READER_ID_COUNT = 4;

type PostRow = Omit<GroupPost, 'isRemoved' | 'delivery'> & { isRemoved: number };
type ReaderRow = { dayIndex: number; readerCount: number; readerIds: string };
type PostCountRow = { dayIndex: number; postCount: number; newPostCount: number };

export interface GroupDayRepository {
  /** By day index. A day without readers or posts has no entry. */
  getActivity(groupId: string): Promise<Record<number, Partial<GroupDayActivity>>>;
  /** The newest `postLimit` posts, and the posts that they reply to. */
  getThread(day: GroupDayKey, postLimit: number): Promise<GroupThread>;
  markSeen(day: GroupDayKey, lastSeenAt: Timestamp): Promise<void>;
  getDraft(day: GroupDayKey): Promise<string>;
  saveDraft(day: GroupDayKey, text: string): Promise<void>;
}

export function createGroupDayRepository({ database }: RepositoryContext): GroupDayRepository {
  return {
    async getActivity(groupId) {
      const readerRows = await database.getAll<ReaderRow>(
        `SELECT day_index AS dayIndex, count(*) AS readerCount,
           json_group_array(member_id ORDER BY read_rank) FILTER (WHERE read_rank <= ?) AS readerIds
         FROM (
           SELECT day_index, member_id, row_number() OVER (PARTITION BY day_index ORDER BY read_at) AS read_rank
           FROM ${OTHER_READERS} WHERE group_id = ?
         )
         GROUP BY day_index`,
        [MAX_READER_ID_COUNT, groupId],
      );
      const postCountRows = await database.getAll<PostCountRow>(
        `SELECT day_index AS dayIndex, count(*) AS postCount, sum(is_new) AS newPostCount
         FROM ${VISIBLE_POSTS} WHERE group_id = ?
         GROUP BY day_index`,
        [groupId],
      );
      const activity: Record<number, Partial<GroupDayActivity>> = {};
      for (const { dayIndex, readerCount, readerIds } of readerRows) {
        activity[dayIndex] = { readerCount, readerIds: JSON.parse(readerIds) };
      }
      for (const { dayIndex, ...counts } of postCountRows)
        activity[dayIndex] = { ...activity[dayIndex], ...counts };
      return activity;
    },

    async getThread({ groupId, dayIndex }, postLimit) {
      const postRows = await database.getAll<PostRow & { totalCount: number }>(
        `WITH newest AS (
           SELECT id, parent_id FROM group_posts WHERE group_id = :groupId AND day_index = :dayIndex
           ORDER BY created_at DESC LIMIT :postLimit
         )
         SELECT id, member_id AS memberId, parent_id AS parentId, kind, text, created_at AS createdAt,
           is_removed AS isRemoved,
           (SELECT count(*) FROM group_posts WHERE group_id = :groupId AND day_index = :dayIndex) AS totalCount
         FROM group_posts
         WHERE group_id = :groupId AND id IN (SELECT id FROM newest UNION SELECT parent_id FROM newest)
         ORDER BY created_at`,
        { groupId, dayIndex, postLimit },
      );
      const readerRows = await database.getAll<{ member_id: string }>(
        `SELECT member_id FROM ${OTHER_READERS} WHERE group_id = ? AND day_index = ? ORDER BY read_at`,
        [groupId, dayIndex],
      );
      const stateRow = await database.getFirst<{ last_seen_at: Timestamp }>(
        'SELECT last_seen_at FROM group_day_states WHERE group_id = ? AND day_index = ?',
        [groupId, dayIndex],
      );
      return {
        lastSeenAt: stateRow?.last_seen_at || null,
        posts: postRows.map(({ totalCount: _totalCount, isRemoved, ...post }) => ({
          ...post,
          isRemoved: isRemoved === 1,
          delivery: { status: 'confirmed' },
        })),
        hasEarlierPosts: postRows.length < (postRows[0]?.totalCount ?? 0),
        readerIds: readerRows.map((row) => row.member_id),
      };
    },

    async markSeen({ groupId, dayIndex }, lastSeenAt) {
      await database.run(
        `INSERT INTO group_day_states (group_id, day_index, last_seen_at) VALUES (?, ?, ?)
         ON CONFLICT DO UPDATE SET last_seen_at = max(last_seen_at, excluded.last_seen_at)`,
        [groupId, dayIndex, lastSeenAt],
      );
    },

    async getDraft({ groupId, dayIndex }) {
      const row = await database.getFirst<{ draft_text: string }>(
        'SELECT draft_text FROM group_day_states WHERE group_id = ? AND day_index = ?',
        [groupId, dayIndex],
      );
      return row?.draft_text ?? '';
    },

    async saveDraft({ groupId, dayIndex }, text) {
      await database.run(
        `INSERT INTO group_day_states (group_id, day_index, draft_text) VALUES (?, ?, ?)
         ON CONFLICT DO UPDATE SET draft_text = excluded.draft_text`,
        [groupId, dayIndex, text],
      );
    },
  };
}

import type { Snapshot } from '../../contract/responses';
import { createGroupNotFoundError, createNotMemberError, type Membership } from './access';
import type { GroupContext } from './GroupContext';
import { toPost } from './posts';
import type { PlanRecord } from './records';

function toPlan(code: string, { title, creatorId, days }: PlanRecord): Snapshot['plan'] {
  const [firstDay] = days;
  if (!firstDay) throw new Error('Invalid plan record: days is empty');
  return { code, title, startDate: firstDay.date, creatorId, days };
}

/** Returns what changed after `since`, or the whole group without it. */
export async function readSnapshot(
  context: GroupContext,
  { code, memberId, updatedAt }: Membership,
  since: string | undefined,
): Promise<Snapshot> {
  // The lower bound keeps years that PostgreSQL rejects out of the query.
  const sinceMs = since ? Math.max(Date.parse(since), 0) : 0;
  if (sinceMs >= updatedAt.getTime()) {
    return { cursor: updatedAt.toISOString(), memberId, members: [], progress: [], posts: [] };
  }

  const changes = await context.repository.readChanges(code, new Date(sinceMs));
  if (!changes) throw createGroupNotFoundError();
  // A removal that committed after the membership check is among the changes.
  if (changes.members.some((member) => member.memberId === memberId && member.status !== 'active')) {
    throw createNotMemberError();
  }

  return {
    cursor: changes.updatedAt.toISOString(),
    memberId,
    plan: changes.plan ? toPlan(code, changes.plan) : undefined,
    members: changes.members.map((member) => ({
      memberId: member.memberId,
      displayName: member.displayName,
      joinedAt: member.joinedAt.toISOString(),
      hasLeft: member.status !== 'active',
    })),
    progress: changes.progress.map((progress) => ({
      memberId: progress.memberId,
      dayIndex: progress.dayIndex,
      readAt: progress.readAt?.toISOString() ?? null,
    })),
    posts: changes.posts.map(toPost),
  };
}

import { codeSchema } from '../../contract/fields';
import { ApiError } from '../ApiError';
import type { GroupContext } from './GroupContext';
import type { GroupTransaction } from './GroupRepository';
import type { GroupAccess } from './records';

/** A group that exists, under its canonical code. */
export interface ResolvedGroup extends GroupAccess {
  code: string;
}

export interface Membership extends ResolvedGroup {
  memberId: string;
}

interface GroupWrite<Group> {
  transaction: GroupTransaction;
  /** As read under the lock. */
  group: Group;
  /** Later than every earlier stamp of the group. */
  writeTime: Date;
}

export function createGroupNotFoundError(): ApiError {
  return new ApiError('group_not_found', 'No group with this code');
}

export function createNotMemberError(): ApiError {
  return new ApiError('not_member', 'The caller is not a member of this group');
}

/** Looks a code up, and applies the unknown-code limit to everyone but the group's members. */
export async function resolveGroup(context: GroupContext, codeParam: string): Promise<ResolvedGroup> {
  const code = codeSchema.safeParse(codeParam).data;
  const access = code ? await context.repository.findAccess(code, context.userHash) : null;
  if (!code || !access) {
    await context.rateLimits.unknownCodes.consumePoint(context.getAddressKey());
    throw createGroupNotFoundError();
  }
  if (!access.memberId) await context.rateLimits.unknownCodes.assertPointsRemain(context.getAddressKey());
  return { ...access, code };
}

function toMembership(group: ResolvedGroup): Membership {
  if (!group.memberId) throw createNotMemberError();
  return { ...group, memberId: group.memberId };
}

export async function resolveMembership(context: GroupContext, codeParam: string): Promise<Membership> {
  return toMembership(await resolveGroup(context, codeParam));
}

export function assertCreator(membership: Membership): void {
  if (membership.memberId !== membership.creatorId) {
    throw new ApiError('not_creator', 'The caller is not the creator of this group');
  }
}

export function assertDayExists({ dayCount }: GroupAccess, dayIndex: number): void {
  if (dayIndex >= dayCount) {
    throw new ApiError('day_not_found', `Invalid day ${dayIndex}: plan has ${dayCount} days`);
  }
}

/** Runs `task` under the group's lock. Stamps rise in commit order, whatever the instances' clocks say. */
export function writeGroup<Result>(
  context: GroupContext,
  { code }: ResolvedGroup,
  task: (write: GroupWrite<ResolvedGroup>) => Promise<Result>,
): Promise<Result> {
  return context.repository.lockGroup(code, async (transaction) => {
    const access = await transaction.findAccess(context.userHash);
    if (!access) throw createGroupNotFoundError();
    const writeTime = new Date(Math.max(context.getNow().getTime(), access.updatedAt.getTime() + 1));
    await transaction.setUpdatedAt(writeTime);
    return task({ transaction, group: { ...access, code }, writeTime });
  });
}

/** As `writeGroup`. Checks the membership again, since it may have ended before the lock was granted. */
export function writeAsMember<Result>(
  context: GroupContext,
  membership: Membership,
  task: (write: GroupWrite<Membership>) => Promise<Result>,
): Promise<Result> {
  return writeGroup(context, membership, (write) => task({ ...write, group: toMembership(write.group) }));
}

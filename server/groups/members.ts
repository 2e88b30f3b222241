import { randomUUID } from 'node:crypto';

import { MAX_MEMBER_COUNT } from '../../contract/limits';
import type { JoinGroupRequest } from '../../contract/requests';
import { ApiError } from '../ApiError';
import { assertCreator, writeAsMember, writeGroup, type Membership, type ResolvedGroup } from './access';
import type { GroupContext } from './GroupContext';

/** Returns the caller's memberId. */
export function joinGroup(
  context: GroupContext,
  group: ResolvedGroup,
  { displayName }: JoinGroupRequest,
): Promise<string> {
  const { userHash } = context;
  return writeGroup(context, group, async ({ transaction, writeTime }) => {
    const member = await transaction.findMemberByUser(userHash);
    if (member?.status === 'removed') {
      throw new ApiError('not_member', 'The caller was removed from this group');
    }
    const isActive = member?.status === 'active';
    if (!isActive && (await transaction.listActiveMembers()).length >= MAX_MEMBER_COUNT) {
      throw new ApiError('group_full', `The group has ${MAX_MEMBER_COUNT} members`);
    }
    const memberId = member?.memberId ?? randomUUID();
    await transaction.saveMember({
      memberId,
      userHash,
      displayName,
      status: 'active',
      joinedAt: isActive ? member.joinedAt : writeTime,
      updatedAt: writeTime,
    });
    return memberId;
  });
}

/** The caller leaves when `memberId` is their own, and otherwise removes that member as the creator. */
export function removeMember(context: GroupContext, membership: Membership, memberId: string): Promise<void> {
  return writeAsMember(context, membership, async ({ transaction, group, writeTime }) => {
    const isLeaving = memberId === group.memberId;
    if (!isLeaving) assertCreator(group);
    const member = await transaction.findMember(memberId);
    if (!member) throw new ApiError('member_not_found', `No member ${memberId} in this group`);
    await transaction.saveMember({ ...member, status: isLeaving ? 'left' : 'removed', updatedAt: writeTime });
    if (memberId !== group.creatorId) return;

    const [successor] = await transaction.listActiveMembers();
    if (!successor) return transaction.deleteGroup();
    const plan = await transaction.getPlan();
    await transaction.savePlan({ ...plan, creatorId: successor.memberId, updatedAt: writeTime });
  });
}

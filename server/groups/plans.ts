import { randomInt, randomUUID } from 'node:crypto';

import { CODE_ALPHABET, CODE_LENGTH } from '../../contract/limits';
import type { CreateGroupRequest, EditPlanRequest } from '../../contract/requests';
import { ApiError } from '../ApiError';
import { hashText } from '../hashText';
import { assertCreator, assertDayExists, writeAsMember, type Membership } from './access';
import type { GroupContext } from './GroupContext';

function generateCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

/** Returns the group's code. */
export async function createGroup(
  context: GroupContext,
  { title, displayName, days }: CreateGroupRequest,
  idempotencyKey: string | undefined,
): Promise<string> {
  const { repository, userHash } = context;
  const idempotencyHash = idempotencyKey ? hashText(`${userHash}:${idempotencyKey}`) : null;
  const findEarlierCode = async (): Promise<string | null> =>
    idempotencyHash ? repository.findCode(idempotencyHash) : null;

  let code = await findEarlierCode();
  if (!code) await context.rateLimits.createdGroups.consumePoint(context.getAddressKey());

  const memberId = randomUUID();
  const updatedAt = context.getNow();
  // An insert loses either to a concurrent request with the same key, or to a group with the same code.
  while (!code) {
    const candidateCode = generateCode();
    const isInserted = await repository.insertGroup({
      code: candidateCode,
      idempotencyHash,
      plan: { title, creatorId: memberId, days, updatedAt },
      creator: { memberId, userHash, displayName, status: 'active', joinedAt: updatedAt, updatedAt },
    });
    code = isInserted ? candidateCode : await findEarlierCode();
  }
  return code;
}

export function editPlan(
  context: GroupContext,
  membership: Membership,
  { title, dates }: EditPlanRequest,
): Promise<void> {
  return writeAsMember(context, membership, async ({ transaction, group, writeTime }) => {
    assertCreator(group);
    if (dates && dates.length !== group.dayCount) {
      throw new ApiError(
        'invalid_request',
        `dates: has ${dates.length} items, plan has ${group.dayCount} days`,
      );
    }
    const plan = await transaction.getPlan();
    await transaction.savePlan({
      ...plan,
      title: title ?? plan.title,
      days: plan.days.map((day, index) => ({ ...day, date: dates?.[index] ?? day.date })),
      updatedAt: writeTime,
    });
  });
}

export function setDayRead(
  context: GroupContext,
  membership: Membership,
  dayIndex: number,
  isRead: boolean,
): Promise<void> {
  assertDayExists(membership, dayIndex);
  return writeAsMember(context, membership, async ({ transaction, group: { memberId }, writeTime }) => {
    const progress = await transaction.findProgress(memberId, dayIndex);
    if (Boolean(progress?.readAt) === isRead) return;
    const readAt = isRead ? writeTime : null;
    await transaction.saveProgress({ memberId, dayIndex, readAt, updatedAt: writeTime });
  });
}

import { createGroupDayRepository } from '../../src/database/groups/createGroupDayRepository';
import { createGroupRepository } from '../../src/database/groups/createGroupRepository';
import type { RepositoryContext } from '../../src/database/RepositoryContext';

/** Stores a joined group as a poll would, with a hidden member and a draft. */
export async function seedGroup(context: RepositoryContext): Promise<void> {
  const groups = createGroupRepository(context);
  const groupId = context.createId();
  const memberId = context.createId();
  const creatorId = context.createId();
  const now = context.clock.getNow().toISOString();
  const days = [{ date: '2027-01-01', refs: [{ book: 41, chapter: 4, verseStart: 1, verseEnd: 41 }] }];
  const post = { dayIndex: 0, parentId: null, text: 'He was in the same boat.', removed: false };
  await groups.saveSnapshot(groupId, {
    cursor: now,
    memberId,
    plan: { code: 'K7MQ2X', title: 'Tuesday group', startDate: '2027-01-01', creatorId, days },
    members: [
      { memberId: creatorId, displayName: 'Ruth', joinedAt: now, hasLeft: false },
      { memberId, displayName: 'Miriam', joinedAt: now, hasLeft: false },
    ],
    progress: [{ memberId, dayIndex: 0, readAt: now }],
    posts: [{ ...post, id: context.createId(), memberId, kind: 'comment', createdAt: now }],
  });
  await groups.setMemberHidden(groupId, creatorId, true);
  await createGroupDayRepository(context).saveDraft({ groupId, dayIndex: 0 }, 'Verse 38 is');
  for (const group of await groups.listGroups()) await groups.savePlan(group);
}

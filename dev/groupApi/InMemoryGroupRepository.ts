import { Mutex } from 'async-mutex';

import type { GroupRepository, GroupTransaction } from '../../server/groups/GroupRepository';
import type { GroupAccess, GroupChanges, NewGroup, PostRecord } from '../../server/groups/records';
import { InMemoryGroupTransaction, toAccess, type StoredGroup } from './InMemoryGroupTransaction';

export class InMemoryGroupRepository implements GroupRepository {
  private readonly groups = new Map<string, StoredGroup>();
  private readonly writeMutex = new Mutex();

  checkHealth(): Promise<void> {
    return Promise.resolve();
  }

  async findCode(idempotencyHash: string): Promise<string | null> {
    return [...this.groups].find(([, group]) => group.idempotencyHash === idempotencyHash)?.[0] ?? null;
  }

  insertGroup({ code, idempotencyHash, plan, creator }: NewGroup): Promise<boolean> {
    return this.writeMutex.runExclusive(async () => {
      if (this.groups.has(code) || (idempotencyHash && (await this.findCode(idempotencyHash)))) return false;
      const { updatedAt } = plan;
      this.groups.set(code, {
        idempotencyHash,
        updatedAt,
        plan,
        members: [creator],
        progress: [],
        posts: [],
      });
      return true;
    });
  }

  async findAccess(code: string, userHash: string): Promise<GroupAccess | null> {
    return toAccess(this.groups.get(code), userHash);
  }

  async readChanges(code: string, since: Date): Promise<GroupChanges | null> {
    const group = this.groups.get(code);
    if (!group) return null;
    const isChanged = (record: { updatedAt: Date }): boolean => record.updatedAt > since;
    return {
      updatedAt: group.updatedAt,
      plan: isChanged(group.plan) ? group.plan : null,
      members: group.members.filter(isChanged),
      progress: group.progress.filter(isChanged),
      posts: group.posts.filter(isChanged),
    };
  }

  async listPosts(code: string, dayIndex: number): Promise<PostRecord[]> {
    return this.groups.get(code)?.posts.filter((post) => post.dayIndex === dayIndex) ?? [];
  }

  lockGroup<Result>(code: string, task: (transaction: GroupTransaction) => Promise<Result>): Promise<Result> {
    return this.writeMutex.runExclusive(async () => {
      const transaction = new InMemoryGroupTransaction(this.groups, code);
      const result = await task(transaction);
      transaction.commit();
      return result;
    });
  }
}

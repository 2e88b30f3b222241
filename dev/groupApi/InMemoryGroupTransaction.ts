import type { GroupTransaction } from '../../server/groups/GroupRepository';
import type {
  GroupAccess,
  MemberRecord,
  PlanRecord,
  PostRecord,
  ProgressRecord,
} from '../../server/groups/records';

/** Immutable, so that a reader never sees an uncommitted write. */
export interface StoredGroup {
  readonly idempotencyHash: string | null;
  readonly updatedAt: Date;
  readonly plan: PlanRecord;
  /** In joinedAt order. */
  readonly members: readonly MemberRecord[];
  readonly progress: readonly ProgressRecord[];
  /** In createdAt order. */
  readonly posts: readonly PostRecord[];
}

export function toAccess(group: StoredGroup | undefined, userHash: string): GroupAccess | null {
  if (!group) return null;
  const member = group.members.find((member) => member.userHash === userHash && member.status === 'active');
  const { creatorId, days } = group.plan;
  return { updatedAt: group.updatedAt, creatorId, dayCount: days.length, memberId: member?.memberId ?? null };
}

export class InMemoryGroupTransaction implements GroupTransaction {
  private uncommittedGroup: StoredGroup | undefined;

  constructor(
    private readonly groups: Map<string, StoredGroup>,
    private readonly code: string,
  ) {
    this.uncommittedGroup = groups.get(code);
  }

  private get group(): StoredGroup {
    if (!this.uncommittedGroup) throw new Error(`No group with code ${this.code}`);
    return this.uncommittedGroup;
  }

  private updateGroup(changes: Partial<StoredGroup>): void {
    this.uncommittedGroup = { ...this.group, ...changes };
  }

  commit(): void {
    if (this.uncommittedGroup) this.groups.set(this.code, this.uncommittedGroup);
    else this.groups.delete(this.code);
  }

  async findAccess(userHash: string): Promise<GroupAccess | null> {
    return toAccess(this.uncommittedGroup, userHash);
  }

  async setUpdatedAt(updatedAt: Date): Promise<void> {
    this.updateGroup({ updatedAt });
  }

  async getPlan(): Promise<PlanRecord> {
    return this.group.plan;
  }

  async savePlan(plan: PlanRecord): Promise<void> {
    this.updateGroup({ plan });
  }

  async findMemberByUser(userHash: string): Promise<MemberRecord | null> {
    return this.group.members.find((member) => member.userHash === userHash) ?? null;
  }

  async findMember(memberId: string): Promise<MemberRecord | null> {
    return this.group.members.find((member) => member.memberId === memberId) ?? null;
  }

  async listActiveMembers(): Promise<MemberRecord[]> {
    return this.group.members.filter((member) => member.status === 'active');
  }

  async saveMember(member: MemberRecord): Promise<void> {
    const members = [...this.group.members.filter(({ memberId }) => memberId !== member.memberId), member];
    members.sort((first, second) => first.joinedAt.getTime() - second.joinedAt.getTime());
    this.updateGroup({ members });
  }

  async findProgress(memberId: string, dayIndex: number): Promise<ProgressRecord | null> {
    return this.group.progress.find((row) => row.memberId === memberId && row.dayIndex === dayIndex) ?? null;
  }

  async saveProgress(progress: ProgressRecord): Promise<void> {
    const replacedRow = await this.findProgress(progress.memberId, progress.dayIndex);
    this.updateGroup({ progress: [...this.group.progress.filter((row) => row !== replacedRow), progress] });
  }

  async findPost(id: string): Promise<PostRecord | null> {
    const posts = [this.group, ...this.groups.values()].flatMap((group) => group.posts);
    return posts.find((post) => post.id === id) ?? null;
  }

  async insertPost(post: PostRecord): Promise<boolean> {
    if (await this.findPost(post.id)) return false;
    this.updateGroup({ posts: [...this.group.posts, post] });
    return true;
  }

  async erasePost(id: string, updatedAt: Date): Promise<void> {
    const erasedFields = { removed: true, text: '', updatedAt };
    this.updateGroup({
      posts: this.group.posts.map((post) => (post.id === id ? { ...post, ...erasedFields } : post)),
    });
  }

  async deleteGroup(): Promise<void> {
    this.uncommittedGroup = undefined;
  }
}

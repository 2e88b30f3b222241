import type {
  GroupAccess,
  GroupChanges,
  MemberRecord,
  NewGroup,
  PlanRecord,
  PostRecord,
  ProgressRecord,
} from './records';

/** Reads and writes one group while holding its lock. */
export interface GroupTransaction {
  findAccess(userHash: string): Promise<GroupAccess | null>;
  setUpdatedAt(updatedAt: Date): Promise<void>;
  getPlan(): Promise<PlanRecord>;
  savePlan(plan: PlanRecord): Promise<void>;
  findMemberByUser(userHash: string): Promise<MemberRecord | null>;
  findMember(memberId: string): Promise<MemberRecord | null>;
  /** Longest-standing first. */
  listActiveMembers(): Promise<MemberRecord[]>;
  saveMember(member: MemberRecord): Promise<void>;
  findProgress(memberId: string, dayIndex: number): Promise<ProgressRecord | null>;
  saveProgress(progress: ProgressRecord): Promise<void>;
  /** Searches every group, since a post's id is globally unique. */
  findPost(id: string): Promise<PostRecord | null>;
  /** Returns false when the id is taken. */
  insertPost(post: PostRecord): Promise<boolean>;
  erasePost(id: string, updatedAt: Date): Promise<void>;
  deleteGroup(): Promise<void>;
}

/** Storage without rules. A method rejects with an `unavailable` ApiError when storage is unreachable. */
export interface GroupRepository {
  checkHealth(): Promise<void>;
  findCode(idempotencyHash: string): Promise<string | null>;
  /** Returns false when the code or the idempotency hash is taken. */
  insertGroup(group: NewGroup): Promise<boolean>;
  findAccess(code: string, userHash: string): Promise<GroupAccess | null>;
  /** The records stamped after `since` and the group's own stamp, all from one snapshot. */
  readChanges(code: string, since: Date): Promise<GroupChanges | null>;
  /** Oldest first. */
  listPosts(code: string, dayIndex: number): Promise<PostRecord[]>;
  /** Commits when `task` resolves and rolls back when it rejects. */
  lockGroup<Result>(code: string, task: (transaction: GroupTransaction) => Promise<Result>): Promise<Result>;
}

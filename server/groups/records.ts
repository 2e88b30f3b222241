import type { GroupDay, PostKind } from '../../contract/fields';

export interface PlanRecord {
  title: string;
  creatorId: string;
  days: GroupDay[];
  updatedAt: Date;
}

export interface MemberRecord {
  memberId: string;
  userHash: string;
  displayName: string;
  status: 'active' | 'left' | 'removed';
  joinedAt: Date;
  updatedAt: Date;
}

export interface ProgressRecord {
  memberId: string;
  dayIndex: number;
  readAt: Date | null;
  updatedAt: Date;
}

export interface PostRecord {
  id: string;
  code: string;
  dayIndex: number;
  memberId: string;
  parentId: string | null;
  kind: PostKind;
  text: string;
  removed: boolean;
  createdAt: Date;
  updatedAt: Date;
}

/** A group's state as one caller finds it. */
export interface GroupAccess {
  /** The stamp of the group's latest write, which is the poll cursor. */
  updatedAt: Date;
  creatorId: string;
  dayCount: number;
  /** Null unless the caller is an active member. */
  memberId: string | null;
}

export interface GroupChanges {
  updatedAt: Date;
  plan: PlanRecord | null;
  members: MemberRecord[];
  progress: ProgressRecord[];
  posts: PostRecord[];
}

export interface NewGroup {
  code: string;
  idempotencyHash: string | null;
  plan: PlanRecord;
  creator: MemberRecord;
}

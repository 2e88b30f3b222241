import type { PostKind } from '../../contract/fields';
import type { EditPlanRequest } from '../../contract/requests';
import type { Timestamp } from './dates';
import type { GroupFailure } from './GroupAction';
import type { PlanDay } from './Plan';

/** The server's latest answer to a poll: a snapshot, 403 or 404. */
export type GroupAccess = 'member' | 'removed' | 'deleted';

/** `failed` is a create or join that the server refused. */
export type GroupStatus = GroupAccess | 'creating' | 'joining' | 'leaving' | 'failed';

interface FailedAction {
  actionId: string;
  failure: GroupFailure;
}

export interface GroupMember {
  id: string;
  displayName: string;
  hasLeft: boolean;
  isHidden: boolean;
  /** A rename of this device's member, or the removal of another, is unconfirmed. */
  isPending: boolean;
}

export interface GroupPlanDay extends Omit<PlanDay, 'isCredited'> {
  isReadPending: boolean;
}

export interface Group {
  /** Local to this device, and also the id of the group's plan. */
  id: string;
  status: GroupStatus;
  /** Null until the server has created the group. */
  code: string | null;
  /** `title`, `days` and `members` are empty until a join is confirmed. */
  title: string;
  days: GroupPlanDay[];
  /** Longest-standing first. */
  members: GroupMember[];
  ownMemberId: string;
  creatorId: string | null;
  newPostCount: number;
  pendingCount: number;
  isEditPending: boolean;
  failedPostCount: number;
  /** The refused create or join, when `status` is `failed`. */
  failedAction: FailedAction | null;
  failedEdit: (FailedAction & { request: EditPlanRequest }) | null;
}

export interface GroupDayActivity {
  /** The other current members who have read the day; `readerIds` holds only the first few. */
  readerCount: number;
  readerIds: string[];
  postCount: number;
  newPostCount: number;
  failedPostCount: number;
}

export type PostDelivery =
  { status: 'confirmed' | 'pending' | 'removing' } | ({ status: 'failed' } & FailedAction);

export interface GroupPost {
  id: string;
  memberId: string;
  parentId: string | null;
  kind: PostKind;
  text: string;
  createdAt: Timestamp;
  isRemoved: boolean;
  delivery: PostDelivery;
}

export interface GroupThread {
  /** Oldest first. */
  posts: GroupPost[];
  hasEarlierPosts: boolean;
  /** The `createdAt` of the newest post that has been on screen. Null before the first. */
  lastSeenAt: Timestamp | null;
  /** The other current members who have read the day. */
  readerIds: string[];
}

export interface GroupDayKey {
  groupId: string;
  dayIndex: number;
}

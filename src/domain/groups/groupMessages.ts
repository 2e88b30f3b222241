import type { GroupFailure } from '../../models/GroupAction';

export const FAILURE_MESSAGES: Record<GroupFailure, string> = {
  groupNotFound: 'No group with this code',
  notMember: 'You’re no longer in this group.',
  notCreator: 'Only the group’s creator can do that.',
  groupFull: 'This group is full.',
  rejected: 'That couldn’t be shared with the group.',
};

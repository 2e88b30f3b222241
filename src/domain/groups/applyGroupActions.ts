import type { Group, GroupPlanDay } from '../../models/Group';
import type { GroupAction } from '../../models/GroupAction';

/** This device's member id until the server assigns one. */
const UNASSIGNED_MEMBER_ID = 'unassigned';

function createEmptyGroup(id: string): Group {
  return {
    id,
    status: 'joining',
    code: null,
    title: '',
    days: [],
    members: [],
    ownMemberId: UNASSIGNED_MEMBER_ID,
    creatorId: null,
    newPostCount: 0,
    pendingCount: 0,
    isEditPending: false,
    failedPostCount: 0,
    failedAction: null,
    failedEdit: null,
  };
}

function applyChange(group: Group, { change, queuedAt }: GroupAction): Group {
  switch (change.type) {
    case 'create': {
      // The confirmed group is stored just before its action leaves the queue.
      if (group.code) return group;
      const { title, displayName, days } = change.request;
      return {
        ...group,
        status: 'creating',
        title,
        days: days.map((day, index) => ({ ...day, index, readAt: null, isReadPending: false })),
        members: [{ id: group.ownMemberId, displayName, hasLeft: false, isHidden: false, isPending: false }],
        creatorId: group.ownMemberId,
      };
    }
    case 'join':
      return { ...group, status: 'joining', code: change.code };
    case 'rename': {
      const renamedFields = { displayName: change.displayName, isPending: true };
      const members = group.members.map((member) =>
        member.id === group.ownMemberId ? { ...member, ...renamedFields } : member,
      );
      return { ...group, members };
    }
    case 'editPlan': {
      const { title = group.title, dates = [] } = change.request;
      return {
        ...group,
        isEditPending: true,
        title,
        days: group.days.map((day) => ({ ...day, date: dates[day.index] ?? day.date })),
      };
    }
    case 'setDayRead': {
      const applyProgress = (day: GroupPlanDay): GroupPlanDay =>
        day.index === change.dayIndex
          ? { ...day, readAt: change.isRead ? (day.readAt ?? queuedAt) : null, isReadPending: true }
          : day;
      return { ...group, days: group.days.map(applyProgress) };
    }
    case 'removeMember': {
      const members = group.members.map((member) =>
        member.id === change.memberId ? { ...member, isPending: true } : member,
      );
      return { ...group, members };
    }
    case 'leave':
      return { ...group, status: 'leaving' };
    case 'addPost':
    case 'removePost':
      return group;
  }
}

function applyAction(group: Group, action: GroupAction): Group {
  const { change, failure } = action;
  if (!failure) return { ...applyChange(group, action), pendingCount: group.pendingCount + 1 };
  switch (change.type) {
    case 'create':
    case 'join':
      return {
        ...applyChange(group, action),
        status: 'failed',
        failedAction: { actionId: action.id, failure },
      };
    case 'editPlan':
      return { ...group, failedEdit: { actionId: action.id, failure, request: change.request } };
    case 'addPost':
      return { ...group, failedPostCount: group.failedPostCount + 1 };
    default:
      return group;
  }
}

/** The groups as the user sees them: what the server confirmed, with the queue applied on top. */
export function applyGroupActions(
  confirmedGroups: readonly Group[],
  actions: readonly GroupAction[],
): Group[] {
  const groupsById = new Map(confirmedGroups.map((group) => [group.id, group]));
  for (const action of actions) {
    const isInitialAction = action.change.type === 'create' || action.change.type === 'join';
    const group =
      groupsById.get(action.groupId) ?? (isInitialAction ? createEmptyGroup(action.groupId) : null);
    if (group) groupsById.set(group.id, applyAction(group, action));
  }
  return [...groupsById.values()];
}

import type { CalendarDate } from '../../models/dates';
import type { Group, GroupMember, GroupPlanDay } from '../../models/Group';

/** Whether this device can queue changes to the group. */
export function canParticipate({ status }: Group): boolean {
  return status === 'member' || status === 'creating' || status === 'joining';
}

export function canModerate(group: Group): boolean {
  return canParticipate(group) && group.creatorId === group.ownMemberId;
}

export function getCurrentMembers({ members }: Group): GroupMember[] {
  return members.filter((member) => !member.hasLeft);
}

export function countReadDays({ days }: Group): number {
  return days.filter((day) => day.readAt !== null).length;
}

/** The day that the group is on: the latest one dated `currentDate` or earlier, or else the first. */
export function findGroupCurrentDay({ days }: Group, currentDate: CalendarDate): GroupPlanDay | undefined {
  const unreadDayDatedToday = days.find((day) => day.date === currentDate && day.readAt === null);
  return unreadDayDatedToday ?? days.filter((day) => day.date <= currentDate).at(-1) ?? days[0];
}

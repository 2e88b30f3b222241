import { parseISO } from 'date-fns/parseISO';

import { countCodePoints, isStorableText } from '../../../contract/fields';
import { MAX_DISPLAY_NAME_LENGTH, MAX_TITLE_LENGTH } from '../../../contract/limits';
import type { CalendarDate, Timestamp } from '../../models/dates';
import type { Group, GroupStatus } from '../../models/Group';
import type { GroupFailure } from '../../models/GroupAction';
import { toCalendarDate } from '../dates/calendarDates';
import { formatRecentDate } from '../dates/formatDates';
import { formatTimeOfDay, toTimeOfDay } from '../reminders/reminderSchedules';
import { formatCount } from '../text/formatText';
import { getCurrentMembers } from './groupRules';

export const FAILURE_MESSAGES: Record<GroupFailure, string> = {
  groupNotFound: 'No group with this code',
  notMember: 'You’re no longer in this group.',
  notCreator: 'Only the group’s creator can do that.',
  groupFull: 'This group is full.',
  rejected: 'That couldn’t be shared with the group.',
};

export const CREATE_FAILURE_MESSAGE = 'Your group couldn’t be created';

export const UNAVAILABLE_TEXT = {
  title: 'Groups aren’t available',
  message: 'This version of Sheaf can’t connect to groups. Everything else works as usual.',
};

export const PRIVACY_MESSAGE =
  'The group sees your name, the days you mark read and your posts. Your notes and prayers never leave your phone.';

const STATUS_CAPTIONS: Record<Exclude<GroupStatus, 'member' | 'failed'>, string> = {
  creating: 'Waiting for its code',
  joining: 'Waiting to join',
  leaving: 'Leaving this group',
  removed: 'You’re no longer in this group',
  deleted: 'This group has ended',
};

/** A group that isn't joined yet has only its code. */
export function getGroupTitle({ title, code }: Group): string {
  return title || `Group ${code}`;
}

export function formatGroupStatus(group: Group): string {
  if (group.status === 'member') return formatCount(getCurrentMembers(group).length, 'member');
  if (group.status !== 'failed') return STATUS_CAPTIONS[group.status];
  return group.code && group.failedAction
    ? FAILURE_MESSAGES[group.failedAction.failure]
    : CREATE_FAILURE_MESSAGE;
}

export function getMemberName({ members, ownMemberId }: Group, memberId: string): string {
  if (memberId === ownMemberId) return 'You';
  return members.find(({ id }) => id === memberId)?.displayName ?? 'A member';
}

export function formatReaderCount(readerCount: number, memberCount: number): string {
  if (readerCount === 0) return 'No one has read yet';
  return `${readerCount} of ${memberCount} ${readerCount === 1 ? 'has' : 'have'} read`;
}

/** The time in the device's locale on `currentDate`, and `Jan 10` on another. */
export function formatPostTime(createdAt: Timestamp, currentDate: CalendarDate): string {
  const date = toCalendarDate(createdAt);
  return date === currentDate
    ? formatTimeOfDay(toTimeOfDay(parseISO(createdAt)))
    : formatRecentDate(date, currentDate);
}

/** Null when `text` is blank or the contract accepts it. */
export function getTextError(text: string, maxLength: number): string | null {
  if (!isStorableText(text)) return 'That has a character that can’t be sent. Try typing it again.';
  const excessCount = countCodePoints(text.trim()) - maxLength;
  return excessCount > 0 ? `That’s ${formatCount(excessCount, 'character')} too long.` : null;
}

function getRequiredTextError(text: string, maxLength: number, blankMessage: string): string | null {
  return text.trim() ? getTextError(text, maxLength) : blankMessage;
}

export function getTitleError(title: string): string | null {
  return getRequiredTextError(title, MAX_TITLE_LENGTH, 'Give your group a name.');
}

export function getDisplayNameError(displayName: string): string | null {
  return getRequiredTextError(displayName, MAX_DISPLAY_NAME_LENGTH, 'Add the name your group knows you by.');
}

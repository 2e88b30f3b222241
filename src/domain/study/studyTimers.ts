import { addHours } from 'date-fns/addHours';

import type { Timestamp } from '../../models/dates';
import type { StudySession } from '../../models/StudySession';

const ABANDON_TIMEOUT_HOURS = 12;

/** Never negative, since the device's clock can be set back. */
export function getElapsedSeconds(startedAt: Timestamp, now: Date): number {
  return Math.max(0, Math.floor((now.getTime() - Date.parse(startedAt)) / 1000));
}

/** `null` for a session without a limit. */
export function getRemainingSeconds({ minutes, startedAt }: StudySession, now: Date): number | null {
  return minutes === null ? null : Math.max(0, minutes * 60 - getElapsedSeconds(startedAt, now));
}

export function getPrayedSeconds({ reflectedAt }: StudySession, now: Date): number {
  return reflectedAt === null ? 0 : getElapsedSeconds(reflectedAt, now);
}

/** The instant at which an active session counts as abandoned. */
export function getExpiryTime(session: StudySession): Date {
  return addHours(session.updatedAt, ABANDON_TIMEOUT_HOURS);
}

/** `1:54`, or `1:02:09` from one hour on. */
export function formatTimer(totalSeconds: number): string {
  const padDigits = (value: number): string => String(value).padStart(2, '0');
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  return `${hours > 0 ? `${hours}:${padDigits(minutes)}` : minutes}:${padDigits(totalSeconds % 60)}`;
}

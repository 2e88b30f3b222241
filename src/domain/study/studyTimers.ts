import { addHours } from 'date-fns/addHours';

import type { Timestamp } from '../../models/dates';
import type { StudySession } from '../../models/StudySession';

const ABANDON_TIMEOUT_HOURS = 12;

/** The prayer timer has no limit; its ring is full after this long. */
const PRAYER_RING_SECONDS = 300;

/** Never negative, since the device's clock can be set back. */
function getElapsedSeconds(startedAt: Timestamp, now: Date): number {
  return Math.max(0, Math.floor((now.getTime() - Date.parse(startedAt)) / 1000));
}

/** `null` for a session without a limit. */
export function getRemainingSeconds({ minutes, startedAt }: StudySession, now: Date): number | null {
  return minutes === null ? null : Math.max(0, minutes * 60 - getElapsedSeconds(startedAt, now));
}

export function getPrayedSeconds({ reflectedAt }: StudySession, now: Date): number {
  return reflectedAt === null ? 0 : getElapsedSeconds(reflectedAt, now);
}

/** From 0 to 1. A step that no timer measures is shown half done. */
export function getStepFraction(session: StudySession, now: Date): number {
  if (session.state === 'praying') return Math.min(1, getPrayedSeconds(session, now) / PRAYER_RING_SECONDS);
  if (session.state !== 'running' || session.minutes === null) return 0.5;
  return Math.min(1, getElapsedSeconds(session.startedAt, now) / (session.minutes * 60));
}

/** Whole minutes, so that the timer does not draw the eye: `12 min left`, or `8 min` without a limit. */
export function formatReadingTime(session: StudySession, now: Date): string {
  const remainingSeconds = getRemainingSeconds(session, now);
  if (remainingSeconds !== null) return `${Math.ceil(remainingSeconds / 60)} min left`;
  return `${Math.floor(getElapsedSeconds(session.startedAt, now) / 60)} min`;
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

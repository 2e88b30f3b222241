import type { StudyOptions, StudySession } from '../../models/StudySession';
import { toCalendarDate } from '../dates/calendarDates';
import { getExpiryTime, getPrayedSeconds, getRemainingSeconds } from './studyTimers';

export type StudyEvent =
  | { type: 'finishReading' }
  | { type: 'saveDraft'; text: string }
  | { type: 'saveReflection'; text: string }
  | { type: 'finishPrayer' }
  | { type: 'abandon' };

export function createStudySession(id: string, options: StudyOptions, now: Date): StudySession {
  return {
    ...options,
    id,
    state: 'running',
    date: toCalendarDate(now),
    startedAt: now.toISOString(),
    reflection: '',
    reflectionDraft: '',
    reflectedAt: null,
    prayedSeconds: 0,
    updatedAt: now.toISOString(),
  };
}

export function isSessionActive({ state }: StudySession): boolean {
  return state !== 'done' && state !== 'abandoned';
}

export function requiresBlocking({ state, shouldBlockApps }: StudySession): boolean {
  return shouldBlockApps && (state === 'running' || state === 'reflecting');
}

/** Applies the transitions that time alone causes. Returns `session` itself when there is none. */
export function applyElapsedTime(session: StudySession, now: Date): StudySession {
  if (isSessionActive(session) && now >= getExpiryTime(session)) return { ...session, state: 'abandoned' };
  if (session.state === 'running' && getRemainingSeconds(session, now) === 0) {
    return { ...session, state: 'reflecting' };
  }
  return session;
}

function getEventChanges(session: StudySession, event: StudyEvent, now: Date): Partial<StudySession> | null {
  const { state } = session;
  switch (event.type) {
    case 'finishReading':
      return state === 'running' ? { state: 'reflecting' } : null;
    case 'saveDraft':
      // An autosave can arrive after the expiry, and its text is kept.
      return state !== 'running' && session.reflection === '' ? { reflectionDraft: event.text } : null;
    case 'saveReflection': {
      const reflection = event.text.trim();
      if (reflection === '' || state === 'running') return null;
      const changes = { reflection, reflectionDraft: '' };
      // In a later state this edits the text and leaves the state.
      return state === 'reflecting'
        ? { ...changes, state: 'praying', reflectedAt: now.toISOString() }
        : changes;
    }
    case 'finishPrayer':
      return state === 'praying' ? { state: 'done', prayedSeconds: getPrayedSeconds(session, now) } : null;
    case 'abandon':
      return isSessionActive(session)
        ? { state: 'abandoned', prayedSeconds: getPrayedSeconds(session, now) }
        : null;
  }
}

/** running → reflecting → praying → done, or abandoned. An event that the state does not accept is ignored. */
export function applyStudyEvent(storedSession: StudySession, event: StudyEvent, now: Date): StudySession {
  const session = applyElapsedTime(storedSession, now);
  const changes = getEventChanges(session, event, now);
  return changes ? { ...session, ...changes, updatedAt: now.toISOString() } : session;
}

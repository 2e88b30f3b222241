import type { SqlExecutor } from '../../device/SqlDatabase';
import {
  applyElapsedTime,
  applyStudyEvent,
  createStudySession,
  isSessionActive,
  type StudyEvent,
} from '../../domain/study/studyStateMachine';
import type { StudyOptions, StudySession } from '../../models/StudySession';
import type { RepositoryContext } from '../RepositoryContext';
import { selectSessions, upsertSession } from './studySessionRows';

export interface StudyRepository {
  /** Rejects while another session is active. */
  startSession(options: StudyOptions): Promise<StudySession>;
  /** Stores any transition that elapsed time has caused. */
  getActiveSession(): Promise<StudySession | null>;
  getSession(sessionId: string): Promise<StudySession | null>;
  applyEvent(sessionId: string, event: StudyEvent): Promise<StudySession>;
  /** The most recently started session, whose options are the next one's defaults. */
  getLatestSession(): Promise<StudySession | null>;
  /** Ended sessions that have a reflection or a draft of one, newest first. */
  listPastSessions(page: { limit: number; offset: number }): Promise<StudySession[]>;
  deleteSession(sessionId: string): Promise<void>;
}

const ACTIVE_CONDITION = `state IN ('running', 'reflecting', 'praying')`;

/** For restore: a session that was active when the backup was made does not resume. */
export async function abandonActiveSession(transaction: SqlExecutor): Promise<void> {
  await transaction.run(`UPDATE study_sessions SET state = 'abandoned' WHERE ${ACTIVE_CONDITION}`);
}

export function createStudyRepository({ database, clock, createId }: RepositoryContext): StudyRepository {
  async function resolveActiveSession(transaction: SqlExecutor): Promise<StudySession | null> {
    const [storedSession] = await selectSessions(transaction, `WHERE ${ACTIVE_CONDITION}`);
    if (!storedSession) return null;
    const session = applyElapsedTime(storedSession, clock.getNow());
    if (session !== storedSession) await upsertSession(transaction, session);
    return isSessionActive(session) ? session : null;
  }

  return {
    startSession: (options) =>
      database.runTransaction(async (transaction) => {
        if (options.passages.length === 0) throw new Error('Cannot start a session: passages is empty');
        const activeSession = await resolveActiveSession(transaction);
        if (activeSession) throw new Error(`Cannot start a session: session ${activeSession.id} is active`);
        const session = createStudySession(createId(), options, clock.getNow());
        await upsertSession(transaction, session);
        return session;
      }),

    getActiveSession: () => database.runTransaction(resolveActiveSession),

    getSession: async (sessionId) => (await selectSessions(database, 'WHERE id = ?', [sessionId]))[0] ?? null,

    applyEvent: (sessionId, event) =>
      database.runTransaction(async (transaction) => {
        const [storedSession] = await selectSessions(transaction, 'WHERE id = ?', [sessionId]);
        if (!storedSession) throw new Error(`Cannot apply ${event.type}: no session has id ${sessionId}`);
        const session = applyStudyEvent(storedSession, event, clock.getNow());
        if (session !== storedSession) await upsertSession(transaction, session);
        return session;
      }),

    getLatestSession: async () =>
      (await selectSessions(database, 'ORDER BY date DESC, started_at DESC LIMIT 1'))[0] ?? null,

    listPastSessions: ({ limit, offset }) =>
      selectSessions(
        database,
        `WHERE NOT ${ACTIVE_CONDITION} AND (reflection <> '' OR trim(reflection_draft) <> '')
         ORDER BY date DESC, started_at DESC
         LIMIT ? OFFSET ?`,
        [limit, offset],
      ),

    async deleteSession(sessionId) {
      await database.run('DELETE FROM study_sessions WHERE id = ?', [sessionId]);
    },
  };
}

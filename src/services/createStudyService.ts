import { Mutex } from 'async-mutex';

import type { StudyRepository } from '../database/study/createStudyRepository';
import type { AppBlocker } from '../device/AppBlocker';
import { requiresBlocking, type StudyEvent } from '../domain/study/studyStateMachine';
import { getExpiryTime } from '../domain/study/studyTimers';
import type { BlockingStatus, StudyOptions, StudySession, StudyStatus } from '../models/StudySession';
import { getBlockingObstacle, readBlockerSetup } from './blockerSetup';

/** Each method resolves once the blocker agrees with the stored state. A blocker failure is a status. */
export interface StudyService {
  reconcileStatus(): Promise<StudyStatus>;
  startSession(options: StudyOptions): Promise<StudyStatus>;
  applyEvent(sessionId: string, event: StudyEvent): Promise<StudyStatus>;
}

// The blocker is one per process. Unserialised, a slow start could follow the stop that was meant to end it.
const blockerMutex = new Mutex();

/** Returns the handler that logs a blocker error and yields `status`, which the screens explain. */
function createFailureHandler(status: BlockingStatus): (error: unknown) => BlockingStatus {
  return (error) => {
    console.warn(error);
    return status;
  };
}

export function createStudyService(repository: StudyRepository, appBlocker: AppBlocker): StudyService {
  async function startBlocking(session: StudySession): Promise<BlockingStatus> {
    const obstacle = getBlockingObstacle(await readBlockerSetup(appBlocker));
    if (obstacle) return obstacle;
    await appBlocker.startBlocking(getExpiryTime(session));
    return 'blocking';
  }

  async function reconcileBlocker(session: StudySession | null): Promise<BlockingStatus> {
    const status =
      session && requiresBlocking(session)
        ? await startBlocking(session).catch(createFailureHandler('startFailed'))
        : 'off';
    if (status === 'blocking') return status;
    return appBlocker.stopBlocking().then(() => status, createFailureHandler('stopFailed'));
  }

  function reconcileStatus(): Promise<StudyStatus> {
    return blockerMutex.runExclusive(async () => {
      const activeSession = await repository.getActiveSession();
      return { activeSession, blockingStatus: await reconcileBlocker(activeSession) };
    });
  }

  return {
    reconcileStatus,

    async startSession(options) {
      await repository.startSession(options);
      return reconcileStatus();
    },

    async applyEvent(sessionId, event) {
      await repository.applyEvent(sessionId, event);
      return reconcileStatus();
    },
  };
}

import { useState, type ReactElement } from 'react';

import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useStudySession, useStudyStatus } from '../../hooks/useStudySessions';
import { PrayerStep } from './PrayerStep';
import { ReadingStep } from './ReadingStep';
import { ReflectionStep } from './ReflectionStep';
import { StudyEnded } from './StudyEnded';

export function StudySessionScreen(): ReactElement {
  const statusQuery = useStudyStatus();
  const session = statusQuery.data?.activeSession;
  // The id outlives the active session, for the closing page.
  const [sessionId, setSessionId] = useState(session?.id);
  if (session && session.id !== sessionId) setSessionId(session.id);
  const endedSession = useStudySession(sessionId ?? '').data ?? null;

  if (!statusQuery.data) {
    return (
      <Screen header={<ScreenHeader title="Study" leading="close" />}>
        <QueryView query={statusQuery} layout="text">
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  const { blockingStatus } = statusQuery.data;
  switch (session?.state) {
    case 'running':
      return <ReadingStep session={session} blockingStatus={blockingStatus} />;
    case 'reflecting':
      return <ReflectionStep session={session} isBlocking={blockingStatus === 'blocking'} />;
    case 'praying':
      return <PrayerStep session={session} />;
    default:
      return <StudyEnded session={endedSession} />;
  }
}

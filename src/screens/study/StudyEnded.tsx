import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { StudySession } from '../../models/StudySession';

function describeEnding(session: StudySession | null): { title: string; message: string } {
  if (session?.state === 'done') {
    const planText = session.planDay ? ', and your plan’s day is marked read' : '';
    return { title: 'Go in peace', message: `Your reflection is kept with your lessons${planText}.` };
  }
  const keptText = hasText(session) ? 'What you wrote is kept. ' : '';
  return { title: 'This study has ended', message: `${keptText}Begin another whenever you like.` };
}

function hasText(session: StudySession | null): session is StudySession {
  return session !== null && `${session.reflection}${session.reflectionDraft}`.trim() !== '';
}

/** `session` is null when the screen opened without an active one. */
export function StudyEnded({ session }: { session: StudySession | null }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen header={<ScreenHeader title="Study" leading="close" />}>
      <ScrollContent>
        <EmptyState {...describeEnding(session)}>
          <Button label="Done" onPress={() => navigation.goBack()} />
          {hasText(session) && (
            <Button
              label="Read your reflection"
              variant="quiet"
              onPress={() => navigation.replace('Reflection', { sessionId: session.id })}
            />
          )}
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { BodyText } from '../../components/BodyText';
import { Button } from '../../components/Button';
import { LessonCard } from '../../components/LessonCard';
import { MissingItem } from '../../components/MissingItem';
import { ConfirmSheet } from '../../components/modals/ConfirmSheet';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { HeaderButton, ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Stack } from '../../components/Stack';
import { formatRecentDate } from '../../domain/dates/formatDates';
import { formatReferences } from '../../domain/references/formatReferences';
import { isSessionActive } from '../../domain/study/studyStateMachine';
import { formatCount, joinCaption } from '../../domain/text/formatText';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useOpenReader } from '../../hooks/useOpenReader';
import { useDeleteStudySession, useStudySession } from '../../hooks/useStudySessions';
import type { ScreenProps } from '../../models/routes/RootStackParams';
import type { StudySession } from '../../models/StudySession';
import { ReflectionEditor } from './ReflectionEditor';

function ReflectionHeading({ session }: { session: StudySession }): ReactElement {
  const currentDate = useCurrentDate();
  const prayedMinutes = Math.round(session.prayedSeconds / 60);
  return (
    <Stack gap="none">
      <AppText role="heading" variant="title">
        {formatReferences(session.passages)}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {joinCaption(
          formatRecentDate(session.date, currentDate, 'long'),
          prayedMinutes > 0 && `${formatCount(prayedMinutes, 'minute')} in prayer`,
        )}
      </AppText>
    </Stack>
  );
}

function ReflectionText({ session }: { session: StudySession }): ReactElement {
  const openReader = useOpenReader();
  return (
    <>
      <LessonCard label={session.reflection ? 'You wrote' : 'You began to write'}>
        <BodyText body={session.reflection || session.reflectionDraft} onOpenReference={openReader} />
      </LessonCard>
      <Button
        label="Read the passage"
        variant="tonal"
        icon="book-open"
        onPress={() => openReader(session.passages)}
      />
    </>
  );
}

export function ReflectionScreen({ route, navigation }: ScreenProps<'Reflection'>): ReactElement {
  const sessionQuery = useStudySession(route.params.sessionId);
  const deletion = useDeleteStudySession();
  const [mode, setMode] = useState<'reading' | 'editing' | 'confirmingDeletion'>('reading');
  const canChange = sessionQuery.data && !isSessionActive(sessionQuery.data) && mode !== 'editing';

  const actions = canChange && (
    <>
      <HeaderButton icon="edit-2" label="Edit reflection" onPress={() => setMode('editing')} />
      <HeaderButton icon="trash-2" label="Delete reflection" onPress={() => setMode('confirmingDeletion')} />
    </>
  );
  return (
    <Screen background="surface" header={<ScreenHeader title="Reflection" actions={actions} />}>
      <QueryView query={sessionQuery} layout="text">
        {(session) =>
          session ? (
            <ScrollContent>
              <ReflectionHeading session={session} />
              {mode === 'editing' ? (
                <ReflectionEditor session={session} onClose={() => setMode('reading')} />
              ) : (
                <ReflectionText session={session} />
              )}
            </ScrollContent>
          ) : (
            deletion.isIdle && <MissingItem title="This reflection is gone" message="It has been deleted." />
          )
        }
      </QueryView>
      {mode === 'confirmingDeletion' && (
        <ConfirmSheet
          title="Delete this reflection?"
          message="This can’t be undone."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => deletion.mutate(route.params.sessionId, { onSuccess: () => navigation.goBack() })}
          onClose={() => setMode('reading')}
        />
      )}
    </Screen>
  );
}

import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { HeaderChip } from '../../components/HeaderChip';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { formatReferences } from '../../domain/references/formatReferences';
import { useBlockerSetup } from '../../hooks/useAppBlocker';
import {
  useActiveStudySession,
  useLatestStudySession,
  useStartStudySession,
} from '../../hooks/useStudySessions';
import type { ScreenProps } from '../../models/routes/RootStackParams';
import { StudySetupForm } from './StudySetupForm';
import { useReadingOptions } from './useReadingOptions';

export function StudySetupScreen({ route, navigation }: ScreenProps<'StudySetup'>): ReactElement {
  const activeSession = useActiveStudySession();
  const latestSession = useLatestStudySession();
  const blockerSetup = useBlockerSetup();
  const readingOptions = useReadingOptions(route.params);
  const start = useStartStudySession();
  const openSession = (): void => navigation.replace('StudySession');
  const isStarting = start.isPending || start.isSuccess;

  const header = (
    <ScreenHeader
      title="Study"
      actions={<HeaderChip label="Reflections" onPress={() => navigation.navigate('ReflectionList')} />}
    />
  );
  if (activeSession.data && !isStarting) {
    return (
      <Screen header={header}>
        <ScrollContent>
          <EmptyState
            icon="clock"
            title="A study is under way"
            message={`You’re in ${formatReferences(activeSession.data.passages)}. Finish or abandon it to begin another.`}
          >
            <Button label="Resume study" onPress={openSession} />
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }
  if (
    activeSession.data !== undefined &&
    latestSession.data !== undefined &&
    blockerSetup.data &&
    readingOptions.data
  ) {
    return (
      <StudySetupForm
        header={header}
        readingOptions={readingOptions.data}
        latestSession={latestSession.data}
        blockerSetup={blockerSetup.data}
        isStarting={isStarting}
        onStart={(options) => start.mutate(options, { onSuccess: openSession })}
      />
    );
  }
  const pendingQuery = [activeSession, latestSession, blockerSetup].find(({ data }) => data === undefined);
  return (
    <Screen header={header}>
      <QueryView<unknown> query={pendingQuery ?? readingOptions}>{() => null}</QueryView>
    </Screen>
  );
}

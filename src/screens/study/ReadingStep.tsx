import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { PassageReader } from '../../components/bible/PassageReader';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Screen, ScreenFooter } from '../../components/Screen';
import { Row, Stack } from '../../components/Stack';
import { formatReadingTime } from '../../domain/study/studyTimers';
import { useApplyStudyEvent } from '../../hooks/useStudySessions';
import { useTickingTime } from '../../hooks/useTickingTime';
import type { BlockingStatus, StudySession } from '../../models/StudySession';
import { BlockingNotice } from './BlockingNotice';
import { StudyHeader } from './StudyHeader';
import { StudySteps } from './StudySteps';

interface ReadingStepProps {
  session: StudySession;
  blockingStatus: BlockingStatus;
}

function ReadingTimer({ session }: { session: StudySession }): ReactElement {
  return (
    <AppText role="timer" variant="bodyMedium">
      {formatReadingTime(session, useTickingTime())}
    </AppText>
  );
}

export function ReadingStep({ session, blockingStatus }: ReadingStepProps): ReactElement {
  const transition = useApplyStudyEvent(session.id);
  const isBlocking = blockingStatus === 'blocking';
  const hasNotice = !isBlocking && blockingStatus !== 'off';

  const footer = (
    <ScreenFooter>
      <Row isWrapping style={styles.timerBar}>
        <Row gap="md">
          <Icon name={isBlocking ? 'shield' : 'clock'} color="primary" />
          <Stack gap="none">
            <ReadingTimer session={session} />
            {isBlocking && (
              <AppText variant="caption" color="textSecondary">
                Apps blocked
              </AppText>
            )}
          </Stack>
        </Row>
        <Button
          label="Reflect now"
          variant="tonal"
          size="small"
          icon="feather"
          isLoading={transition.isPending}
          onPress={() => transition.mutate({ type: 'finishReading' })}
        />
      </Row>
    </ScreenFooter>
  );
  return (
    <Screen header={<StudyHeader session={session} />} footer={footer}>
      <StudySteps session={session} />
      <PassageReader
        passages={session.passages}
        header={hasNotice ? <BlockingNotice status={blockingStatus} /> : undefined}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ timerBar: { justifyContent: 'space-between' } });

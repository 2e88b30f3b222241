import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CardLabel } from '../../components/CardLabel';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Stack } from '../../components/Stack';
import { SPACING } from '../../constants/dimensions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSetPlanDayRead } from '../../hooks/usePlans';
import { useApplyStudyEvent } from '../../hooks/useStudySessions';
import type { StudySession } from '../../models/StudySession';
import { playHaptic } from '../../services/playHaptic';
import { PassageTag } from './PassageTag';
import { PrayerTimer } from './PrayerTimer';
import { StudyHeader } from './StudyHeader';
import { StudySteps } from './StudySteps';

export function PrayerStep({ session }: { session: StudySession }): ReactElement {
  const navigation = useAppNavigation();
  const transition = useApplyStudyEvent(session.id);
  const planDayChange = useSetPlanDayRead();

  // The plan day is marked first: after an interruption between the two writes, Amen repeats both.
  function finishSession(): void {
    playHaptic();
    const finishPrayer = (): void => transition.mutate({ type: 'finishPrayer' });
    if (session.planDay)
      planDayChange.mutate({ ...session.planDay, isRead: true }, { onSuccess: finishPrayer });
    else finishPrayer();
  }

  return (
    <Screen
      header={<StudyHeader session={session} onFinish={finishSession} />}
      footer={
        <ScreenFooter>
          <Button
            label="Amen"
            isLoading={planDayChange.isPending || transition.isPending}
            onPress={finishSession}
          />
          <Button
            label="Add a prayer on this passage"
            variant="quiet"
            onPress={() => navigation.navigate('PrayerEditor', { ref: session.passages[0] })}
          />
        </ScreenFooter>
      }
    >
      <StudySteps session={session} />
      <ScrollContent contentStyle={styles.content}>
        <PrayerTimer session={session} />
        <Stack gap="sm" style={styles.reflection}>
          <CardLabel>You wrote</CardLabel>
          <AppText variant="lesson" isCentered>
            {session.reflection}
          </AppText>
          <PassageTag passages={session.passages} />
        </Stack>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xxl },
  reflection: { alignItems: 'center', alignSelf: 'stretch' },
});

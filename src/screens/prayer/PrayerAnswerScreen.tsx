import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { Button } from '../../components/Button';
import { DraftGuard } from '../../components/DraftGuard';
import { LessonCard } from '../../components/LessonCard';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { DateTimeSheet } from '../../components/modals/DateTimeSheet';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { SIZES } from '../../constants/dimensions';
import { createPrayerDraftRepository } from '../../database/prayers/createPrayerDraftRepository';
import { createPrayerRepository } from '../../database/prayers/createPrayerRepository';
import { parseCalendarDate, toCalendarDate } from '../../domain/dates/calendarDates';
import { formatRecentDate } from '../../domain/dates/formatDates';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useDraftAutosave } from '../../hooks/useDraftAutosave';
import { type AnswerEditorSource, useAnswerEditorSource } from '../../hooks/usePrayerDrafts';
import { usePrayerMutation } from '../../hooks/usePrayers';
import { useRepository } from '../../hooks/useRepository';
import type { PrayerAnswer } from '../../models/Prayer';
import type { ScreenProps } from '../../models/routes/RootStackParams';
import { playHaptic } from '../../services/playHaptic';
import { LockedPrayerScreen, UnavailablePrayerScreen } from './UnavailablePrayerScreen';
import { useIsEditorLocked } from './useIsEditorLocked';

function AnswerEditor({ prayer, draft }: AnswerEditorSource): ReactElement {
  const navigation = useAppNavigation();
  const currentDate = useCurrentDate();
  const prayers = useRepository(createPrayerRepository);
  const drafts = useRepository(createPrayerDraftRepository);
  const autosave = useDraftAutosave();
  const isLocked = useIsEditorLocked(prayer.id, prayer.isPrivate);
  const [answer, setAnswer] = useState(
    draft ?? { text: prayer.answerText, date: prayer.answeredDate ?? currentDate },
  );
  const [isPickingDate, setIsPickingDate] = useState(false);
  const isFutureDate = answer.date > currentDate;
  const recordAnswer = usePrayerMutation(async () => {
    await autosave.flushWrite();
    await prayers.recordAnswer(prayer.id, answer);
    await autosave.cancelWrite();
    playHaptic();
  });

  function changeAnswer(changedAnswer: PrayerAnswer): void {
    setAnswer(changedAnswer);
    autosave.scheduleWrite(() => drafts.saveAnswerDraft(prayer.id, changedAnswer));
  }

  if (isLocked) return <LockedPrayerScreen autosave={autosave} />;
  return (
    <Screen
      header={<ScreenHeader title={prayer.status === 'answered' ? 'Edit answer' : 'Record answer'} />}
      footer={
        <ScreenFooter>
          <Button
            icon="sun"
            label="Save answer"
            isDisabled={isFutureDate}
            isLoading={recordAnswer.isPending}
            onPress={() => recordAnswer.mutate(undefined, { onSuccess: () => navigation.goBack() })}
          />
        </ScreenFooter>
      }
    >
      <DraftGuard autosave={autosave} />
      <ScrollContent>
        <AppText role="heading" variant="title">
          {prayer.title}
        </AppText>
        <LessonCard icon="sun" label="How it was answered">
          <AppTextInput
            label="How it was answered"
            variant="note"
            placeholder="What happened? What do you want to remember?"
            multiline
            scrollEnabled={false}
            autoFocus={answer.text === ''}
            value={answer.text}
            onChangeText={(text) => changeAnswer({ ...answer, text })}
            style={styles.input}
          />
        </LessonCard>
        <ListGroup>
          <ListRow
            icon="calendar"
            tone={isFutureDate ? 'error' : 'primary'}
            title={formatRecentDate(answer.date, currentDate, 'long')}
            subtitle={isFutureDate ? 'Choose today or an earlier day' : 'Answered on'}
            onPress={() => setIsPickingDate(true)}
          />
        </ListGroup>
        {prayer.schedules.length > 0 && (
          <AppText variant="caption" color="textSecondary">
            Saving the answer ends this prayer’s reminders.
          </AppText>
        )}
      </ScrollContent>
      {isPickingDate && (
        <DateTimeSheet
          title="Answered on"
          mode="date"
          initialValue={parseCalendarDate(answer.date)}
          onConfirm={(value) => changeAnswer({ ...answer, date: toCalendarDate(value) })}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </Screen>
  );
}

export function PrayerAnswerScreen({ route }: ScreenProps<'PrayerAnswer'>): ReactElement {
  const query = useAnswerEditorSource(route.params.prayerId);
  if (query.data?.status !== 'found') return <UnavailablePrayerScreen query={query} />;
  return <AnswerEditor {...query.data.value} />;
}

const styles = StyleSheet.create({ input: { minHeight: 3 * SIZES.button } });

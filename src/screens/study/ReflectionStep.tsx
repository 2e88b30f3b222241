import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DraftGuard } from '../../components/DraftGuard';
import { DraftStatusLabel } from '../../components/DraftStatusLabel';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Stack } from '../../components/Stack';
import { useDraftAutosave } from '../../hooks/useDraftAutosave';
import { useApplyStudyEvent, useWriteReflectionText } from '../../hooks/useStudySessions';
import type { StudySession } from '../../models/StudySession';
import { PassageTag } from './PassageTag';
import { ReflectionField } from './ReflectionField';
import { StudyHeader } from './StudyHeader';
import { StudySteps } from './StudySteps';

export function ReflectionStep({
  session,
  isBlocking,
}: {
  session: StudySession;
  isBlocking: boolean;
}): ReactElement {
  const autosave = useDraftAutosave();
  const writeText = useWriteReflectionText(session.id);
  const transition = useApplyStudyEvent(session.id);
  const [text, setText] = useState(session.reflectionDraft);
  const [hasBlankError, setHasBlankError] = useState(false);

  function changeText(nextText: string): void {
    setText(nextText);
    setHasBlankError(false);
    autosave.scheduleWrite(() => writeText({ type: 'saveDraft', text: nextText }));
  }

  async function saveReflection(): Promise<void> {
    if (text.trim() === '') return setHasBlankError(true);
    Keyboard.dismiss();
    await autosave.flushWrite();
    transition.mutate({ type: 'saveReflection', text });
  }

  return (
    <Screen
      header={<StudyHeader session={session} actions={<DraftStatusLabel status={autosave.status} />} />}
      footer={
        <ScreenFooter>
          <Button
            label="Save reflection"
            isLoading={transition.isPending}
            onPress={() => void saveReflection()}
          />
        </ScreenFooter>
      }
    >
      <StudySteps session={session} />
      <DraftGuard autosave={autosave} />
      <ScrollContent>
        <Stack gap="none">
          <AppText role="heading" variant="serifHeading">
            What stays with you?
          </AppText>
          <PassageTag passages={session.passages} />
        </Stack>
        <ReflectionField
          value={text}
          hint={isBlocking ? 'Your apps are unblocked once this is saved.' : 'It is kept with your lessons.'}
          hasBlankError={hasBlankError}
          onChangeText={changeText}
        />
      </ScrollContent>
    </Screen>
  );
}

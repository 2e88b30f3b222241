import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { DraftGuard } from '../../components/DraftGuard';
import { useDraftAutosave } from '../../hooks/useDraftAutosave';
import { useWriteReflectionText } from '../../hooks/useStudySessions';
import type { StudySession } from '../../models/StudySession';
import { ReflectionField } from './ReflectionField';

/** Edits an ended session's reflection. Every change is saved as it is typed, unless it leaves no text. */
export function ReflectionEditor({
  session,
  onClose,
}: {
  session: StudySession;
  onClose(): void;
}): ReactElement {
  const autosave = useDraftAutosave();
  const writeText = useWriteReflectionText(session.id);
  const [text, setText] = useState(session.reflection || session.reflectionDraft);
  const isBlank = text.trim() === '';

  function changeText(nextText: string): void {
    setText(nextText);
    autosave.scheduleWrite(() => writeText({ type: 'saveReflection', text: nextText }));
  }

  async function finishEditing(): Promise<void> {
    changeText(text);
    if (await autosave.flushWrite()) onClose();
  }

  return (
    <>
      <DraftGuard autosave={autosave} />
      <ReflectionField
        value={text}
        hint="Changes are saved as you type."
        hasBlankError={isBlank}
        onChangeText={changeText}
      />
      <Button label="Done" isDisabled={isBlank} onPress={() => void finishEditing()} />
    </>
  );
}

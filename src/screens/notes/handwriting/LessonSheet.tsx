import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/modals/Sheet';
import { LessonField } from '../editor/LessonField';

interface LessonSheetProps {
  initialValue: string;
  onChange(lessonText: string): void;
  onClose(): void;
}

function LessonForm({ initialValue, onChange, onClose }: LessonSheetProps): ReactElement {
  const [value, setValue] = useState(initialValue);

  function changeValue(nextValue: string): void {
    setValue(nextValue);
    onChange(nextValue);
  }

  return (
    <>
      <LessonField value={value} onChange={changeValue} />
      <Button label="Done" onPress={onClose} />
    </>
  );
}

/** The lesson changes the note as it is typed, so closing the sheet loses nothing. */
export function LessonSheet(props: LessonSheetProps): ReactElement {
  return (
    <Sheet title="Takeaway" subtitle="Typed, so that you can search for it later" onClose={props.onClose}>
      <LessonForm {...props} />
    </Sheet>
  );
}

import type { ReactElement, Ref } from 'react';
import type { TextInput } from 'react-native';

import { AppTextInput } from '../../../components/AppTextInput';
import { LessonCard } from '../../../components/LessonCard';
import { LESSON_LABEL } from '../../../constants/labels';

interface LessonFieldProps {
  value: string;
  onChange(lessonText: string): void;
  onFocus?(): void;
  ref?: Ref<TextInput>;
}

export function LessonField({ value, onChange, onFocus, ref }: LessonFieldProps): ReactElement {
  return (
    <LessonCard label={LESSON_LABEL}>
      <AppTextInput
        ref={ref}
        label={LESSON_LABEL}
        variant="lesson"
        placeholder="One thing to remember this week"
        value={value}
        multiline
        scrollEnabled={false}
        onFocus={onFocus}
        onChangeText={onChange}
      />
    </LessonCard>
  );
}

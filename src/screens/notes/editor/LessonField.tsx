import type { ReactElement, Ref } from 'react';
import type { TextInput } from 'react-native';

import { AppTextInput } from '../../../components/AppTextInput';
import { LessonCard } from '../../../components/LessonCard';

const LABEL = 'What I’m taking away';

interface LessonFieldProps {
  value: string;
  onChange(lessonText: string): void;
  onFocus?(): void;
  ref?: Ref<TextInput>;
}

export function LessonField({ value, onChange, onFocus, ref }: LessonFieldProps): ReactElement {
  return (
    <LessonCard label={LABEL}>
      <AppTextInput
        ref={ref}
        label={LABEL}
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

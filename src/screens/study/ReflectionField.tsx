import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TextField } from '../../components/TextField';
import { TEXT_VARIANTS } from '../../constants/typography';

const MIN_LINE_COUNT = 7;

interface ReflectionFieldProps {
  value: string;
  hint?: string;
  hasBlankError: boolean;
  onChangeText(text: string): void;
}

export function ReflectionField({ hasBlankError, ...fieldProps }: ReflectionFieldProps): ReactElement {
  return (
    <TextField
      label="Your reflection"
      placeholder="A line is enough."
      variant="note"
      multiline
      error={hasBlankError ? 'Write a few words first. One line is enough.' : null}
      style={styles.input}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: TEXT_VARIANTS.note.lineHeight * MIN_LINE_COUNT, textAlignVertical: 'top' },
});

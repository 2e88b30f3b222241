import { useState, type ReactElement } from 'react';

import { Button } from '../Button';
import { TextField } from '../TextField';
import { Sheet } from './Sheet';

interface TextPromptFormProps {
  label: string;
  submitLabel: string;
  maxLength: number;
  initialValue?: string;
  placeholder?: string;
  error?: string | null;
  isSubmitting?: boolean;
  /** Receives the trimmed, non-empty text. The caller closes the sheet once it is stored. */
  onSubmit(value: string): void;
}

function TextPromptForm({
  submitLabel,
  initialValue = '',
  isSubmitting,
  onSubmit,
  ...fieldProps
}: TextPromptFormProps): ReactElement {
  const [value, setValue] = useState(initialValue);
  const isBlank = value.trim() === '';

  function submitValue(): void {
    if (!isBlank && !isSubmitting) onSubmit(value.trim());
  }

  return (
    <>
      <TextField
        {...fieldProps}
        autoFocus
        value={value}
        onChangeText={setValue}
        returnKeyType="done"
        onSubmitEditing={submitValue}
      />
      <Button label={submitLabel} isDisabled={isBlank} isLoading={isSubmitting} onPress={submitValue} />
    </>
  );
}

/** Asks for one line of text, such as a name. */
export function TextPromptSheet({
  title,
  onClose,
  ...formProps
}: TextPromptFormProps & { title: string; onClose(): void }): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <TextPromptForm {...formProps} />
    </Sheet>
  );
}

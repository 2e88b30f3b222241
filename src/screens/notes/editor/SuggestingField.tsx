import { useState, type ReactElement } from 'react';

import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { Stack } from '../../../components/Stack';
import { TextField } from '../../../components/TextField';
import { toNameKey } from '../../../domain/text/normalizeText';

interface SuggestingFieldProps {
  label: string;
  placeholder: string;
  initialValue: string;
  suggestions: string[];
  error?: string | null;
  onChange(value: string): void;
  onBlur?(): void;
}

/** A one-line field with chips for the suggestions that contain what is typed. */
export function SuggestingField({
  initialValue,
  suggestions,
  onChange,
  ...fieldProps
}: SuggestingFieldProps): ReactElement {
  const [value, setValue] = useState(initialValue);
  const valueKey = toNameKey(value);
  const offeredValues = suggestions.filter(
    (suggestion) => toNameKey(suggestion) !== valueKey && toNameKey(suggestion).includes(valueKey),
  );

  function changeValue(nextValue: string): void {
    setValue(nextValue);
    onChange(nextValue);
  }

  return (
    <Stack gap="xs">
      <TextField
        {...fieldProps}
        value={value}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={changeValue}
      />
      {offeredValues.length > 0 && (
        <ChipRow>
          {offeredValues.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => changeValue(suggestion)} />
          ))}
        </ChipRow>
      )}
    </Stack>
  );
}

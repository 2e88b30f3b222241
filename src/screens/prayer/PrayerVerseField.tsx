import { type ReactElement, useState } from 'react';

import { TextField } from '../../components/TextField';

interface PrayerVerseFieldProps {
  text: string;
  /** Shown once the field loses focus. */
  error: string | null;
  onChangeText(text: string): void;
}

export function PrayerVerseField({ text, error, onChangeText }: PrayerVerseFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextField
      label="Verse"
      placeholder="James 1:5"
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      value={text}
      error={isFocused ? null : error}
      onChangeText={onChangeText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  );
}

import { type ReactElement, useState } from 'react';

import { TextField } from '../../components/TextField';
import { formatReferences } from '../../domain/references/formatReferences';
import { parseReferenceField } from '../../domain/references/parseReferenceField';
import type { VerseRef } from '../../models/VerseRef';

interface PrayerVerseFieldProps {
  initialRef: VerseRef | null;
  /** Receives null while the text is empty or invalid. */
  onChange(ref: VerseRef | null): void;
  onValidityChange(isValid: boolean): void;
}

function getVerseError(text: string): string | null {
  if (text.trim() === '') return null;
  const refCount = parseReferenceField(text).length;
  if (refCount === 0) return 'Try a book, chapter and verse, like James 1:5.';
  return refCount > 1 ? 'Choose one passage. Others can go in the prayer itself.' : null;
}

export function PrayerVerseField({
  initialRef,
  onChange,
  onValidityChange,
}: PrayerVerseFieldProps): ReactElement {
  const [text, setText] = useState(initialRef ? formatReferences([initialRef]) : '');
  const [isFocused, setIsFocused] = useState(false);

  function changeText(changedText: string): void {
    const isValid = getVerseError(changedText) === null;
    setText(changedText);
    onValidityChange(isValid);
    onChange((isValid && parseReferenceField(changedText)[0]) || null);
  }

  return (
    <TextField
      label="Verse"
      placeholder="James 1:5"
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      value={text}
      error={isFocused ? null : getVerseError(text)}
      onChangeText={changeText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  );
}

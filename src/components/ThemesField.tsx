import { useState, type ReactElement } from 'react';

import { getDistinctNames, toNameKey } from '../domain/text/normalizeText';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { Stack } from './Stack';
import { TextField } from './TextField';

const MAX_THEME_LENGTH = 60;

interface ThemesFieldProps {
  initialThemes: string[];
  /** Offered as chips, filtered by the typed text. */
  suggestions: string[];
  /** Called on every keystroke with the typed theme included, so that an unconfirmed one is kept. */
  onChange(themes: string[]): void;
}

export function ThemesField({ initialThemes, suggestions, onChange }: ThemesFieldProps): ReactElement {
  const [themes, setThemes] = useState(initialThemes);
  const [typedText, setTypedText] = useState('');
  const themeKeys = new Set(themes.map(toNameKey));
  const offeredThemes = suggestions.filter(
    (theme) => !themeKeys.has(toNameKey(theme)) && toNameKey(theme).includes(toNameKey(typedText)),
  );

  function updateField(nextThemes: string[], nextTypedText: string): void {
    setThemes(nextThemes);
    setTypedText(nextTypedText);
    onChange(getDistinctNames([...nextThemes, nextTypedText]));
  }

  function changeTypedText(text: string): void {
    const parts = text.split(',');
    updateField(getDistinctNames([...themes, ...parts.slice(0, -1)]), parts.at(-1)?.trimStart() ?? '');
  }

  return (
    <Stack gap="xs">
      <TextField
        label="Themes"
        placeholder="Grace, hope, waiting…"
        value={typedText}
        maxLength={MAX_THEME_LENGTH}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={changeTypedText}
        onSubmitEditing={() => updateField(getDistinctNames([...themes, typedText]), '')}
      />
      {themes.length > 0 && (
        <ChipRow isWrapping>
          {themes.map((theme) => (
            <Chip
              key={theme}
              label={theme}
              accessibilityLabel={`Remove theme ${theme}`}
              trailingIcon="x"
              isSelected
              onPress={() =>
                updateField(
                  themes.filter((other) => other !== theme),
                  typedText,
                )
              }
            />
          ))}
        </ChipRow>
      )}
      {offeredThemes.length > 0 && (
        <ChipRow>
          {offeredThemes.map((theme) => (
            <Chip
              key={theme}
              label={theme}
              accessibilityLabel={`Add theme ${theme}`}
              icon="plus"
              onPress={() => updateField(getDistinctNames([...themes, theme]), '')}
            />
          ))}
        </ChipRow>
      )}
    </Stack>
  );
}

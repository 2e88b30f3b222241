import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { TEXT_VARIANTS, type TextVariant } from '../constants/typography';
import { useAppTheme } from '../hooks/useAppTheme';

export interface AppTextInputProps extends TextInputProps {
  /** Names the field for screen readers. */
  label: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A themed input without a frame. */
export function AppTextInput({
  label,
  variant = 'input',
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const { colors, colorScheme } = useAppTheme();
  const { fontFamily, fontSize, lineHeight } = TEXT_VARIANTS[variant];
  // iOS misplaces the text of a single-line input that has a lineHeight.
  const fontStyle = inputProps.multiline ? { fontFamily, fontSize, lineHeight } : { fontFamily, fontSize };
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={colorScheme}
      textAlignVertical={inputProps.multiline ? 'top' : 'center'}
      {...inputProps}
      style={[styles.input, fontStyle, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, includeFontPadding: false, outlineStyle: 'solid', outlineWidth: 0 },
});

import { useState, type ReactElement, type ReactNode } from 'react';

import { RADIUS, SIZES, SPACING } from '../constants/dimensions';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Row, Stack } from './Stack';

interface TextFieldProps extends AppTextInputProps {
  hint?: string;
  /** Replaces `hint`. */
  error?: string | null;
  /** A control at the end of the frame. */
  trailing?: ReactNode;
}

/** A framed input with its label above and its hint or error below. */
export function TextField({ hint, error, trailing, style, ...inputProps }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const message = error ?? hint;
  useAnnouncement(error);
  return (
    <Stack gap="xs">
      <AppText aria-hidden variant="captionMedium" color="textSecondary">
        {inputProps.label}
      </AppText>
      <Row gap="none" style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <AppTextInput
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {trailing}
      </Row>
      {message ? (
        <AppText
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'error' : 'textSecondary'}
        >
          {message}
        </AppText>
      ) : null}
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    borderRadius: RADIUS.button,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  input: { flex: 1, minHeight: SIZES.button, paddingHorizontal: SPACING.md },
  multiline: { minHeight: 2 * SIZES.button, paddingTop: SPACING.md, paddingBottom: SPACING.md },
}));

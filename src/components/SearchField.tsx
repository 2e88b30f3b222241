import type { ReactElement } from 'react';

import { RADIUS, SIZES, SPACING } from '../constants/dimensions';
import { BAR_MAX_FONT_SCALE } from '../constants/typography';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';

interface SearchFieldProps extends AppTextInputProps {
  value: string;
  onChangeText(text: string): void;
}

/** A search box with a clear button, for a header or the top of a list. */
export function SearchField({ style, ...inputProps }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const isEmpty = inputProps.value === '';
  return (
    <Row gap="none" style={styles.frame}>
      {isEmpty && <Icon name="search" />}
      <AppTextInput
        variant="body"
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        {...inputProps}
        style={[styles.input, isEmpty && styles.besideIcon, style]}
      />
      {!isEmpty && <IconButton icon="x" label="Clear" onPress={() => inputProps.onChangeText('')} />}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.button,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minHeight: SIZES.touchTarget },
  besideIcon: { paddingHorizontal: SPACING.sm },
}));

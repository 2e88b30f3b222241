import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { AppTextInput } from '../AppTextInput';
import { BodyText } from '../BodyText';
import { SIZES } from '../../constants/dimensions';
import type { VerseRef } from '../../models/VerseRef';
import type { BodyInput } from './useBodyInput';

const MIN_HEIGHT = 160;

interface BodyFieldProps {
  label: string;
  placeholder: string;
  input: BodyInput;
  onOpenReference(refs: VerseRef[]): void;
}

/** A plain input while typing, since spans in an input take no taps, and text with links otherwise. */
export function BodyField({ label, placeholder, input, onOpenReference }: BodyFieldProps): ReactElement {
  const { text } = input.state;
  if (input.isTyping) {
    return (
      <AppTextInput
        {...input.inputProps}
        label={label}
        variant="note"
        placeholder={placeholder}
        autoFocus
        multiline
        scrollEnabled={false}
        style={styles.body}
      />
    );
  }
  return (
    <View style={styles.body}>
      {text !== '' && (
        <BodyText body={text} onOpenReference={onOpenReference} onPressLine={input.startTyping} />
      )}
      <Pressable
        role="button"
        aria-label="Continue writing"
        onPress={() => input.startTyping(text.length)}
        style={styles.remainder}
      >
        {text === '' && (
          <AppText variant="note" color="textSecondary">
            {placeholder}
          </AppText>
        )}
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, minHeight: MIN_HEIGHT },
  remainder: { flexGrow: 1, minHeight: SIZES.touchTarget },
});

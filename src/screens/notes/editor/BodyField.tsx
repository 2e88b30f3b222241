import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { AppTextInput } from '../../../components/AppTextInput';
import { BodyText } from '../../../components/BodyText';
import { SIZES } from '../../../constants/dimensions';
import type { VerseRef } from '../../../models/VerseRef';
import type { BodyInput } from './useBodyInput';

const PLACEHOLDER = 'Write what you hear…';
const MIN_HEIGHT = 160;

interface BodyFieldProps {
  input: BodyInput;
  onOpenReference(refs: VerseRef[]): void;
}

/** A plain input while typing, since spans in an input take no taps, and text with links otherwise. */
export function BodyField({ input, onOpenReference }: BodyFieldProps): ReactElement {
  const { text } = input.state;
  if (input.isTyping) {
    return (
      <AppTextInput
        {...input.inputProps}
        label="Note"
        variant="note"
        placeholder={PLACEHOLDER}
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
            {PLACEHOLDER}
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

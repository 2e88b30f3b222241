import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FLOATING_SHADOW, RADIUS, SPACING } from '../constants/dimensions';
import { useBottomInset } from '../hooks/useBottomInset';
import { registerFloatingButton } from '../stores/snackbarStore';
import { Button, type ButtonProps } from './Button';

/** A screen's main action. Set `hasFloatingButton` on the list beneath it. */
export function FloatingButton(
  props: Pick<ButtonProps, 'label' | 'icon' | 'onPress' | 'accessibilityLabel'>,
): ReactElement {
  const bottomInset = useBottomInset();
  useFocusEffect(registerFloatingButton);
  return <Button {...props} style={[styles.button, { bottom: bottomInset + SPACING.lg }]} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    paddingRight: SPACING.xl,
    borderRadius: RADIUS.card,
    boxShadow: FLOATING_SHADOW,
  },
});

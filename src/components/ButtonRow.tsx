import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SPACING } from '../constants/dimensions';
import { Button, type ButtonProps } from './Button';
import { Row } from './Stack';

const MIN_BUTTON_WIDTH = 120;

/** Buttons of equal width, side by side. They stack when the text is too large for that. */
export function ButtonRow({ buttons }: { buttons: ButtonProps[] }): ReactElement {
  const flexBasis = MIN_BUTTON_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row isWrapping>
      {buttons.map((button, index) => (
        <Button key={index} {...button} style={[styles.button, { flexBasis }]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: SPACING.xs } });

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/dimensions';
import { Button, type ButtonProps } from './Button';
import { Row } from './Stack';

/** Buttons that share the width of a row. They stack when their labels do not fit side by side. */
export function ButtonRow({ buttons }: { buttons: ButtonProps[] }): ReactElement {
  return (
    <Row isWrapping>
      {buttons.map((button, index) => (
        <Button key={index} {...button} style={styles.button} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACING.sm },
});

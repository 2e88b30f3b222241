import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';
import { SectionLabel } from './SectionLabel';
import { Stack } from './Stack';

interface ListGroupProps {
  children: ReactNode;
  label?: string;
  tone?: 'plain' | 'primary';
}

/** Rows in one bordered card, with dividers between them and an optional label above. */
export function ListGroup({ children, label, tone }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Stack gap="sm">
      {label !== undefined && <SectionLabel>{label}</SectionLabel>}
      <Card tone={tone} style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider isInset />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, padding: 0, overflow: 'hidden' } });

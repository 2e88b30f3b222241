import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { CardLabel } from './CardLabel';
import { Row, Stack } from './Stack';

interface RecentQueryListProps {
  queries: readonly string[];
  onSelect(query: string): void;
  onClear(): void;
}

export function RecentQueryList({ queries, onSelect, onClear }: RecentQueryListProps): ReactElement | null {
  if (queries.length === 0) return null;
  return (
    <Stack gap="none">
      <Row style={styles.heading}>
        <CardLabel>Recent searches</CardLabel>
        <Button
          label="Clear"
          accessibilityLabel="Clear recent searches"
          variant="link"
          size="small"
          onPress={onClear}
        />
      </Row>
      <ChipRow isWrapping>
        {queries.map((query) => (
          <Chip key={query} label={query} icon="clock" onPress={() => onSelect(query)} />
        ))}
      </ChipRow>
    </Stack>
  );
}

const styles = StyleSheet.create({ heading: { justifyContent: 'space-between' } });

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SPACING } from '../../constants/dimensions';
import { formatReferences } from '../../domain/references/formatReferences';
import { useOpenReader } from '../../hooks/useOpenReader';
import type { VerseRef } from '../../models/VerseRef';

/** Offers the passage that a query names. Renders nothing for none. */
export function PassageLink({ refs = [] }: { refs?: VerseRef[] }): ReactElement | null {
  const openReader = useOpenReader();
  if (refs.length === 0) return null;
  return (
    <View style={styles.link}>
      <ListGroup tone="primary">
        <ListRow
          icon="book-open"
          tone="solid"
          title={`Read ${formatReferences(refs)}`}
          onPress={() => openReader(refs)}
        />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({ link: { marginVertical: SPACING.sm } });

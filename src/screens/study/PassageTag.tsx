import type { ReactElement } from 'react';

import { Row } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { formatReferences } from '../../domain/references/formatReferences';
import { useOpenReader } from '../../hooks/useOpenReader';
import type { VerseRef } from '../../models/VerseRef';

/** A session's passages, which open in the reader. */
export function PassageTag({ passages }: { passages: VerseRef[] }): ReactElement {
  const openReader = useOpenReader();
  const label = formatReferences(passages);
  return (
    <Row>
      <Tag
        tone="primary"
        icon="book-open"
        label={label}
        accessibilityLabel={`Read ${label}`}
        onPress={() => openReader(passages)}
      />
    </Row>
  );
}

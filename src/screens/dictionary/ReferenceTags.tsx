import type { ReactElement, ReactNode } from 'react';

import { ChipRow } from '../../components/ChipRow';
import { Tag } from '../../components/Tag';
import { formatReferences } from '../../domain/references/formatReferences';
import { useOpenReader } from '../../hooks/useOpenReader';
import type { VerseRef } from '../../models/VerseRef';

/** A link per reference, followed by `children`. */
export function ReferenceTags({ refs, children }: { refs: VerseRef[]; children?: ReactNode }): ReactElement {
  const openReader = useOpenReader();
  return (
    <ChipRow isWrapping>
      {refs.map((ref, index) => (
        <Tag
          key={index}
          tone="primary"
          label={formatReferences([ref], 'short')}
          accessibilityLabel={formatReferences([ref])}
          onPress={() => openReader([ref])}
        />
      ))}
      {children}
    </ChipRow>
  );
}

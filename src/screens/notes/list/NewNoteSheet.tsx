import type { ReactElement } from 'react';

import { ActionSheet } from '../../../components/modals/ActionSheet';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function NewNoteSheet({ folderId, onClose }: { folderId?: string; onClose(): void }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ActionSheet
      title="New note"
      onClose={onClose}
      actions={[
        {
          title: 'Typed',
          subtitle: 'Verses become links as you write',
          icon: 'type',
          onPress: () => navigation.navigate('NoteEditor', { kind: 'typed', folderId }),
        },
        {
          title: 'Handwritten',
          subtitle: 'With a finger or a stylus',
          icon: 'pen-tool',
          onPress: () => navigation.navigate('NoteEditor', { kind: 'handwritten', folderId }),
        },
      ]}
    />
  );
}

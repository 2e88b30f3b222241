import type { ReactElement } from 'react';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useHasNotes } from '../../hooks/useHasNotes';

export function FirstNoteCard(): ReactElement | null {
  const navigation = useAppNavigation();
  if (useHasNotes().data !== false) return null;
  return (
    <ListGroup tone="primary">
      <ListRow
        icon="edit-3"
        tone="solid"
        title="Write your first note"
        subtitle="What you take away from a sermon comes back to you here."
        onPress={() => navigation.navigate('NoteEditor')}
      />
    </ListGroup>
  );
}

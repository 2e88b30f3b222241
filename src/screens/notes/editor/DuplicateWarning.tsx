import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/modals/Sheet';
import { Stack } from '../../../components/Stack';
import { formatNoteCaption } from '../../../domain/notes/formatNoteCaption';
import { getNoteTitle } from '../../../domain/notes/getNoteTitle';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import type { DuplicateNote } from '../../../models/DuplicateNote';

export function DuplicateWarning({
  duplicate,
  onClose,
}: {
  duplicate: DuplicateNote;
  onClose(): void;
}): ReactElement {
  const navigation = useAppNavigation();
  const currentDate = useCurrentDate();

  function openDuplicate(): void {
    onClose();
    navigation.push('NoteDetail', { noteId: duplicate.id });
  }

  return (
    <Sheet title="This looks like a duplicate" onClose={onClose}>
      <AppText color="textSecondary">
        What you pasted is {duplicate.similarity === 1 ? 'the same' : 'almost the same'} as a note you already
        have.
      </AppText>
      <ListGroup>
        <ListRow
          icon="copy"
          tone="accent"
          title={getNoteTitle(duplicate)}
          subtitle={formatNoteCaption(duplicate, currentDate)}
        />
      </ListGroup>
      <Stack gap="xs">
        <Button label="Open that note" onPress={openDuplicate} />
        <Button label="Carry on" variant="quiet" onPress={onClose} />
      </Stack>
    </Sheet>
  );
}

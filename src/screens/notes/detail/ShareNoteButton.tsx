import { useState, type ReactElement } from 'react';

import { ActionSheet } from '../../../components/modals/ActionSheet';
import { HeaderButton } from '../../../components/ScreenHeader';
import { formatNoteText } from '../../../domain/export/formatNoteText';
import { useShareNotePdf } from '../../../hooks/useNoteExport';
import { useShareText } from '../../../hooks/useShareText';
import type { Note } from '../../../models/Note';

export function ShareNoteButton({ note }: { note: Note }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { shareText } = useShareText();
  const pdfMutation = useShareNotePdf();
  const isHandwritten = note.kind === 'handwritten';
  return (
    <>
      <HeaderButton
        icon="share"
        label="Share"
        isDisabled={pdfMutation.isPending}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ActionSheet
          title="Share this note"
          onClose={() => setIsSheetOpen(false)}
          actions={[
            {
              title: 'As a PDF',
              subtitle: isHandwritten ? 'With your handwritten pages' : 'To print or to keep',
              icon: 'file-text',
              onPress: () => pdfMutation.mutate(note),
            },
            {
              title: 'As text',
              subtitle: isHandwritten ? 'Only the details and your takeaway' : 'For a message or an email',
              icon: 'message-square',
              onPress: () => shareText(formatNoteText(note)),
            },
          ]}
        />
      )}
    </>
  );
}

import type { ReactElement } from 'react';

import { ActionSheet } from '../../components/modals/ActionSheet';

const PHRASES = [
  'Praying for you all today',
  'So glad to be reading with you',
  'Keep going, one day at a time',
  'Grace and peace to you today',
];

interface EncouragementSheetProps {
  onSendPhrase(phrase: string): void;
  onWriteOwnWords(): void;
  onClose(): void;
}

export function EncouragementSheet({
  onSendPhrase,
  onWriteOwnWords,
  onClose,
}: EncouragementSheetProps): ReactElement {
  return (
    <ActionSheet
      title="Send encouragement"
      subtitle="One tap sends it to the group."
      actions={[
        ...PHRASES.map(
          (phrase) =>
            ({ icon: 'sun', tone: 'accent', title: phrase, onPress: () => onSendPhrase(phrase) }) as const,
        ),
        { icon: 'edit-3', title: 'Use my own words', onPress: onWriteOwnWords },
      ]}
      onClose={onClose}
    />
  );
}

import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';

const EMPTY_STATES = {
  active: {
    icon: 'heart',
    title: 'What’s on your heart?',
    message: 'Write it down, come back to it, and one day record how it was answered.',
  },
  answered: {
    icon: 'sun',
    title: 'Answers will gather here',
    message: 'When a prayer is answered, open it and tap Record answer.',
  },
  private: {
    icon: 'unlock',
    title: 'No private prayers yet',
    message: 'A private prayer stays hidden everywhere in Sheaf until you unlock it.',
  },
} as const;

interface EmptyPrayerListProps {
  filter: keyof typeof EMPTY_STATES;
  onStartPrayer(): void;
}

export function EmptyPrayerList({ filter, onStartPrayer }: EmptyPrayerListProps): ReactElement {
  return (
    <EmptyState {...EMPTY_STATES[filter]}>
      <Button
        icon="plus"
        label="New prayer"
        variant={filter === 'answered' ? 'tonal' : 'primary'}
        onPress={onStartPrayer}
      />
    </EmptyState>
  );
}

import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { StrongId } from '../../models/Lexicon';
import { Button } from '../Button';

export function OccurrencesButton({ strongId }: { strongId: StrongId }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Button
      variant="tonal"
      icon="list"
      label="Every verse with this word"
      onPress={() => navigation.push('WordOccurrences', { strongId })}
    />
  );
}

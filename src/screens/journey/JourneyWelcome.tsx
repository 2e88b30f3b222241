import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function JourneyWelcome(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="compass"
      title="Your journey gathers here"
      message="The lessons you write down, the themes you return to and the prayers you see answered will appear as you go."
    >
      <Button icon="edit-3" label="Write a note" onPress={() => navigation.navigate('NoteEditor')} />
      <Button variant="link" label="Start a prayer" onPress={() => navigation.navigate('PrayerEditor')} />
    </EmptyState>
  );
}

import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScrollContent } from '../../../components/ScrollContent';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { BackupForm } from './BackupForm';

export function BackupScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [savedFileName, setSavedFileName] = useState<string | null>(null);
  if (savedFileName === null) return <BackupForm onSaved={setSavedFileName} />;

  return (
    <Screen header={<ScreenHeader title="Back up" />}>
      <ScrollContent>
        <EmptyState
          icon="check"
          title="Your backup is saved"
          message={`Keep ${savedFileName} somewhere other than this phone, and its password somewhere you’ll find it.`}
        >
          <Button label="Done" onPress={() => navigation.goBack()} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useAppTheme } from '../../hooks/useAppTheme';

const FAILURES = {
  newerJournal: {
    icon: 'download-cloud',
    title: 'Please update Sheaf',
    message:
      'Your journal was saved by a newer version of Sheaf. It is safe and unchanged, and will open after the update.',
  },
  unreadableJournal: {
    icon: 'alert-circle',
    title: 'Your journal couldn’t be opened',
    message:
      'Sheaf has left it exactly as it was. Check that your phone has free space, then try again. Please don’t delete the app, as your journal is stored inside it.',
  },
  crash: {
    icon: 'alert-circle',
    title: 'Something went wrong',
    message: 'Your notes, prayers and drafts are safe.',
  },
} as const;

interface FailureScreenProps {
  failure: keyof typeof FAILURES;
  onRetry(): void;
}

export function FailureScreen({ failure, onRetry }: FailureScreenProps): ReactElement {
  const { colorScheme } = useAppTheme();
  useEffect(() => hideSplashScreen(), []);
  return (
    <Screen>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <ScrollContent>
        <EmptyState {...FAILURES[failure]}>
          <Button label="Try again" onPress={onRetry} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

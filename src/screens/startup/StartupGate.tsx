import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { NewerSchemaError } from '../../database/prepareJournalDatabase';
import { useStartup } from '../../hooks/useStartup';
import { restartApp } from '../../stores/launchStore';
import { FailureScreen } from './FailureScreen';

/** Renders `children` once the fonts, settings and journal are ready. The splash screen shows until then. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const { error, isSuccess } = useStartup();

  useEffect(() => {
    if (isSuccess) hideSplashScreen();
  }, [isSuccess]);

  if (error) {
    const failure = error instanceof NewerSchemaError ? 'newerJournal' : 'unreadableJournal';
    return <FailureScreen failure={failure} onRetry={restartApp} />;
  }
  return isSuccess ? children : null;
}

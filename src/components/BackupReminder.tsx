import type { ReactElement } from 'react';

import { useAppNavigation } from '../hooks/useAppNavigation';
import { useBackupReminder } from '../hooks/useBackup';
import { Notice } from './Notice';

/** Renders nothing until changes have gone a month without a backup. */
export function BackupReminder(): ReactElement | null {
  const navigation = useAppNavigation();
  const { isDue, dismissReminder } = useBackupReminder();
  if (!isDue) return null;
  return (
    <Notice
      icon="shield"
      message="Some of what you’ve written is only on this phone. A backup keeps it safe."
      actions={[
        { label: 'Not now', onPress: dismissReminder },
        { label: 'Back up', onPress: () => navigation.navigate('Backup') },
      ]}
    />
  );
}

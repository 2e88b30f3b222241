import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/modals/ConfirmSheet';
import { Notice } from '../../../components/Notice';
import { Screen, ScreenFooter } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScrollContent } from '../../../components/ScrollContent';
import { summarizeBackup } from '../../../domain/backup/summarizeBackup';
import { useAuthenticationMethod } from '../../../hooks/useAuthentication';
import { useRestoreBackup } from '../../../hooks/useRestore';
import type { BackupContent } from '../../../models/Backup';
import { BackupSummaryGroup } from './BackupSummaryGroup';
import { getBackupErrorMessage } from './getBackupErrorMessage';
import { ProgressStatus } from './ProgressStatus';

const FAILURE_MESSAGE =
  'The backup couldn’t be restored, and nothing has changed. Check your phone’s storage and try again.';

export function RestoreReviewStep({ content }: { content: BackupContent }): ReactElement {
  const [progress, setProgress] = useState(0);
  const [isConfirming, setIsConfirming] = useState(false);
  const restoration = useRestoreBackup(setProgress);
  const hasNoPasscode = useAuthenticationMethod() === 'none';
  const summary = summarizeBackup(content);

  const footer = (
    <ScreenFooter>
      {restoration.error && (
        <Notice tone="error" message={getBackupErrorMessage(restoration.error, FAILURE_MESSAGE)} />
      )}
      {restoration.isPending ? (
        <ProgressStatus label="Restoring your journal…" fraction={progress} />
      ) : (
        <Button label="Restore this backup" onPress={() => setIsConfirming(true)} />
      )}
    </ScreenFooter>
  );

  return (
    <Screen header={<ScreenHeader title="Restore" />} footer={footer}>
      <ScrollContent>
        {hasNoPasscode && summary.hasPrivatePrayers && (
          <Notice
            tone="accent"
            icon="key"
            title="This phone has no passcode"
            message="Your private prayers will be restored, but stay hidden until you set a passcode in your phone’s Settings."
          />
        )}
        {hasNoPasscode && content.settings.appLock === true && (
          <Notice
            icon="unlock"
            message="The app lock will be off, because it needs a passcode on this phone."
          />
        )}
        <BackupSummaryGroup summary={summary} />
      </ScrollContent>
      {isConfirming && (
        <ConfirmSheet
          title="Replace everything on this phone?"
          message="The notes, prayers and settings in Sheaf now will be replaced by this backup. This can’t be undone."
          confirmLabel="Replace and restore"
          isDestructive
          onConfirm={() => {
            setProgress(0);
            restoration.mutate(content);
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

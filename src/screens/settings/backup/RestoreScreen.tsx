import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScrollContent } from '../../../components/ScrollContent';
import { useIsPasscodeMissing } from '../../../hooks/useBackup';
import { usePickBackup } from '../../../hooks/useRestore';
import type { BackupContent } from '../../../models/Backup';
import { getBackupErrorMessage } from './getBackupErrorMessage';
import { MissingPasscodeNotice } from './MissingPasscodeNotice';
import { RestorePasswordStep } from './RestorePasswordStep';
import { RestoreReviewStep } from './RestoreReviewStep';

const FAILURE_MESSAGE = 'That file couldn’t be read. If it’s stored online, download it first.';

export function RestoreScreen(): ReactElement {
  const picking = usePickBackup();
  const isPasscodeMissing = useIsPasscodeMissing();
  const [content, setContent] = useState<BackupContent | null>(null);

  if (content) return <RestoreReviewStep content={content} />;
  if (picking.data) {
    return (
      <RestorePasswordStep
        backup={picking.data}
        onOpened={setContent}
        onChooseAnother={() => picking.mutate()}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title="Restore" />}>
      <ScrollContent>
        {isPasscodeMissing && <MissingPasscodeNotice />}
        {picking.error && (
          <Notice tone="error" message={getBackupErrorMessage(picking.error, FAILURE_MESSAGE)} />
        )}
        <EmptyState
          icon="rotate-ccw"
          title="Bring your journal back"
          message="Choose a backup made with Sheaf. You’ll see what it holds before anything changes."
        >
          <Button
            label="Choose a file"
            icon="folder"
            isLoading={picking.isPending}
            isDisabled={isPasscodeMissing}
            onPress={() => picking.mutate()}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Screen, ScreenFooter } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScrollContent } from '../../../components/ScrollContent';
import { useOpenBackup } from '../../../hooks/useRestore';
import type { BackupContent } from '../../../models/Backup';
import type { PickedBackup } from '../../../services/backup/createRestoreService';
import { getBackupErrorMessage } from './getBackupErrorMessage';
import { PasswordField } from './PasswordField';

const FAILURE_MESSAGE = 'That backup couldn’t be opened. Close your other apps and try again.';

interface RestorePasswordStepProps {
  backup: PickedBackup;
  onOpened(content: BackupContent): void;
  onChooseAnother(): void;
}

export function RestorePasswordStep({
  backup,
  onOpened,
  onChooseAnother,
}: RestorePasswordStepProps): ReactElement {
  const [password, setPassword] = useState('');
  const opening = useOpenBackup(backup);

  function submitPassword(): void {
    if (password !== '' && !opening.isPending) opening.mutate(password, { onSuccess: onOpened });
  }

  return (
    <Screen
      header={<ScreenHeader title="Restore" />}
      footer={
        <ScreenFooter>
          <Button
            label="Open backup"
            isDisabled={password === ''}
            isLoading={opening.isPending}
            onPress={submitPassword}
          />
        </ScreenFooter>
      }
    >
      <ScrollContent>
        <ListGroup>
          <ListRow
            icon="file"
            title={backup.fileName}
            subtitle="Choose another file"
            onPress={onChooseAnother}
          />
        </ListGroup>
        <PasswordField
          label="Password"
          hint="The one you chose when you made this backup"
          error={opening.error && getBackupErrorMessage(opening.error, FAILURE_MESSAGE)}
          value={password}
          onChangeText={setPassword}
          autoFocus
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submitPassword}
        />
      </ScrollContent>
    </Screen>
  );
}

import type { ReactElement } from 'react';

import { Notice } from '../../../components/Notice';
import { BACKUP_ERROR_MESSAGES } from './getBackupErrorMessage';

export function MissingPasscodeNotice(): ReactElement {
  return (
    <Notice
      tone="accent"
      icon="key"
      title="This phone needs a passcode"
      message={`Sheaf has to confirm that it’s you first. ${BACKUP_ERROR_MESSAGES.noPasscode}`}
    />
  );
}

import { useState, type ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { ConfirmSheet } from '../../../components/modals/ConfirmSheet';
import { Notice } from '../../../components/Notice';
import { Screen, ScreenFooter } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScrollContent } from '../../../components/ScrollContent';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsPasscodeMissing } from '../../../hooks/useBackup';
import { useEraseJournal } from '../../../hooks/useRestore';
import { getBackupErrorMessage } from './getBackupErrorMessage';
import { MissingPasscodeNotice } from './MissingPasscodeNotice';
import { useLastBackupCaption } from './useLastBackupCaption';

const FAILURE_MESSAGE = 'Your data couldn’t be erased, and nothing has changed. Please try again.';

export function EraseScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const erasure = useEraseJournal();
  const isPasscodeMissing = useIsPasscodeMissing();
  const lastBackupCaption = useLastBackupCaption();

  const footer = (
    <ScreenFooter>
      {erasure.error && (
        <Notice tone="error" message={getBackupErrorMessage(erasure.error, FAILURE_MESSAGE)} />
      )}
      <Button
        label="Erase all data"
        variant="danger"
        isLoading={erasure.isPending}
        isDisabled={isPasscodeMissing}
        onPress={() => setIsConfirming(true)}
      />
    </ScreenFooter>
  );

  return (
    <Screen header={<ScreenHeader title="Erase all data" />} footer={footer}>
      <ScrollContent>
        {isPasscodeMissing && <MissingPasscodeNotice />}
        <AppText color="textSecondary">
          Sheaf will be as it was when you first installed it. Only a backup can bring your journal back.
        </AppText>
        <ListGroup>
          <ListRow
            icon="shield"
            title="Back up first"
            subtitle={lastBackupCaption}
            onPress={() => navigation.navigate('Backup')}
          />
        </ListGroup>
        <ListGroup label="What is erased">
          <ListRow
            icon="edit-3"
            tone="neutral"
            title="Notes and prayers"
            subtitle="With handwriting, drafts, private prayers and the trash"
          />
          <ListRow
            icon="book-open"
            tone="neutral"
            title="Reading and settings"
            subtitle="Highlights, plans, reflections and reminders"
          />
          <ListRow
            icon="users"
            tone="neutral"
            title="Your place in groups"
            subtitle="Your name and posts stay with each group. Leave a group first to say goodbye."
          />
        </ListGroup>
      </ScrollContent>
      {isConfirming && (
        <ConfirmSheet
          title="Erase everything?"
          message="Every note and prayer on this phone will be gone. This can’t be undone."
          confirmLabel="Erase everything"
          isDestructive
          onConfirm={() => erasure.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, type TextInput } from 'react-native';

import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { ConfirmSheet } from '../../../components/modals/ConfirmSheet';
import { Notice } from '../../../components/Notice';
import { Screen, ScreenFooter } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScrollContent } from '../../../components/ScrollContent';
import { Row } from '../../../components/Stack';
import { MIN_PASSWORD_LENGTH, validateBackupPassword } from '../../../domain/backup/validateBackupPassword';
import {
  useCreateBackup,
  useIsPasscodeMissing,
  useRecordBackup,
  type BackupRequest,
} from '../../../hooks/useBackup';
import type { CreatedBackup } from '../../../services/backup/createBackupService';
import { getBackupErrorMessage } from './getBackupErrorMessage';
import { MissingPasscodeNotice } from './MissingPasscodeNotice';
import { PasswordField } from './PasswordField';
import { ProgressStatus } from './ProgressStatus';
import { useLastBackupCaption } from './useLastBackupCaption';

const FAILURE_MESSAGE = 'The backup couldn’t be saved. Check your phone’s storage and try again.';

export function BackupForm({ onSaved }: { onSaved(fileName: string): void }): ReactElement {
  const [password, setPassword] = useState('');
  const [repetition, setRepetition] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [progress, setProgress] = useState(0);
  const [sharedBackup, setSharedBackup] = useState<CreatedBackup | null>(null);
  const repetitionInput = useRef<TextInput>(null);
  const creation = useCreateBackup(setProgress);
  const recording = useRecordBackup();
  const isPasscodeMissing = useIsPasscodeMissing();
  const lastBackupCaption = useLastBackupCaption();
  const validation = validateBackupPassword(password, repetition);

  function submitForm(destination: BackupRequest['destination']): void {
    setIsSubmitted(true);
    if (validation !== 'ok') return;
    Keyboard.dismiss();
    setProgress(0);
    creation.mutate(
      { destination, password },
      {
        onSuccess: (backup) => {
          if (destination === 'shareSheet') setSharedBackup(backup);
          else if (backup) onSaved(backup.fileName);
        },
      },
    );
  }

  const footer = (
    <ScreenFooter>
      {creation.error && (
        <Notice tone="error" message={getBackupErrorMessage(creation.error, FAILURE_MESSAGE)} />
      )}
      {creation.isPending ? (
        <ProgressStatus label="Preparing your backup…" fraction={progress} />
      ) : (
        <Row isWrapping>
          <Button
            label="Share"
            icon="share"
            variant="tonal"
            style={styles.button}
            isDisabled={isPasscodeMissing}
            onPress={() => submitForm('shareSheet')}
          />
          <Button
            label="Save"
            icon="download"
            style={styles.button}
            isDisabled={isPasscodeMissing}
            onPress={() => submitForm('directory')}
          />
        </Row>
      )}
    </ScreenFooter>
  );

  return (
    <Screen header={<ScreenHeader title="Back up" />} footer={footer}>
      <ScrollContent>
        {isPasscodeMissing && <MissingPasscodeNotice />}
        <ListGroup>
          <ListRow
            icon="shield"
            title={lastBackupCaption}
            subtitle="One file holds your whole journal, private prayers included. Only its password opens it."
          />
        </ListGroup>
        <PasswordField
          label="Password"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters. Sheaf can’t reset it.`}
          error={
            isSubmitted && validation === 'tooShort' ? `Use at least ${MIN_PASSWORD_LENGTH} characters` : null
          }
          value={password}
          onChangeText={setPassword}
          editable={!creation.isPending}
          autoComplete="new-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => repetitionInput.current?.focus()}
        />
        <PasswordField
          ref={repetitionInput}
          label="Password again"
          error={isSubmitted && validation === 'mismatch' ? 'The two passwords don’t match' : null}
          value={repetition}
          onChangeText={setRepetition}
          editable={!creation.isPending}
          autoComplete="new-password"
          returnKeyType="done"
        />
        <Notice
          tone="accent"
          icon="key"
          title="This password can’t be recovered"
          message="Without it nobody can open the backup, not even us. Write it down somewhere safe."
        />
      </ScrollContent>
      {sharedBackup && (
        <ConfirmSheet
          title="Did you save the backup?"
          message="Sheaf can’t see what happened after you tapped Share. Say yes only if the file was saved or sent."
          confirmLabel="Yes, it’s saved"
          cancelLabel="No, not yet"
          onConfirm={() =>
            recording.mutate(sharedBackup.createdAt, { onSuccess: () => onSaved(sharedBackup.fileName) })
          }
          onClose={() => setSharedBackup(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

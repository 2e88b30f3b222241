import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/dimensions';
import { useAppNavigation } from '../hooks/useAppNavigation';
import type { DraftAutosave } from '../hooks/useDraftAutosave';
import { ConfirmSheet } from './modals/ConfirmSheet';
import { Notice } from './Notice';

/** Shows a failed draft write, and holds back leaving the screen until the draft is written. Place it above the scrolling content. */
export function DraftGuard({ autosave }: { autosave: DraftAutosave }): ReactElement {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  async function leaveAfterWrite(action: NavigationAction): Promise<void> {
    if (await autosave.flushWrite()) navigation.dispatch(action);
    else setBlockedAction(action);
  }

  async function leaveWithoutWrite(action: NavigationAction): Promise<void> {
    await autosave.cancelWrite();
    navigation.dispatch(action);
  }

  usePreventRemove(autosave.status === 'pending' || autosave.status === 'failed', ({ data }) => {
    void leaveAfterWrite(data.action);
  });

  return (
    <>
      {autosave.status === 'failed' && (
        <View style={styles.notice}>
          <Notice
            tone="error"
            message="Your latest changes aren’t saved yet. They’re still here, and Sheaf will keep trying. Your phone may be out of space."
          />
        </View>
      )}
      {blockedAction && (
        <ConfirmSheet
          title="Your latest changes aren’t saved"
          message="If you leave now, they will be lost. Free some space on your phone and Sheaf will save them."
          confirmLabel="Leave without saving"
          cancelLabel="Keep writing"
          isDestructive
          onConfirm={() => void leaveWithoutWrite(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { margin: SPACING.sm } });

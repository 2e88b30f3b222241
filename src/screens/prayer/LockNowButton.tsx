import type { ReactElement } from 'react';

import { HeaderChip } from '../../components/HeaderChip';
import { lockPrivatePrayers, useIsPrivateUnlocked } from '../../hooks/usePrivateUnlock';
import { showSnackbar } from '../../stores/snackbarStore';

function lockNow(): void {
  lockPrivatePrayers();
  showSnackbar({ message: 'Private prayers are locked' });
}

/** A header button that is present only while private prayers are unlocked. */
export function LockNowButton(): ReactElement | null {
  return useIsPrivateUnlocked() ? (
    <HeaderChip trailingIcon="lock" label="Lock now" onPress={lockNow} />
  ) : null;
}

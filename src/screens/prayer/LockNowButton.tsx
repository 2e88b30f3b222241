import type { ReactElement } from 'react';

import { HeaderButton } from '../../components/ScreenHeader';
import { lockPrivatePrayers, useIsPrivateUnlocked } from '../../hooks/usePrivateUnlock';
import { showSnackbar } from '../../stores/snackbarStore';

function lockNow(): void {
  lockPrivatePrayers();
  showSnackbar({ message: 'Private prayers are locked' });
}

/** A header button that is present only while private prayers are unlocked. */
export function LockNowButton(): ReactElement | null {
  return useIsPrivateUnlocked() ? <HeaderButton icon="unlock" label="Lock now" onPress={lockNow} /> : null;
}

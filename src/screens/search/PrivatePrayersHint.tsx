import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { AuthenticationNotice } from '../../components/lock/AuthenticationNotice';
import { lockPrivatePrayers, useIsPrivateUnlocked, usePrivateUnlock } from '../../hooks/usePrivateUnlock';

/** Reads the same whether or not a private prayer exists or matches. */
export function PrivatePrayersHint(): ReactElement {
  const { unlockPrivatePrayers, authentication } = usePrivateUnlock();
  const isUnlocked = useIsPrivateUnlocked();
  return (
    <>
      <AuthenticationNotice authentication={authentication} purpose="unlock" />
      <Button
        label={isUnlocked ? 'Lock private prayers' : 'Include private prayers'}
        icon={isUnlocked ? 'unlock' : 'lock'}
        variant="quiet"
        size="small"
        onPress={isUnlocked ? lockPrivatePrayers : unlockPrivatePrayers}
      />
    </>
  );
}

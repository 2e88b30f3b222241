import type { ReactElement } from 'react';

import { useAuthenticationName } from '../../hooks/useAuthentication';
import { usePrivateUnlock } from '../../hooks/usePrivateUnlock';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { AuthenticationNotice } from './AuthenticationNotice';

/** Replaces private content while it is locked. It reads the same whether or not any private prayer exists. */
export function PrivateUnlockPrompt({ title }: { title: string }): ReactElement {
  const { unlockPrivatePrayers, authentication } = usePrivateUnlock();
  const methodName = useAuthenticationName();
  return (
    <EmptyState
      icon="lock"
      title={title}
      message={`Private prayers open with ${methodName}, and lock again when you leave Sheaf.`}
    >
      <AuthenticationNotice authentication={authentication} purpose="unlock" />
      <Button icon="unlock" label="Unlock" onPress={() => unlockPrivatePrayers()} />
    </EmptyState>
  );
}

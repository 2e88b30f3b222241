import { useMutation, useQuery } from '@tanstack/react-query';

import type { AuthenticationMethod } from '../device/Authenticator';
import { dispatchLockEvent } from '../stores/lockStore';
import { useAppStateChange } from './useAppStateChange';
import { useServices } from './useServices';

const METHOD_NAMES: Record<AuthenticationMethod, string> = {
  faceId: 'Face ID',
  touchId: 'Touch ID',
  biometrics: 'your fingerprint or face',
  passcode: 'your passcode',
  none: 'your passcode',
};

export interface Authentication {
  /** Shows the system prompt, and calls `onAuthenticated` only when it succeeds. */
  requireAuthentication(promptMessage: string, onAuthenticated?: () => void): void;
  isPending: boolean;
  /** Why the last attempt did not succeed, for `AuthenticationNotice`. Null after a cancellation. */
  failure: 'noPasscode' | 'failed' | null;
}

/** Undefined until known. The user can change it in the system settings, so it is read on each foreground. */
export function useAuthenticationMethod(): AuthenticationMethod | undefined {
  const { authenticator } = useServices();
  const query = useQuery({
    queryKey: ['authenticationMethod'],
    queryFn: () => authenticator.getMethod(),
    staleTime: 0,
  });
  useAppStateChange((appState) => {
    if (appState === 'active') void query.refetch();
  });
  return query.data;
}

/** The enrolled method as it reads after "with": `Face ID`, `your passcode`. */
export function useAuthenticationName(): string {
  return METHOD_NAMES[useAuthenticationMethod() ?? 'passcode'];
}

export function useAuthentication(): Authentication {
  const { authenticator, clock } = useServices();
  const {
    mutate,
    data: result,
    isError,
    isPending,
  } = useMutation({
    mutationFn: ({ promptMessage }: { promptMessage: string; onAuthenticated?(): void }) =>
      authenticator.authenticate(promptMessage),
    onSuccess: (promptResult, { onAuthenticated }) => {
      if (promptResult !== 'ok') return;
      dispatchLockEvent({ type: 'authenticated', timeMs: clock.getNow().getTime() });
      onAuthenticated?.();
    },
    meta: { errorMessage: null },
  });
  const reportedFailure = result === 'noPasscode' || result === 'failed' ? result : null;

  return {
    requireAuthentication: (promptMessage, onAuthenticated) => {
      if (!isPending) mutate({ promptMessage, onAuthenticated });
    },
    isPending,
    failure: isError ? 'failed' : reportedFailure,
  };
}

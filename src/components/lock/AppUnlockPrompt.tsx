import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { useAuthentication, useAuthenticationName } from '../../hooks/useAuthentication';
import { useBackButton } from '../../hooks/useBackButton';
import { hideSnackbar } from '../../stores/snackbarStore';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Stack } from '../Stack';
import { AuthenticationNotice } from './AuthenticationNotice';

export function AppUnlockPrompt(): ReactElement {
  const authentication = useAuthentication();
  const methodName = useAuthenticationName();

  function unlockApp(): void {
    authentication.requireAuthentication('Unlock Sheaf');
  }

  const handleLock = useEffectEvent(() => {
    Keyboard.dismiss();
    hideSnackbar();
    unlockApp();
  });

  // Prompts once per lock. Prompting on each foreground would loop, since a prompt leaves the foreground.
  useEffect(() => handleLock(), []);
  // Back must not pop the screens beneath the lock.
  useBackButton(() => BackHandler.exitApp());

  return (
    <>
      <Stack gap="xs">
        <AppText role="heading" variant="title" color="onHeader" isCentered>
          Sheaf is locked
        </AppText>
        <AppText color="onHeader" isCentered>
          Unlock with {methodName} to continue.
        </AppText>
      </Stack>
      <AuthenticationNotice authentication={authentication} purpose="unlock" />
      <Button variant="header" icon="unlock" label="Unlock" onPress={unlockApp} />
    </>
  );
}

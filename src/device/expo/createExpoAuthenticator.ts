import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import type { AuthenticationMethod, Authenticator } from '../Authenticator';
import type { SystemPromptTracker } from '../SystemPromptTracker';

const CANCEL_ERRORS: LocalAuthenticationError[] = ['user_cancel', 'system_cancel', 'app_cancel'];

// isEnrolledAsync is false on a phone that has only a passcode, so this reads the enrolled level.
async function getMethod(): Promise<AuthenticationMethod> {
  const level = await getEnrolledLevelAsync();
  if (level === SecurityLevel.NONE) return 'none';
  if (level === SecurityLevel.SECRET) return 'passcode';
  if (Platform.OS !== 'ios') return 'biometrics';
  const types = await supportedAuthenticationTypesAsync();
  return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? 'faceId' : 'touchId';
}

export function createExpoAuthenticator(promptTracker: SystemPromptTracker): Authenticator {
  return {
    getMethod,
    async authenticate(promptMessage) {
      if ((await getMethod()) === 'none') return 'noPasscode';
      const result = await promptTracker.trackPrompt(() =>
        authenticateAsync({ promptMessage, disableDeviceFallback: false }),
      );
      if (result.success) return 'ok';
      return CANCEL_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
    },
  };
}

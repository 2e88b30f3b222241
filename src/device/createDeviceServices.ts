import Constants from 'expo-constants';
import { getRandomValues, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { AppServices } from './AppServices';
import { systemClock } from './Clock';
import { createAndroidAppBlocker } from './expo/createAndroidAppBlocker';
import { createExpoAuthenticator } from './expo/createExpoAuthenticator';
import { createExpoFileService } from './expo/createExpoFileService';
import { createExpoNotificationScheduler } from './expo/createExpoNotificationScheduler';
import { createIosAppBlocker } from './expo/createIosAppBlocker';
import { createStoreTipService } from './expo/createStoreTipService';
import { expoConnectivity } from './expo/expoConnectivity';
import { expoScreenPrivacy } from './expo/expoScreenPrivacy';
import { expoSecureStorage } from './expo/expoSecureStorage';
import { openExpoDatabases } from './expo/openExpoDatabases';
import { quickCryptoSubtle } from './expo/quickCryptoSubtle';
import { SystemDateTimePicker } from './expo/SystemDateTimePicker';
import { SystemPromptTracker } from './SystemPromptTracker';

export function createDeviceServices(): AppServices {
  const promptTracker = new SystemPromptTracker();
  const createAppBlocker = Platform.OS === 'ios' ? createIosAppBlocker : createAndroidAppBlocker;
  return {
    ...openExpoDatabases(),
    clock: systemClock,
    randomSource: {
      createId: () => randomUUID(),
      getRandomBytes: (count) => getRandomValues(new Uint8Array(count)),
    },
    subtle: quickCryptoSubtle,
    systemPromptTracker: promptTracker,
    authenticator: createExpoAuthenticator(promptTracker),
    notificationScheduler: createExpoNotificationScheduler(promptTracker, systemClock),
    secureStorage: expoSecureStorage,
    fileService: createExpoFileService(promptTracker),
    screenPrivacy: expoScreenPrivacy,
    connectivity: expoConnectivity,
    appBlocker: createAppBlocker(promptTracker),
    tipService: createStoreTipService(promptTracker),
    apiBaseUrl: Constants.expoConfig?.extra?.apiBaseUrl ?? null,
    appVersion: Constants.expoConfig?.version ?? '',
    DateTimePicker: SystemDateTimePicker,
  };
}

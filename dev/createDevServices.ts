import { z } from 'zod';

import packageJson from '../package.json';
import type { AppServices } from '../src/device/AppServices';
import { SystemPromptTracker } from '../src/device/SystemPromptTracker';
import { FakeScreenPrivacy } from '../test/fakes/FakeScreenPrivacy';
import { webCrypto } from '../test/fakes/webCrypto';
import { BrowserAppBlocker } from './device/BrowserAppBlocker';
import { BrowserClock } from './device/BrowserClock';
import { browserConnectivity } from './device/browserConnectivity';
import { BrowserDateTimePicker } from './device/BrowserDateTimePicker';
import { BrowserFileService } from './device/BrowserFileService';
import { BrowserNotificationScheduler } from './device/BrowserNotificationScheduler';
import { browserSecureStorage } from './device/browserSecureStorage';
import { createBrowserAuthenticator } from './device/createBrowserAuthenticator';
import { createBrowserTipService } from './device/createBrowserTipService';
import { openBrowserDatabases } from './openBrowserDatabases';

/** Without its parameter, each prompt opens as a dialog. */
const urlParametersSchema = z
  .object({
    /** The clock's start, such as `2027-01-11T09:00`. */
    now: z.string(),
    /** The group API's address, or `none` for a build without one. */
    api: z.string(),
    auth: z.enum(['ok', 'cancelled', 'failed']),
    /** `none` is a phone without a passcode. */
    authMethod: z.enum(['faceId', 'touchId', 'biometrics', 'passcode', 'none']),
    notifications: z.enum(['granted', 'denied']),
    /** `granted` also selects two apps. */
    blocker: z.enum(['granted', 'denied', 'unavailable']),
    files: z.enum(['cancelled', 'truncated', 'failed']),
    tip: z.enum(['ok', 'cancelled', 'failed']),
  })
  .partial();

declare global {
  interface Window {
    /** For the browser console and for Playwright. */
    sheafDev: AppServices & {
      clock: BrowserClock;
      notificationScheduler: BrowserNotificationScheduler;
      fileService: BrowserFileService;
      screenPrivacy: FakeScreenPrivacy;
      appBlocker: BrowserAppBlocker;
    };
  }
}

export function createDevServices(searchParams: URLSearchParams): AppServices {
  const parameters = urlParametersSchema.parse(Object.fromEntries(searchParams));
  const clock = new BrowserClock(parameters.now ?? null);
  const promptTracker = new SystemPromptTracker();
  const apiBaseUrl = parameters.api ?? process.env.EXPO_PUBLIC_GROUP_API_URL ?? 'none';

  window.sheafDev = {
    ...openBrowserDatabases(),
    clock,
    ...webCrypto,
    systemPromptTracker: promptTracker,
    authenticator: createBrowserAuthenticator(promptTracker, parameters.authMethod, parameters.auth),
    notificationScheduler: new BrowserNotificationScheduler(promptTracker, clock, parameters.notifications),
    secureStorage: browserSecureStorage,
    fileService: new BrowserFileService(promptTracker, parameters.files),
    screenPrivacy: new FakeScreenPrivacy(),
    connectivity: browserConnectivity,
    appBlocker: new BrowserAppBlocker(promptTracker, parameters.blocker),
    tipService: createBrowserTipService(promptTracker, parameters.tip),
    apiBaseUrl: apiBaseUrl === 'none' ? null : apiBaseUrl,
    appVersion: packageJson.version,
    DateTimePicker: BrowserDateTimePicker,
  };
  return window.sheafDev;
}

import type { AppServices } from '../src/device/AppServices';
import { SystemPromptTracker } from '../src/device/SystemPromptTracker';
import { createTestDatabase, openAssetDatabase } from './createTestDatabase';
import { FakeAppBlocker } from './fakes/FakeAppBlocker';
import { FakeAuthenticator } from './fakes/FakeAuthenticator';
import { FakeClock } from './fakes/FakeClock';
import { FakeConnectivity } from './fakes/FakeConnectivity';
import { FakeDateTimePicker } from './fakes/FakeDateTimePicker';
import { FakeFileService } from './fakes/FakeFileService';
import { FakeNotificationScheduler } from './fakes/FakeNotificationScheduler';
import { FakeScreenPrivacy } from './fakes/FakeScreenPrivacy';
import { FakeTipService } from './fakes/FakeTipService';
import { InMemorySecureStorage } from './fakes/InMemorySecureStorage';
import { webCrypto } from './fakes/webCrypto';

export interface TestServices extends AppServices {
  clock: FakeClock;
  authenticator: FakeAuthenticator;
  notificationScheduler: FakeNotificationScheduler;
  secureStorage: InMemorySecureStorage;
  fileService: FakeFileService;
  screenPrivacy: FakeScreenPrivacy;
  connectivity: FakeConnectivity;
  appBlocker: FakeAppBlocker;
  tipService: FakeTipService;
}

/** The services of a fresh install: fakes, the bundled texts and a journal that is not yet migrated. */
export function createTestServices(overrides: Partial<TestServices> = {}): TestServices {
  const systemPromptTracker = overrides.systemPromptTracker ?? new SystemPromptTracker();
  return {
    journalDatabase: createTestDatabase(),
    scriptureDatabase: openAssetDatabase('scripture.db'),
    lexiconDatabase: openAssetDatabase('lexicon.db'),
    clock: new FakeClock(),
    ...webCrypto,
    systemPromptTracker,
    authenticator: new FakeAuthenticator(systemPromptTracker),
    notificationScheduler: new FakeNotificationScheduler(),
    secureStorage: new InMemorySecureStorage(),
    fileService: new FakeFileService(),
    screenPrivacy: new FakeScreenPrivacy(),
    connectivity: new FakeConnectivity(),
    appBlocker: new FakeAppBlocker(),
    tipService: new FakeTipService(),
    apiBaseUrl: null,
    appVersion: '1.0.0',
    DateTimePicker: FakeDateTimePicker,
    ...overrides,
  };
}

import { AppState } from 'react-native';

import { SystemPromptTracker } from '../SystemPromptTracker';
import { createAndroidAppBlocker } from './createAndroidAppBlocker';

type SettingsPage = 'usageAccess' | 'overlay';

let mockState: { pagesToAllow: SettingsPage[]; openedPages: SettingsPage[]; blockedPackageNames: string[] };
let handleFocus: () => void;

function mockIsAllowed(page: SettingsPage): boolean {
  return mockState.openedPages.includes(page) && mockState.pagesToAllow.includes(page);
}

async function mockOpenSettings(page: SettingsPage): Promise<void> {
  mockState.openedPages.push(page);
  handleFocus();
}

jest.mock('expo', () => ({
  requireNativeModule: () => ({
    isSupported: () => true,
    hasUsageAccess: () => mockIsAllowed('usageAccess'),
    canDrawOverlays: () => mockIsAllowed('overlay'),
    openUsageAccessSettings: () => mockOpenSettings('usageAccess'),
    openOverlaySettings: () => mockOpenSettings('overlay'),
    startBlocking: async (packageNames: string[]) => (mockState.blockedPackageNames = packageNames),
  }),
}));

const blocker = createAndroidAppBlocker(new SystemPromptTracker());

beforeEach(() => {
  mockState = { pagesToAllow: ['usageAccess', 'overlay'], openedPages: [], blockedPackageNames: [] };
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    handleFocus = () => listener('active');
    return { remove: () => undefined };
  });
});

test('is granted once both settings are on', async () => {
  expect(await blocker.requestPermission()).toBe('granted');
});

test('does not ask for the overlay after usage access was refused', async () => {
  mockState.pagesToAllow = [];
  expect(await blocker.requestPermission()).toBe('denied');
  expect(mockState.openedPages).toEqual(['usageAccess']);
});

test('blocks the stored selection', async () => {
  await blocker.requestPermission();
  if (blocker.appPicker.kind === 'list') await blocker.appPicker.setSelectedAppIds(['com.example.video']);
  await blocker.startBlocking(new Date(2027, 0, 11));
  expect(mockState.blockedPackageNames).toEqual(['com.example.video']);
});

test('rejects blocking without the permission', async () => {
  await expect(blocker.startBlocking(new Date(2027, 0, 11))).rejects.toThrow('permission is undetermined');
});

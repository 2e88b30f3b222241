import * as LocalAuthentication from 'expo-local-authentication';

import { SystemPromptTracker } from '../SystemPromptTracker';
import { createExpoAuthenticator } from './createExpoAuthenticator';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const { authenticateAsync, getEnrolledLevelAsync } = jest.mocked(LocalAuthentication);
const promptTracker = new SystemPromptTracker();
const authenticator = createExpoAuthenticator(promptTracker);

beforeEach(() => {
  getEnrolledLevelAsync.mockResolvedValue(LocalAuthentication.SecurityLevel.SECRET);
  authenticateAsync.mockResolvedValue({ success: true });
});

test('authenticates on a phone that has only a passcode', async () => {
  expect(await authenticator.getMethod()).toBe('passcode');
  expect(await authenticator.authenticate('Unlock')).toBe('ok');
});

test('reports a phone without a passcode', async () => {
  getEnrolledLevelAsync.mockResolvedValue(LocalAuthentication.SecurityLevel.NONE);
  expect(await authenticator.authenticate('Unlock')).toBe('noPasscode');
});

test.each([
  ['user_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
  ['lockout', 'failed'],
] as const)('maps %s to %s', async (error, expectedResult) => {
  authenticateAsync.mockResolvedValue({ success: false, error });
  expect(await authenticator.authenticate('Unlock')).toBe(expectedResult);
});

test('marks the prompt as open only until it rejects', async () => {
  authenticateAsync.mockImplementation(async () => {
    throw new Error(`isPromptOpen: ${promptTracker.isPromptOpen()}`);
  });
  await expect(authenticator.authenticate('Unlock')).rejects.toThrow('isPromptOpen: true');
  expect(promptTracker.isPromptOpen()).toBe(false);
});

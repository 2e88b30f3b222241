import AsyncStorage from '@react-native-async-storage/async-storage';

import { loadSettings, updateSettings, useSettingsStore } from './settingsStore';

beforeEach(async () => {
  await AsyncStorage.clear();
  await loadSettings();
});

test('keeps the valid fields when one stored field is invalid', async () => {
  await AsyncStorage.setItem('sheaf.settings', JSON.stringify({ theme: 'neon', appLock: true }));
  await loadSettings();
  expect(useSettingsStore.getState()).toMatchObject({ theme: 'system', appLock: true });
});

test('reverts a change whose write fails', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk is full'));
  await expect(updateSettings({ theme: 'dark' })).rejects.toThrow('disk is full');
  expect(useSettingsStore.getState().theme).toBe('system');
});

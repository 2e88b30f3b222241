import { settingsSchema } from '../models/Settings';
import { createPersistedStore } from './createPersistedStore';

export const {
  useStore: useSettingsStore,
  loadState: loadSettings,
  updateState: updateSettings,
} = createPersistedStore('sheaf.settings', settingsSchema);

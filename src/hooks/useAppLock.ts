import { useSettingsStore } from '../stores/settingsStore';
import { type Authentication, useAuthentication } from './useAuthentication';
import { useUpdateSettings } from './useUpdateSettings';

interface AppLock {
  isEnabled: boolean;
  /** Authenticates first. `onChanged` is called once the setting is stored. */
  setEnabled(isEnabled: boolean, onChanged?: () => void): void;
  authentication: Authentication;
}

export function useAppLock(): AppLock {
  const authentication = useAuthentication();
  const updateSettings = useUpdateSettings();

  return {
    isEnabled: useSettingsStore((settings) => settings.appLock),
    setEnabled: (isEnabled, onChanged) =>
      authentication.requireAuthentication(isEnabled ? 'Turn on the app lock' : 'Turn off the app lock', () =>
        updateSettings.mutate({ appLock: isEnabled }, { onSuccess: () => onChanged?.() }),
      ),
    authentication,
  };
}

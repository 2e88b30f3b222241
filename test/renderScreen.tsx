import { act, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { App } from '../src/App';
import { prepareJournalDatabase } from '../src/database/prepareJournalDatabase';
import type { RepositoryContext } from '../src/database/RepositoryContext';
import type { RootStackParams, TabParams } from '../src/models/routes/RootStackParams';
import type { Settings } from '../src/models/Settings';
import { createRepositoryContext } from '../src/services/createRepositoryContext';
import { loadSettings, updateSettings } from '../src/stores/settingsStore';
import { createTestServices, type TestServices } from './createTestServices';
import { resetStores } from './resetStores';

type StackRoute = {
  [Name in keyof RootStackParams]: { name: Name; params?: RootStackParams[Name] };
}[keyof RootStackParams];

interface RenderOptions {
  services?: TestServices;
  settings?: Partial<Settings>;
  /** Fills the journal before launch. Its context can write private prayers; the app still starts locked. */
  seed?(context: RepositoryContext): Promise<unknown>;
}

const appStateListeners = new Set<(appState: AppStateStatus) => void>();

beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export async function setAppState(appState: AppStateStatus): Promise<void> {
  AppState.currentState = appState;
  await act(async () => [...appStateListeners].forEach((listener) => listener(appState)));
}

/**
 * Launches the whole app, past its first run, on a tab or on a screen above the tabs. Calling it again
 * with the returned `services` relaunches on the same journal and settings.
 */
export async function renderScreen(
  route: keyof TabParams | StackRoute,
  { services = createTestServices(), settings, seed }: RenderOptions = {},
): Promise<{ services: TestServices; context: RepositoryContext }> {
  if (screen.isDetached !== true) screen.unmount();
  resetStores();
  await loadSettings();
  await updateSettings({ hasCompletedOnboarding: true, ...settings });
  await prepareJournalDatabase(services.journalDatabase);
  const context = { ...createRepositoryContext(services), isPrivateUnlocked: () => true };
  await seed?.(context);

  const routes =
    typeof route === 'string'
      ? [{ name: 'Tabs', params: { screen: route } }]
      : [{ name: 'Tabs', params: { screen: 'Notes' } }, route];
  render(<App services={services} initialState={{ routes }} />);
  await waitFor(() => expect(screen.queryAllByText(/./)).not.toHaveLength(0));
  return { services, context };
}

import { prepareJournalDatabase } from '../src/database/prepareJournalDatabase';
import type { AppServices } from '../src/device/AppServices';
import { createRepositoryContext } from '../src/services/createRepositoryContext';
import { loadSettings, updateSettings } from '../src/stores/settingsStore';
import { seedDemoJournal } from './demo/seedDemoJournal';

declare global {
  interface Window {
    /** For the browser console and for Playwright. */
    sheafPreview: { updateSettings: typeof updateSettings };
  }
}

async function seedEmptyJournal(services: AppServices): Promise<void> {
  await prepareJournalDatabase(services.journalDatabase);
  const entry = await services.journalDatabase.getFirst(
    'SELECT 1 FROM notes UNION ALL SELECT 1 FROM prayers LIMIT 1',
  );
  if (!entry) await seedDemoJournal(createRepositoryContext(services));
}

/** Applies `?onboarded=1`, which skips the first run, and `?demo=1`, which also fills an empty journal. */
export async function preparePreview(services: AppServices, searchParams: URLSearchParams): Promise<void> {
  window.sheafPreview = { updateSettings };
  if (!searchParams.has('onboarded') && !searchParams.has('demo')) return;
  await loadSettings();
  await updateSettings({ hasCompletedOnboarding: true });
  if (searchParams.has('demo')) await seedEmptyJournal(services);
}

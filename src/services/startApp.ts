import { loadAsync as loadFonts } from 'expo-font';

import { FONT_ASSETS } from '../constants/fontAssets';
import { prepareJournalDatabase } from '../database/prepareJournalDatabase';
import type { AppServices } from '../device/AppServices';
import { loadReaderState } from '../stores/readerStore';
import { loadSettings } from '../stores/settingsStore';
import { createBackupDependencies } from './backup/createBackupDependencies';
import { createRestoreService } from './backup/createRestoreService';
import { reportError } from './reportError';

async function openJournal(services: AppServices): Promise<void> {
  await Promise.all([loadSettings(), loadReaderState()]);
  await prepareJournalDatabase(services.journalDatabase);
  await createRestoreService(createBackupDependencies(services)).applyPendingState();
}

/** Does what the first screen needs. The bundled texts open on first use. */
export async function startApp(services: AppServices): Promise<void> {
  const fontLoading = loadFonts(FONT_ASSETS);
  services.fileService
    .clearTemporaryFiles()
    .catch((error) => reportError(error, 'Sheaf couldn’t remove its copies of files that you shared.'));
  try {
    await openJournal(services);
  } finally {
    // The failure screen needs the fonts too.
    await fontLoading;
  }
}

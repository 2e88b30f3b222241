import type { AppServices } from '../src/device/AppServices';
import { loadSettings, updateSettings } from '../src/stores/settingsStore';

declare global {
  interface Window {
    /** For the browser console and for Playwright. */
    sheafPreview: { updateSettings: typeof updateSettings };
  }
}

/** Applies `?onboarded=1`, which skips the first run, and `?demo=1`, which also fills an empty journal. */
export async function preparePreview(_services: AppServices, searchParams: URLSearchParams): Promise<void> {
  window.sheafPreview = { updateSettings };
  if (!searchParams.has('onboarded') && !searchParams.has('demo')) return;
  await loadSettings();
  await updateSettings({ hasCompletedOnboarding: true });
}

import type { Page } from '@playwright/test';

import { pressButton } from './launchApp';

export async function chooseOutlineFile(page: Page, content: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose (a|another) file$/);
  await (
    await fileChooser
  ).setFiles({ name: 'sermons.json', mimeType: 'application/json', buffer: Buffer.from(content) });
}

import { expect, test } from '@playwright/test';

import { launchApp, pressButton } from '../e2e/launchApp';
import { captureScreen } from './captureScreen';

test('first run', async ({ page }) => {
  await launchApp(page, { onboarded: null, authMethod: 'none' });
  await captureScreen(page, 'onboarding-welcome');
  await pressButton(page, 'Get started');
  await captureScreen(page, 'onboarding-lock');
  await pressButton(page, 'Turn on app lock');
  await expect(page.getByText('This phone has no passcode')).toBeVisible();
  await captureScreen(page, 'onboarding-no-passcode');
  await pressButton(page, 'Not now');
  await captureScreen(page, 'onboarding-notifications');
});

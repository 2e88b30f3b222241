import { expect, test } from '@playwright/test';

import { launchApp, openTab, pressButton } from '../e2e/launchApp';
import { captureScreen } from './captureScreen';

test('an empty journal', async ({ page }) => {
  await launchApp(page, { now: '2027-12-02T09:00' });
  await openTab(page, 'Journey');
  await captureScreen(page, 'journey-empty');
  await pressButton(page, /^2027 in review/);
  await captureScreen(page, 'review-empty');
});

test('journey', async ({ page }) => {
  await launchApp(page, { demo: '1' });
  await openTab(page, 'Journey');
  await captureScreen(page, 'journey');
  await page.getByText(/opens on December 1/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'journey-end');
  await pressButton(page, /^Reread all \d+ lessons/);
  await captureScreen(page, 'journey-lessons');
  await pressButton(page, 'Back');
  await pressButton(page, /^Reread all \d+ answered prayers/);
  await captureScreen(page, 'journey-answers');
});

test('year review', async ({ page }) => {
  await launchApp(page, { demo: '1' });
  await openTab(page, 'Journey');
  await pressButton(page, '2026 in review');
  await captureScreen(page, 'review-1-cover');
  const pageNames = ['sermons', 'books', 'themes', 'prayer', 'answers', 'lessons', 'closing'];
  for (const [index, pageName] of pageNames.entries()) {
    await pressButton(page, 'Next page');
    await captureScreen(page, `review-${index + 2}-${pageName}`);
  }
  await pressButton(page, 'Save as PDF');
  const frame = page.locator('iframe');
  await expect(frame).toBeVisible();
  await page.setContent((await frame.getAttribute('srcdoc')) ?? '');
  await page.pdf({ path: 'screenshots/review.pdf', format: 'Letter' });
});

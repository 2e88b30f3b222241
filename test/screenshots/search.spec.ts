import { expect, type Page, test } from '@playwright/test';

import { launchApp, pressButton } from '../e2e/launchApp';
import { captureScreen } from './captureScreen';

async function enterQuery(page: Page, text: string, expectedText: string | RegExp): Promise<void> {
  await page.getByRole('textbox', { name: 'Search or ask' }).fill(text);
  await expect(page.getByText(expectedText).last()).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  await launchApp(page, { demo: '1', auth: 'ok' });
  await pressButton(page, 'Search');
});

test('search', async ({ page }) => {
  await captureScreen(page, 'search-start');
  await enterQuery(page, 'hope', /^Notes ·/);
  await captureScreen(page, 'search-groups');
  await pressButton(page, 'See all in Notes');
  await captureScreen(page, 'search-one-kind');
  await enterQuery(page, 'mount up', /^Highlights ·/);
  await captureScreen(page, 'search-verses');
  await enterQuery(page, 'Romans 8', 'Read Romans 8');
  await captureScreen(page, 'search-passage');
  await enterQuery(page, 'lodgers', 'Nothing found');
  await captureScreen(page, 'search-empty');
  await pressButton(page, 'Include private prayers');
  await expect(page.getByText('Tom and me')).toBeVisible();
  await captureScreen(page, 'search-private');
});

test('search filters', async ({ page }) => {
  for (const [name, choice] of [
    ['book', 'Psalms'],
    ['speaker', 'Pastor Okafor'],
    ['theme', 'Hope'],
    ['date', 'Last year'],
  ] as const) {
    await pressButton(page, `Filter by ${name}`);
    await captureScreen(page, `search-filter-${name}`);
    await pressButton(page, choice);
  }
  await captureScreen(page, 'search-filtered');
});

test('ask', async ({ page }) => {
  await enterQuery(page, 'What did I learn about worry last year?', 'Consider the lilies');
  await captureScreen(page, 'ask-answer');
  await enterQuery(page, 'which prayers were answered in March', 'A friend for Ben');
  await captureScreen(page, 'ask-answered-prayers');
  await pressButton(page, /^A friend for Ben/);
  await pressButton(page, 'Back');
  await enterQuery(page, 'what did Pastor Okafor say about penguins', 'Nothing found in your notes');
  await captureScreen(page, 'ask-empty');
  await enterQuery(page, '', 'Recent searches');
  await captureScreen(page, 'search-recent');
});

import { expect, type Page } from '@playwright/test';

import { openTab, pressButton } from './launchApp';

export async function openPlans(page: Page): Promise<void> {
  await openTab(page, 'Bible');
  await pressButton(page, /plans/i);
  await expect(page.getByRole('heading', { name: 'With a group' })).toBeVisible();
}

export async function fillField(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** From Plans: Mark at a chapter a day, from today. */
export async function startGroup(page: Page, title: string, displayName: string): Promise<void> {
  await pressButton(page, 'Start a group');
  await fillField(page, 'Group name', title);
  await fillField(page, 'Your name', displayName);
  await pressButton(page, 'Choose dates');
  await pressButton(page, 'Create group');
}

export async function readGroupCode(page: Page): Promise<string> {
  const label = await page.getByRole('button', { name: /^Invite with code/ }).getAttribute('aria-label');
  return label!.slice(-6);
}

/** From Plans. */
export async function joinGroup(page: Page, code: string, displayName: string): Promise<void> {
  await pressButton(page, 'Join a group');
  await fillField(page, 'Group code', code);
  await fillField(page, 'Your name', displayName);
  await pressButton(page, 'Join group');
}

export async function sendPost(page: Page, text: string): Promise<void> {
  await fillField(page, 'Your post', text);
  await pressButton(page, 'Send');
  await expect(page.getByRole('textbox', { name: 'Your post' })).toBeEmpty();
}

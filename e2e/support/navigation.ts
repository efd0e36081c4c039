import { expect, type Page } from '@playwright/test';

import type { Login } from '@/dev/demo/logins';

export async function openApp(page: Page) {
  await page.goto(process.env.E2E_PREVIEW_URL);
}

export async function signIn(page: Page, { email, password }: Login) {
  await openApp(page);
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('heading', { name: 'Projects', exact: true })).toBeVisible();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function openProject(page: Page, name = 'Ground floor', tabName?: string) {
  await page.getByRole('button', { name }).click();
  if (tabName) await openTab(page, tabName);
}

/** Screens under the current one stay in the page, so text lookups keep to what is visible. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function waitUntilSynced(page: Page) {
  await expect(page.getByRole('button', { name: 'Sync status: Synced' })).toBeVisible();
}

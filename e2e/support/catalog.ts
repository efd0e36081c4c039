import { expect, type Page } from '@playwright/test';

import { getButton, getField } from './locators';
import { openTab } from './navigation';

type ProfileEntry = {
  code: string;
  formula: string;
  name?: string;
  role?: string;
  scope?: string;
  quantity?: string;
};

export async function openSeries(page: Page, name: string) {
  await openTab(page, 'Catalog');
  await page.getByRole('searchbox', { name: 'Search the catalog' }).fill(name);
  await page.getByRole('button', { name }).first().click();
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

export async function startBlankSeries(page: Page, name: string) {
  await openTab(page, 'Catalog');
  await getButton(page, 'New series').click();
  await page.getByRole('button', { name: 'Blank series' }).click();
  await getField(page, 'Series name').fill(name);
}

/** Fills the open profile sheet. A field that `entry` omits keeps its preset. */
export async function fillProfile(page: Page, entry: ProfileEntry) {
  await getField(page, 'Code').fill(entry.code);
  if (entry.name) await getField(page, 'Piece name').fill(entry.name);
  if (entry.role)
    await page.getByRole('combobox', { name: 'Role' }).selectOption({ label: entry.role });
  if (entry.scope)
    await page
      .getByRole('combobox', { name: 'Where it is used' })
      .selectOption({ label: entry.scope });
  await getField(page, 'Length formula').fill(entry.formula);
  if (entry.quantity) await getField(page, 'Quantity').fill(entry.quantity);
}

import { expect, type Page } from '@playwright/test';

import type { SeedRecord } from '@/dev/demo/seedingApi';

import { getButton } from './locators';
import { openProject, signIn } from './navigation';
import type { TestCompany } from './testCompany';

/** Pushes `records`, signs in and opens the Bar plan tab of "Ground floor". */
export async function openBarPlanTab(page: Page, company: TestCompany, records: SeedRecord[] = []) {
  if (records.length > 0) await company.pushRecords(records);
  await signIn(page, company.admin);
  await openProject(page, 'Ground floor', 'Bar plan');
}

export async function planBars(page: Page) {
  await getButton(page, 'Plan bars').click();
  await expect(getButton(page, 'Start cutting')).toBeVisible();
}

/** Finds the pieces of the bar that the saw view shows. */
export function getSawPieces(page: Page) {
  return page.getByRole('checkbox', { name: /^\d+ mm, / });
}

export async function checkSawPiece(page: Page, index: number) {
  await getSawPieces(page).nth(index).click();
  await expect(getSawPieces(page).nth(index)).toBeChecked();
}

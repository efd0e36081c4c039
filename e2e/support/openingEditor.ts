import { expect, type Page } from '@playwright/test';

import type { OpeningSeed } from '@/dev/demo/buildProjectRecords';

import { getButton, getField } from './locators';
import { openProject, signIn } from './navigation';
import type { TestCompany } from './testCompany';

export type OpeningFields = {
  type?: 'Window' | 'Door' | 'Shutter' | 'Blind' | 'Composite';
  series?: string;
  variant?: string;
  width?: number | string;
  height?: number | string;
  quantity?: number;
  reference?: string;
  room?: string;
  kind?: 'Fixed' | 'Sliding' | 'Hinged';
  hand?: 'left' | 'right';
  diagonals?: [number, number];
  /** Left, right, top and bottom. */
  gaps?: [number, number, number, number];
  notes?: string;
};

/** Seeds a project with `seeds`, signs in and opens it. */
export async function openOpeningsTab(
  page: Page,
  company: TestCompany,
  seeds: OpeningSeed[] = [],
  login = company.admin,
) {
  const project = await company.addProject(seeds);
  await signIn(page, login);
  await openProject(page);
  return project;
}

/** The card on the Openings tab. */
export function getOpeningCard(page: Page, reference: string) {
  return page.getByRole('button', { name: new RegExp(`^${reference} `) });
}

async function fillFields(page: Page, valuesByLabel: Record<string, string | number | undefined>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    if (value !== undefined) await getField(page, label).fill(String(value));
  }
}

/** Fills the open editor. Fields that are not given keep their values. */
export async function fillOpening(page: Page, fields: OpeningFields) {
  const options = { Type: fields.type, Series: fields.series, Variant: fields.variant };
  for (const [name, label] of Object.entries(options)) {
    if (label) await page.getByRole('combobox', { name, exact: true }).selectOption({ label });
  }
  await fillFields(page, {
    Width: fields.width,
    Height: fields.height,
    Qty: fields.quantity,
    Reference: fields.reference,
    Room: fields.room,
  });
  if (fields.kind) await page.getByRole('radio', { name: fields.kind, exact: true }).click();
  if (fields.hand) await page.getByRole('radio', { name: `Hinges ${fields.hand}` }).click();
  if (fields.diagonals) {
    const [first, second] = fields.diagonals;
    await page.getByRole('checkbox', { name: 'Diagonals' }).check();
    await fillFields(page, { 'Diagonal D1': first, 'Diagonal D2': second });
  }
  if (fields.gaps) {
    const [left, right, top, bottom] = fields.gaps;
    await page.getByRole('checkbox', { name: 'Gaps' }).check();
    await fillFields(page, {
      'Left gap': left,
      'Right gap': right,
      'Top gap': top,
      'Bottom gap': bottom,
    });
  }
  if (fields.notes !== undefined) {
    const details = page.getByRole('button', { name: /^Mounting, glazing and notes/ });
    if ((await details.getAttribute('aria-expanded')) !== 'true') await details.click();
    await getField(page, 'Notes').fill(fields.notes);
  }
}

/** Opens the editor from the Openings tab, for a new opening. */
export async function startOpening(page: Page, fields: OpeningFields = {}) {
  await getButton(page, 'Add opening').click();
  await expect(getField(page, 'Width')).toBeVisible();
  await fillOpening(page, fields);
}

export async function openOpening(page: Page, reference: string) {
  await getOpeningCard(page, reference).click();
  await expect(getField(page, 'Width')).toBeVisible();
}

/** Saves, and waits for the editor to close. */
export async function saveOpening(page: Page) {
  await getButton(page, 'Save').click();
  await expect(getField(page, 'Width')).toBeHidden();
}

/** Adds an opening from the Openings tab: by default a fixed window of 1200 x 1400. */
export async function addOpening(page: Page, fields: OpeningFields = {}) {
  await startOpening(page, { width: 1200, height: 1400, ...fields });
  await saveOpening(page);
}

export async function editOpening(page: Page, reference: string, fields: OpeningFields) {
  await openOpening(page, reference);
  await fillOpening(page, fields);
  await saveOpening(page);
}

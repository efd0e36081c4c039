import type { Page } from '@playwright/test';

import { buildProfile, buildSeries } from '@/test/factories';

import { fillProfile, openSeries, startBlankSeries } from './support/catalog';
import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/locators';
import {
  getVisibleText,
  openProject,
  openTab,
  signIn,
  waitUntilSynced,
} from './support/navigation';
import { addOpening } from './support/openingEditor';

const S28_TABLE = [
  { code: 'S281', name: 'Two-track frame, horizontal', formula: 'W' },
  { code: 'S281', name: 'Two-track frame, vertical', formula: 'H' },
  {
    code: 'S282',
    name: 'Sash, horizontal',
    role: 'Sash',
    scope: 'For each sliding section',
    formula: 'Si/2 + 3',
    quantity: '4',
  },
  { code: 'S282', name: 'Sash, vertical', formula: 'Hi - 61' },
  { code: 'S283', name: 'Interlock', role: 'Other', formula: 'Hi - 61', quantity: '2' },
  { code: 'S286', name: 'Drip bar', formula: 'Si', quantity: '1' },
];

async function saveSeries(page: Page, version: number) {
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, `Saved as version ${version}`)).toBeVisible();
  await getButton(page, 'Back').click();
  await openTab(page, 'Projects');
}

/** Gives the labels of one opening's rows in the open list, without its reference. */
async function listRows(page: Page, reference: string) {
  const rows = page.getByRole('row', { name: `, ${reference}:` });
  await expect(rows.first()).toBeVisible();
  const labels = await rows.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
  return labels.map((label) => label.replace(`, ${reference}:`, ':'));
}

test('acceptance 2: a custom series whose frame formula is W gives a frame piece of 1200 mm', async ({
  page,
  company,
}) => {
  await company.addProject();
  await signIn(page, company.admin);
  await startBlankSeries(page, 'Workshop 50');
  await getButton(page, 'Add profile').click();
  await fillProfile(page, { code: 'F1', formula: 'W' });
  await getButton(page, 'Add').click();
  await saveSeries(page, 1);

  await openProject(page);
  await addOpening(page, { series: 'Workshop 50', width: 1200, height: 1400 });
  await openTab(page, 'Cutting list');

  expect(await listRows(page, 'W1')).toEqual(['Frame: 1200 mm, 45°/45°, quantity 2']);
  await waitUntilSynced(page);
});

test('the SODAL S-28 table, entered from blank, gives the cutting list of the official series', async ({
  page,
  company,
}) => {
  await page.setViewportSize({ width: 390, height: 1600 });
  const sections = [{ kind: 'sliding', leaf_count: 2 }];
  await company.addProject([
    { series: 'SODAL S-28 slider, 2 leaves', width_mm: 1200, height_mm: 1000, sections },
  ]);
  await signIn(page, company.admin);

  await startBlankSeries(page, 'Our S-28');
  await getButton(page, 'Add profile').click();
  for (const [index, entry] of S28_TABLE.entries()) {
    await expect(page.getByRole('heading', { name: `Profile ${index + 1}` })).toBeVisible();
    await fillProfile(page, entry);
    await getButton(page, entry === S28_TABLE.at(-1) ? 'Add' : 'Add and next').click();
  }
  await getButton(page, 'Add glass').click();
  await getField(page, 'Width formula').fill('Si/2 - 107');
  await getField(page, 'Height formula').fill('Hi - 171');
  await getButton(page, 'Add').click();
  await saveSeries(page, 1);
  await openProject(page);
  await addOpening(page, { series: 'Our S-28', width: 1200, height: 1000 });
  await openTab(page, 'Cutting list');

  const rows = await listRows(page, 'W2');
  expect(rows).toEqual(await listRows(page, 'W1'));
  expect(rows).toEqual([
    'Two-track frame, horizontal: 1200 mm, 45°/45°, quantity 2',
    'Two-track frame, vertical: 1000 mm, 45°/45°, quantity 2',
    'Sash, vertical: 939 mm, 45°/45°, quantity 4',
    'Sash, horizontal: 603 mm, 45°/45°, quantity 4',
    'Interlock: 939 mm, 90°/90°, quantity 2',
    'Drip bar: 1200 mm, 90°/90°, quantity 1',
  ]);
  await page.getByRole('radio', { name: 'Glass' }).click();
  expect(await listRows(page, 'W2')).toEqual(['Pane 1: 493 by 829 mm, quantity 2']);
  await waitUntilSynced(page);
});

test('the formula keys insert at the cursor, between typed characters', async ({
  page,
  company,
}) => {
  await signIn(page, company.admin);
  await startBlankSeries(page, 'Workshop 50');
  await getButton(page, 'Add profile').click();

  await getButton(page, 'Insert W').click();
  await getButton(page, 'Insert −').click();
  await page.keyboard.type('12');
  await page.keyboard.press('Home');
  await page.keyboard.press('ArrowRight');
  await getButton(page, 'Insert ÷').click();
  await page.keyboard.type('2');

  await expect(getField(page, 'Length formula')).toHaveValue('W ÷ 2 − 12');
});

test.describe('a series in use', () => {
  test.beforeEach(async ({ page, company }) => {
    const series = buildSeries({ profiles: [buildProfile({ formula: 'W - 10' })] });
    await company.pushRecords([['series', series]]);
    await company.addProject([{ series, width_mm: 1200, height_mm: 1400 }]);
    await signIn(page, company.admin);
    await openSeries(page, 'Workshop 50');
  });

  test('changes its openings only through Recalculate', async ({ page }) => {
    await getButton(page, 'Edit').click();
    await page.getByRole('button', { name: 'F1 · Frame' }).click();
    await getField(page, 'Length formula').fill('W - 25');
    await getButton(page, 'Done').click();
    await saveSeries(page, 2);
    await openProject(page, 'Ground floor', 'Cutting list');
    expect(await listRows(page, 'W1')).toEqual(['Frame: 1190 mm, 90°/90°, quantity 2']);

    await openTab(page, 'Openings');
    await getButton(page, 'Recalculate').click();
    await expect(page.getByLabel('F1 · Frame: from 1190 to 1175')).toBeVisible();
    await getButton(page, 'Recalculate 1 opening').click();
    await openTab(page, 'Cutting list');

    await expect(page.getByRole('row', { name: 'Frame, W1: 1175 mm' })).toBeVisible();
    await waitUntilSynced(page);
  });

  test('can be deleted without changing a cutting list', async ({ page }) => {
    await getButton(page, 'Delete series').click();
    await getButton(page, 'Delete').click();
    await expect(getVisibleText(page, 'No series matches')).toBeVisible();

    await openTab(page, 'Projects');
    await openProject(page, 'Ground floor', 'Cutting list');

    expect(await listRows(page, 'W1')).toEqual(['Frame: 1190 mm, 90°/90°, quantity 2']);
    await waitUntilSynced(page);
  });
});

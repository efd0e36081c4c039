import type { Page } from '@playwright/test';

import type { OpeningSeed } from '@/dev/demo/buildProjectRecords';
import { buildSeries } from '@/test/factories';

import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/locators';
import { getVisibleText, openTab } from './support/navigation';
import {
  addOpening,
  editOpening,
  fillOpening,
  getOpeningCard,
  openOpening,
  openOpeningsTab,
  saveOpening,
  startOpening,
} from './support/openingEditor';
import { openCamera } from './support/survey';

const WINDOW: OpeningSeed = {
  series: 'Generic aluminium composite',
  width_mm: 1200,
  height_mm: 1400,
};

function getPieceRow(page: Page, name: RegExp) {
  return page.getByRole('row', { name });
}

async function startComposite(page: Page) {
  await startOpening(page, {
    type: 'Composite',
    series: 'Superior 83 QT',
    width: 3000,
    height: 1400,
  });
  await getButton(page, 'Add section').click();
}

test('acceptance 3: a width of 150 blocks saving with the range', async ({ page, company }) => {
  await openOpeningsTab(page, company);
  await startOpening(page, { width: 150, height: 1400 });
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText('Enter 200 to 6000 mm');
  await expect(getField(page, 'Width')).toBeFocused();
});

test('acceptance 4: diagonals of 1800 and 1806 are out of square', async ({ page, company }) => {
  await openOpeningsTab(page, company);
  await startOpening(page, { width: 1200, height: 1350, diagonals: [1800, 1806] });
  await expect(getVisibleText(page, 'Out of square by 6 mm')).toBeVisible();

  await saveOpening(page);
  await expect(getOpeningCard(page, 'W1')).toContainText('Out of square');
});

test('acceptance 5: sections must add up, and give two mullions', async ({ page, company }) => {
  await openOpeningsTab(page, company);
  await startComposite(page);
  await getField(page, 'Section 1 width').fill('1000');
  await getField(page, 'Section 2 width').fill('1000');
  await getField(page, 'Section 3 width').fill('900');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText(
    'The sections add up to 2900 mm, but the width is 3000 mm',
  );

  await getField(page, 'Section 3 width').fill('1000');
  await saveOpening(page);
  await openTab(page, 'Cutting list');
  await expect(getPieceRow(page, /^Mullion.* 1363 mm.* 2$/)).toBeVisible();
});

test('acceptance 9: a workshop member sees read-only measurements', async ({ page, company }) => {
  await openOpeningsTab(page, company, [WINDOW], await company.addMember('workshop'));
  await openOpening(page, 'W1');

  await expect(getField(page, 'Width')).toHaveValue('1200');
  await expect(getField(page, 'Width')).not.toBeEditable();
  await expect(getField(page, 'Height')).not.toBeEditable();
  await expect(page.getByRole('combobox', { name: 'Series' })).toBeDisabled();
  await expect(getButton(page, 'Save')).toBeHidden();
});

test('a Superior 83 QT composite gives one frame, 2 mullions and its sashes', async ({
  page,
  company,
}) => {
  await openOpeningsTab(page, company);
  await startComposite(page);
  for (const number of [1, 3]) {
    await getButton(page, `Section ${number}: Fixed`).click();
    await page.getByRole('radio', { name: 'Hinged' }).click();
    await getButton(page, 'Done').click();
  }
  await saveOpening(page);
  await openTab(page, 'Cutting list');

  await expect(getPieceRow(page, /^Frame.* 3000 mm.* 2$/)).toBeVisible();
  await expect(getPieceRow(page, /^Frame.* 1400 mm.* 2$/)).toBeVisible();
  await expect(getPieceRow(page, /^Mullion.* 1363 mm.* 2$/)).toBeVisible();
  await expect(getPieceRow(page, /^Sash.* 975 mm.* 4$/)).toBeVisible();
  await expect(getPieceRow(page, /^Sash.* 1369 mm.* 4$/)).toBeVisible();
});

test('field case 8: gaps turn 1200 x 1400 into a frame of 1160 x 1350', async ({
  page,
  company,
}) => {
  await openOpeningsTab(page, company);
  await startOpening(page, { width: 1200, height: 1400, gaps: [20, 20, 20, 30] });
  await expect(getVisibleText(page, 'Frame 1160 × 1350')).toBeVisible();

  await saveOpening(page);
  await expect(getOpeningCard(page, 'W1')).toContainText(/1160 × 1350.*Measured 1200 × 1400/);
});

test('field case 10: reads "1 200" and "1400 mm", and refuses "1.200"', async ({
  page,
  company,
}) => {
  await openOpeningsTab(page, company);
  await startOpening(page, { width: '1.200', height: '1400 mm' });
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter whole millimetres, from 200 to 6000');

  await fillOpening(page, { width: '1 200' });
  await saveOpening(page);
  await expect(getOpeningCard(page, 'W1')).toContainText('1200 × 1400');
});

test('field case 14: the draft survives a kill in the camera', async ({ page, company }) => {
  await openOpeningsTab(page, company);
  await startOpening(page, { width: 1200, height: 1400 });
  await openCamera(page);
  await getButton(page, 'Shutter').click();
  await expect(page.getByLabel('1 photo', { exact: true }).first()).toBeAttached();
  await getButton(page, 'Done').click();
  await openCamera(page);
  await page.reload();

  await expect(getField(page, 'Width')).toHaveValue('1200');
  await expect(getField(page, 'Height')).toHaveValue('1400');
  await saveOpening(page);
  await expect(getOpeningCard(page, 'W1').getByRole('img', { name: '1 photo' })).toBeVisible();
});

test('each further opening takes its digits and 2 taps', async ({ page, company }) => {
  await openOpeningsTab(page, company);
  await startOpening(page, { width: 900, height: 1000, gaps: [10, 10, 10, 10] });
  await fillOpening(page, { kind: 'Hinged', hand: 'left' });
  await page.getByRole('checkbox', { name: 'Gaps' }).uncheck();
  await getButton(page, 'Save and next').click();

  await page.evaluate(() => {
    window.tapCount = 0;
    addEventListener('pointerdown', () => window.tapCount++, true);
    addEventListener('keydown', ({ key }) => /^\d$/.test(key) || window.tapCount++, true);
  });
  for (const [width, height] of [
    ['1200', '1400'],
    ['800', '600'],
  ]) {
    await expect(getField(page, 'Width')).toBeFocused();
    await page.keyboard.type(width);
    await page.keyboard.press('Enter');
    await expect(getField(page, 'Height')).toBeFocused();
    await page.keyboard.type(height);
    await getButton(page, 'Save and next').click();
  }
  await expect(page.getByRole('heading', { name: 'W4' })).toBeVisible();
  expect(await page.evaluate(() => window.tapCount)).toBe(4);

  await getButton(page, 'Close').click();
  await expect(getOpeningCard(page, 'W2')).toContainText('1180 × 1380');
  await expect(getOpeningCard(page, 'W3')).toContainText('780 × 580');
});

test('saving a door without a hand scrolls to its pictures', async ({ page, company }) => {
  await openOpeningsTab(page, company);
  await startOpening(page, { type: 'Door', width: 900, height: 2100 });
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Choose the hinge side')).toBeInViewport();
});

test('remeasuring a cut opening warns, then resets its checks', async ({ page, company }) => {
  await openOpeningsTab(page, company, [{ ...WINDOW, stage: 'assembling' }]);
  await openOpening(page, 'W1');
  await fillOpening(page, { width: 1250 });
  await getButton(page, 'Save').click();

  const warning = page.getByRole('alertdialog');
  await expect(warning.getByLabel(/from 1200 to 1250/)).toBeVisible();
  await expect(warning).not.toContainText('1400');
  await getButton(page, 'Save and reset').click();
  await expect(getOpeningCard(page, 'W1')).toContainText(/1250 × 1400.*To cut/);
});

test('a note on a cut opening keeps its stage', async ({ page, company }) => {
  await openOpeningsTab(page, company, [{ ...WINDOW, stage: 'assembling' }]);
  await editOpening(page, 'W1', { room: 'Attic', notes: 'Sill is loose' });
  await expect(getOpeningCard(page, 'W1')).toContainText(/Attic.*Assembling/);
});

test('Undo brings back a deleted opening', async ({ page, company }) => {
  await openOpeningsTab(page, company);
  await addOpening(page);
  await getButton(page, 'Actions for W1').click();
  await getButton(page, 'Delete').click();
  await expect(getVisibleText(page, 'No openings yet')).toBeVisible();

  await getButton(page, 'Undo').click();
  await expect(getOpeningCard(page, 'W1')).toContainText('1200 × 1400');
});

test('a new opening waits for a series to reach the device', async ({ page, company }) => {
  await page.route('**/catalog/series', (route) => route.fulfill({ json: { records: [] } }));
  await openOpeningsTab(page, company);
  await getButton(page, 'Add opening').click();
  await expect(getVisibleText(page, 'No series on this device yet')).toBeVisible();

  await company.pushRecords([['series', buildSeries()]]);
  await expect(getField(page, 'Width')).toBeVisible();
});

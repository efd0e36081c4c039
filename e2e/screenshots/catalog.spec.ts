import { randomUUID } from 'node:crypto';

import { captureScreen } from '@/e2e/support/captureScreen';
import { fillProfile, openSeries, startBlankSeries } from '@/e2e/support/catalog';
import { expect, test } from '@/e2e/support/fixtures';
import { getButton, getField } from '@/e2e/support/locators';
import { getVisibleText, openProject, openTab, signIn } from '@/e2e/support/navigation';

const LONG_NAME = 'Thermal break 72 with hidden sash and reinforced mullion, for coastal sites';

function copyOfficialSeries(company, name, overrides) {
  return { ...company.getOfficialSeries(name), id: randomUUID(), source: 'custom', ...overrides };
}

/** A tablet shows the calculator beside the table, and has no switch. */
async function showView(page, name) {
  if (page.viewportSize().width < 768) await page.getByRole('radio', { name }).click();
}

test('catalog', async ({ page, company }) => {
  await company.pushRecords([
    [
      'series',
      copyOfficialSeries(company, 'Generic PVC casement', { name: 'Workshop PVC 70', version: 3 }),
    ],
    ['series', copyOfficialSeries(company, 'Generic aluminium composite', { name: LONG_NAME })],
  ]);
  await signIn(page, company.admin);
  await openTab(page, 'Catalog');
  await expect(getVisibleText(page, 'Workshop PVC 70')).toBeVisible();
  await captureScreen(page, 'catalog');

  await getButton(page, 'New series').click();
  await expect(getVisibleText(page, 'Blank series')).toBeVisible();
  await captureScreen(page, 'catalog-new-series');
  await getButton(page, 'Close').click();

  await page.getByRole('searchbox').fill('curtain wall');
  await expect(getVisibleText(page, 'No series matches')).toBeVisible();
  await captureScreen(page, 'catalog-no-results');

  await openSeries(page, LONG_NAME);
  await captureScreen(page, 'series-company');
  await getButton(page, 'Delete series').click();
  await captureScreen(page, 'series-delete');
});

test('official series and its test calculator', async ({ page, company }) => {
  await signIn(page, await company.addMember('workshop'));
  await openSeries(page, 'Superior 83 QT');
  await captureScreen(page, 'series-official');
  await getVisibleText(page, 'Width: Si − 134 + 6 × Mi').scrollIntoViewIfNeeded();
  await captureScreen(page, 'series-official-table');

  await showView(page, 'Test calculator');
  await captureScreen(page, 'series-calculator');
  await getField(page, 'Frame width').fill('2000');
  await getButton(page, 'Add section').click();
  await captureScreen(page, 'series-calculator-sections');
  await page.getByText('975.5, cut 975').scrollIntoViewIfNeeded();
  await captureScreen(page, 'series-calculator-working');
  await getField(page, 'Width 1').fill('110');
  await page.getByText('Invalid length').first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'series-calculator-error');
});

test('series editor from blank', async ({ page, company }) => {
  await signIn(page, company.admin);
  await startBlankSeries(page, 'Slider 28');
  await captureScreen(page, 'series-editor-blank');

  await getButton(page, 'Add profile').click();
  await captureScreen(page, 'series-editor-profile-blank');
  await fillProfile(page, {
    code: 'S282',
    name: 'Sash rail',
    role: 'Sash',
    scope: 'For each sliding section',
    formula: 'Si ÷ 2 + lap',
  });
  await captureScreen(page, 'series-editor-formula-error');
  await getField(page, 'Length formula').fill('Si ÷ 2 + 3');
  await captureScreen(page, 'series-editor-profile');
  await page.getByRole('button', { name: 'What the letters mean' }).click();
  await getVisibleText(page, 'Si, Hi').scrollIntoViewIfNeeded();
  await captureScreen(page, 'series-editor-formula-help');
  await page.getByRole('radio', { name: 'External' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'series-editor-profile-angles');
  await getButton(page, 'Add').click();

  await page.getByText('There is no glass size').scrollIntoViewIfNeeded();
  await captureScreen(page, 'series-editor-omissions');
  await getButton(page, 'Add glass').click();
  await getField(page, 'Width formula').fill('Si/2 - 107');
  await getButton(page, 'More').first().click();
  await captureScreen(page, 'series-editor-pane');
});

test('series editor from a template', async ({ page, company }) => {
  await signIn(page, company.admin);
  await openSeries(page, 'Generic louvre shutter');
  await captureScreen(page, 'series-template');
  await getButton(page, 'Duplicate').click();
  await expect(getField(page, 'Series name')).toBeVisible();
  await captureScreen(page, 'series-editor-template');

  await getButton(page, 'Add constant').scrollIntoViewIfNeeded();
  await captureScreen(page, 'series-editor-constants');
  await getField(page, 'Name of constant 1').fill('Hi');
  await getField(page, 'Value of constant 2').fill('six');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'series-editor-constant-errors');
  await page.getByText('“LEAF” is not').nth(2).scrollIntoViewIfNeeded();
  await captureScreen(page, 'series-editor-formula-errors');
});

test('recalculate', async ({ page, company }) => {
  const series = copyOfficialSeries(company, 'Generic PVC casement', { name: 'Workshop PVC 70' });
  const constants = { ...series.constants, SASH: 80, FIXED_GLASS: 250 };
  await company.pushRecords([['series', { ...series, constants, version: 2 }]]);
  const sections = [{ kind: 'hinged', hinge: 'left', hinge_type: 'side_hung' }];
  await company.addProject([
    { series, room: 'Kitchen', width_mm: 800, height_mm: 1200, sections },
    { series, room: 'Dining room', width_mm: 700, height_mm: 1400, sections, checkedCount: 3 },
    { series, room: 'Pantry', width_mm: 240, height_mm: 600 },
  ]);
  await signIn(page, company.admin);
  await openProject(page);
  await getButton(page, 'Recalculate').click();
  await expect(getButton(page, 'Recalculate 1 opening')).toBeVisible();
  await captureScreen(page, 'recalculate');
  await page.getByRole('checkbox', { name: 'Dining room' }).click();
  await page.getByText('invalid size').scrollIntoViewIfNeeded();
  await captureScreen(page, 'recalculate-warnings');
  await getButton(page, 'Recalculate 2 openings').click();
  await captureScreen(page, 'recalculate-confirmation');
});

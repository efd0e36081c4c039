import { checkSawPiece, getSawPieces, openBarPlanTab, planBars } from '@/e2e/support/barPlan';
import { captureScreen, captureWhenVisible } from '@/e2e/support/captureScreen';
import { downloadDocument } from '@/e2e/support/documents';
import { expect, test } from '@/e2e/support/fixtures';
import { getButton, getField } from '@/e2e/support/locators';
import { getVisibleText } from '@/e2e/support/navigation';
import {
  COMPOSITE_SEED,
  DOOR_SEED,
  SLIDER_SEED,
  UNSUPPORTED_SEED,
} from '@/e2e/support/workshopSeeds';
import {
  buildOffcut,
  buildWorkshopProject,
  type PieceSeed,
  recalculate,
} from '@/test/barPlanFactories';
import { chunk } from '@/utils/chunk';

const MITRED = { angle_deg: 45, end_angle_deg: 45 } as const;

async function savePdf(page, buttonName, name) {
  const { content } = await downloadDocument(page, buttonName);
  const printPage = await page.context().newPage();
  await printPage.setContent(content);
  await printPage.pdf({ path: `screenshots/documents/${name}.pdf`, preferCSSPageSize: true });
  await printPage.close();
}

test('planning and cutting', async ({ page, company }) => {
  await company.addProject([
    { ...COMPOSITE_SEED, color: 'anthracite' },
    {
      ...COMPOSITE_SEED,
      room: 'Lounge',
      width_mm: 2400,
      height_mm: 900,
      qty: 2,
      color: 'anthracite',
    },
    { ...SLIDER_SEED, qty: 6 },
    DOOR_SEED,
  ]);
  await openBarPlanTab(page, company);
  await captureWhenVisible(page, 'No bar plan yet', 'bar-plan-start');

  await getButton(page, 'Kerf 4 mm').click();
  await getField(page, 'Kerf').fill('12');
  await getButton(page, 'Save').click();
  await captureWhenVisible(page, 'Enter 0 to 10 mm', 'bar-plan-settings');
  await getField(page, 'Kerf').fill('4');
  await getButton(page, 'Save').click();

  await getButton(page, 'All openings').click();
  await captureWhenVisible(page, 'Openings to plan', 'bar-plan-openings');
  await getButton(page, 'Plan 4 openings').click();
  await captureWhenVisible(page, 'Start cutting', 'bar-plan');
  await savePdf(page, 'Share', 'bar-plan');
  await getButton(page, 'Labels').click();
  await captureWhenVisible(page, 'Piece labels', 'bar-plan-labels');
  await savePdf(page, 'Share labels', 'labels');

  await getButton(page, 'Start cutting').click();
  await checkSawPiece(page, 0);
  await captureScreen(page, 'saw');
  await getButton(page, /^Recut/).click();
  await captureWhenVisible(page, /^Recut this/, 'saw-recut');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();

  await getButton(page, /^Bars to order/).click();
  await captureWhenVisible(page, /× 6000 mm/, 'bar-plan-order');
  await getButton(page, /^Bars to order/).click();
  await getButton(page, /^Bar 1\./)
    .first()
    .evaluate((row) => row.scrollIntoView());
  await captureScreen(page, 'bar-plan-bars');
  await getButton(page, 'Plan again').click();
  await captureWhenVisible(page, 'Replace a plan that is being cut?', 'bar-plan-replace');
});

test('offcuts', async ({ page, company }) => {
  const { records } = buildWorkshopProject([
    [1400, 1, MITRED],
    [1200, 1, MITRED],
    [1300, 1],
    [2400, 1],
  ]);
  await openBarPlanTab(page, company, records);
  await getButton(page, 'Offcut stock').click();
  await captureWhenVisible(page, 'No offcuts in stock', 'offcuts-empty');
  await getButton(page, 'Add offcut').click();
  await getButton(page, 'Save').click();
  await captureWhenVisible(page, 'Enter 1 to 12000 mm', 'offcuts-add');
  await getButton(page, 'Close').click();

  const longNames = {
    code: 'SUPERIOR-83QT-REINFORCED',
    color: 'RAL 7016 anthracite grey',
    finish: 'fine texture',
  };
  const offcuts = [
    buildOffcut(2500),
    buildOffcut(760),
    buildOffcut(3592, longNames),
    buildOffcut(1180, { color: 'oak' }),
  ];
  await company.pushRecords(offcuts.map((offcut) => ['offcut', offcut]));
  await expect(getVisibleText(page, 'Oak')).toBeVisible();
  await getButton(page, 'Back').click();
  await planBars(page);
  await captureScreen(page, 'bar-plan-offcut');

  await getButton(page, /^Bar 2\./).click();
  await captureWhenVisible(page, 'Set the saw to 90°/90°', 'saw-angle-change');
  for (let index = 0; index < (await getSawPieces(page).count()); index++)
    await checkSawPiece(page, index);
  await captureWhenVisible(page, /^Keep \d+ mm offcut/, 'saw-bar-finished');
  await getButton(page, 'Back').click();

  await getButton(page, 'Offcut stock').click();
  await captureWhenVisible(page, 'Reserved for Ground floor', 'offcuts');
  await page.getByRole('searchbox', { name: 'Search offcuts' }).fill('bronze');
  await captureWhenVisible(page, 'No offcuts match', 'offcuts-no-results');
});

test('problems', async ({ page, company }) => {
  const { openings } = await company.addProject([
    COMPOSITE_SEED,
    DOOR_SEED,
    SLIDER_SEED,
    UNSUPPORTED_SEED,
  ]);
  await openBarPlanTab(page, company);
  await getButton(page, 'Bar 6000 mm').click();
  await getField(page, 'Bar length').fill('2900');
  await getButton(page, 'Save').click();
  await getButton(page, 'All openings').click();
  await page.getByRole('checkbox', { name: /Kitchen/ }).click();
  await getButton(page, 'Plan 2 openings').click();

  await getButton(page, 'Start cutting').click();
  await company.pushRecords([['opening', recalculate(openings[0])]]);
  await captureWhenVisible(page, 'Stop: this plan is out of date', 'saw-out-of-date');
  await getButton(page, 'Back to the bar plan').click();
  await captureWhenVisible(page, /profiles are out of date/, 'bar-plan-out-of-date');
  await getButton(page, 'Replan').click();
  await getVisibleText(page, /^Too long/)
    .first()
    .evaluate((banner) => banner.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'bar-plan-oversize');
});

test('a long run', async ({ page, company }) => {
  const pieces = Array.from({ length: 500 }, (_, index): PieceSeed => [1600 + 3 * index, 40]);
  await openBarPlanTab(page, company, buildWorkshopProject(...chunk(pieces, 10)).records);
  await getButton(page, 'All openings').click();
  await captureWhenVisible(page, 'Openings to plan', 'bar-plan-many-openings');
  await getButton(page, 'Plan 50 openings').click();
  await captureWhenVisible(page, 'Finding the fewest bars…', 'bar-plan-progress');
  await captureWhenVisible(page, 'Start cutting', 'bar-plan-many-bars');
});

test('no openings', async ({ page, company }) => {
  await company.addProject();
  await openBarPlanTab(page, company);
  await captureWhenVisible(page, 'Nothing to plan yet', 'bar-plan-empty');
});

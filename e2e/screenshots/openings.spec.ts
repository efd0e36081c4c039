import type { Page } from '@playwright/test';

import type { OpeningSeed } from '@/dev/demo/buildProjectRecords';
import { captureScreen } from '@/e2e/support/captureScreen';
import { expect, test } from '@/e2e/support/fixtures';
import { getButton, getField } from '@/e2e/support/locators';
import { getVisibleText } from '@/e2e/support/navigation';
import {
  fillOpening,
  getOpeningCard,
  openOpening,
  openOpeningsTab,
  startOpening,
} from '@/e2e/support/openingEditor';
import { buildSeries } from '@/test/factories';

const series = 'Generic aluminium composite';
const SIDE_HUNG = { kind: 'hinged', hinge_type: 'side_hung', swing_direction: 'inward' } as const;

const OPENINGS: OpeningSeed[] = [
  {
    series,
    type: 'composite',
    room: 'Dining room',
    width_mm: 3000,
    height_mm: 1400,
    color: 'anthracite',
    checkedCount: 6,
    sections: [{ ...SIDE_HUNG, hinge: 'left' }, {}, { ...SIDE_HUNG, hinge: 'right' }],
  },
  {
    series: 'SODAL S-28 slider, 2 leaves',
    room: 'Kitchen',
    width_mm: 1200,
    height_mm: 1000,
    qty: 2,
    diag1_mm: 1558,
    diag2_mm: 1566,
    tolerance_mm: 5,
    sections: [{ kind: 'sliding', leaf_count: 2 }],
  },
  {
    series: 'Generic door',
    type: 'door',
    ref: 'D1',
    room: 'Garden door',
    width_mm: 900,
    height_mm: 2100,
    hinge: 'left',
    stage: 'assembling',
    sections: [SIDE_HUNG],
  },
  {
    series,
    ref: 'W3',
    room: 'Second-floor staff stairwell, behind the service lift on the harbour side',
    width_mm: 6000,
    height_mm: 800,
    gap_left_mm: -40,
  },
];

async function captureAt(page: Page, text: string | RegExp, name: string) {
  const target = getVisibleText(page, text).first();
  await target.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, name);
}

test('list and composite editor', async ({ page, company }) => {
  await openOpeningsTab(page, company, OPENINGS);
  await expect(getOpeningCard(page, 'D1')).toContainText('Assembling');
  await captureScreen(page, 'openings');
  await getButton(page, 'Actions for W1').click();
  await captureAt(page, 'Duplicate', 'openings-actions');
  await getButton(page, 'Close').click();

  await openOpening(page, 'W1');
  await captureScreen(page, 'opening-editor');
  await captureAt(page, 'Split equally', 'opening-editor-sections');
  await getButton(page, 'Section 1: Side-hung, left').click();
  await captureAt(page, 'Section 1 of 3', 'opening-editor-section-sheet');
  await getButton(page, 'Done').click();
  await getField(page, 'Section 3 width').fill('900');
  await captureAt(page, /^The sections add up/, 'opening-editor-sum-error');

  await fillOpening(page, { width: 2900 });
  await getButton(page, 'Enlarge the drawing').click();
  await expect(getButton(page, 'Back')).toBeVisible();
  await captureScreen(page, 'opening-editor-drawing');
  await getButton(page, 'Back').click();
  await getButton(page, 'Save').click();
  await captureAt(page, 'Cutting has already started', 'opening-editor-check-reset');
});

test('first opening', async ({ page, company }) => {
  await openOpeningsTab(page, company);
  await captureAt(page, 'No openings yet', 'openings-empty');
  await startOpening(page);
  await captureScreen(page, 'opening-editor-new');
  await fillOpening(page, { type: 'Door', width: 150 });
  await getButton(page, 'Save').click();
  await captureAt(page, 'Enter 200 to 6000 mm', 'opening-editor-invalid');
  await captureAt(page, 'Choose the hinge side', 'opening-editor-hand');

  await fillOpening(page, { width: 900, height: 2100, hand: 'left', diagonals: [2281, 2289] });
  await captureAt(page, 'Out of square by 8 mm', 'opening-editor-out-of-square');
  await page.getByRole('checkbox', { name: '3 readings' }).check();
  await fillOpening(page, { gaps: [10, 10, 10, -20] });
  await captureAt(page, 'Top gap', 'opening-editor-gaps');
  await fillOpening(page, { notes: 'Stone sill, 40 mm fall' });
  await captureAt(page, 'Glazing', 'opening-editor-details');

  await page.reload();
  await captureAt(page, 'Your unsaved changes were restored.', 'opening-editor-restored');
});

test('calculation error', async ({ page, company }) => {
  await openOpeningsTab(page, company, OPENINGS);
  await openOpening(page, 'W3');
  await captureAt(page, /The measurements are still kept/, 'opening-editor-calculation-error');
});

test('changes from another device', async ({ page, company }) => {
  const ownSeries = buildSeries();
  await company.pushRecords([['series', { ...ownSeries, version: 2 }]]);
  const seeds = [{ series: ownSeries, width_mm: 1200, height_mm: 1400 }];
  const { openings } = await openOpeningsTab(page, company, seeds);
  await captureAt(page, 'Recalculate', 'openings-recalculate');

  await openOpening(page, 'W1');
  await fillOpening(page, { room: 'Attic' });
  await company.pushRecords([['opening', { ...openings[0], notes: 'Sill is loose' }]]);
  await captureAt(page, 'Use that version instead', 'opening-editor-newer-version');
});

test('read-only', async ({ page, company }) => {
  await openOpeningsTab(page, company, OPENINGS, await company.addMember('workshop'));
  await openOpening(page, 'W2');
  await captureScreen(page, 'opening-editor-read-only');
});

test('no series', async ({ page, company }) => {
  await page.route('**/catalog/series', (route) => route.fulfill({ json: { records: [] } }));
  await openOpeningsTab(page, company);
  await getButton(page, 'Add opening').click();
  await captureAt(page, 'No series on this device yet', 'opening-editor-no-series');
});

test('many openings', async ({ page, company }) => {
  const seeds = Array.from({ length: 500 }, (_, index) => ({
    ...OPENINGS[1],
    qty: 1 + (index % 3),
  }));
  await openOpeningsTab(page, company, seeds);
  await captureAt(page, '500 openings', 'openings-many');
});

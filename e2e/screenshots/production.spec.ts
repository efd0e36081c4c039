import { captureWhenVisible } from '@/e2e/support/captureScreen';
import { test } from '@/e2e/support/fixtures';
import { openProject, openTab, signIn } from '@/e2e/support/navigation';
import {
  COMPOSITE_SEED,
  DOOR_SEED,
  SLIDER_SEED,
  UNSUPPORTED_SEED,
} from '@/e2e/support/workshopSeeds';

const LONG_ROOM = 'Second-floor conference room, overlooking the inner courtyard';

async function pressButton(page, name) {
  await page.getByRole('button', { name }).click();
}

test('a project in production', async ({ page, company }) => {
  await company.addProject([
    { ...COMPOSITE_SEED, color: 'anthracite', checkedCount: 8 },
    SLIDER_SEED,
    { ...DOOR_SEED, color: 'anthracite', stage: 'assembling' },
    { series: 'Superior 83 QT', room: 'Stairs', width_mm: 800, height_mm: 800, stage: 'done' },
  ]);
  await signIn(page, company.admin);
  await openProject(page, 'Ground floor', 'Cutting list');
  await captureWhenVisible(page, 'Frame, horizontal', 'cutting-list');
  await page.getByRole('radio', { name: 'Glass' }).click();
  await captureWhenVisible(page, 'Pane 1', 'glass-list');

  await openTab(page, 'Production');
  await captureWhenVisible(page, '8 of 26', 'production-board');
  await pressButton(page, /^W1 .* parts cut/);
  await captureWhenVisible(page, '2 of 4 cut', 'checklist');
  await pressButton(page, 'View the drawing');
  await captureWhenVisible(page, '3000', 'drawing-viewer');
  await pressButton(page, /^Back$/);
  await pressButton(page, 'Tick all');
  await captureWhenVisible(page, '26 of 26 parts cut', 'checklist-complete');
  await page.context().setOffline(true);
  await pressButton(page, /^Done$/);
  await captureWhenVisible(page, 'Back to Assembling', 'checklist-done-offline');
});

test('many openings, long names and a calculation error', async ({ page, company }) => {
  await company.addProject([
    UNSUPPORTED_SEED,
    {
      ...DOOR_SEED,
      room: LONG_ROOM,
      color: 'RAL 7016 anthracite grey, fine texture',
      qty: 12,
      gap_top_mm: 10,
      notes: 'Low threshold for wheelchair access. Keep the existing cylinder.',
    },
    ...Array.from({ length: 30 }, (_, index) => ({ ...SLIDER_SEED, ref: `K${index + 1}` })),
  ]);
  await signIn(page, company.admin);
  await openProject(page, 'Ground floor', 'Cutting list');
  await captureWhenVisible(page, '1 opening is left out', 'cutting-list-left-out');

  await openTab(page, 'Production');
  await captureWhenVisible(page, '0 of 12', 'production-board-many');
  await pressButton(page, /^D1 .* parts cut/);
  await captureWhenVisible(page, 'Tick all', 'checklist-long-names');
  await pressButton(page, /^Back$/);
  await pressButton(page, /^W9 .* To cut, Calculation error/);
  await captureWhenVisible(page, 'No parts to cut', 'checklist-calculation-error');
  await pressButton(page, /^Back$/);
  await page.getByRole('searchbox', { name: 'Search openings' }).fill('attic');
  await captureWhenVisible(page, 'No opening matches your search', 'production-board-no-results');
});

test('a project without openings', async ({ page, company }) => {
  await company.addProject();
  await signIn(page, company.admin);
  await openProject(page, 'Ground floor', 'Cutting list');
  await captureWhenVisible(page, 'Nothing to cut yet', 'cutting-list-empty');
  await openTab(page, 'Production');
  await captureWhenVisible(page, 'Nothing in production yet', 'production-board-empty');
});

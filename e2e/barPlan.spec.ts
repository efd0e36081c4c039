import { buildOffcut, buildWorkshopProject, recalculate } from '@/test/barPlanFactories';

import { chooseProjectAction } from './support/accountActions';
import { checkSawPiece, getSawPieces, openBarPlanTab, planBars } from './support/barPlan';
import { downloadDocument, printPdfPages } from './support/documents';
import { expect, test } from './support/fixtures';
import { confirmDialog, getButton, getField } from './support/locators';
import { getVisibleText, openProject, openTab, waitUntilSynced } from './support/navigation';

test('acceptance 6: 2 x 2900 from 6000 with kerf 4 give one bar, offcut 192 and 3.2 % waste', async ({
  page,
  company,
}) => {
  await openBarPlanTab(page, company, buildWorkshopProject([[2900, 2]]).records);
  await expect(getButton(page, 'Bar 6000 mm')).toBeVisible();
  await expect(getButton(page, 'Kerf 4 mm')).toBeVisible();

  await planBars(page);

  await expect(page.getByLabel('1 bar to order')).toBeVisible();
  await expect(page.getByLabel('3.2 % waste')).toBeVisible();
  await expect(getVisibleText(page, 'Offcut 192 mm · 3.2 %')).toBeVisible();
  await expect(getVisibleText(page, 'Saw loss 8 mm')).toBeVisible();
  await expect(getVisibleText(page, 'Fewest bars possible')).toBeVisible();
});

test('refuses a kerf out of range, and visibly rounds 3,5 up to 4', async ({ page, company }) => {
  await openBarPlanTab(page, company, buildWorkshopProject([[2900, 2]]).records);
  await getButton(page, 'Kerf 4 mm').click();

  await getField(page, 'Kerf').fill('11');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Enter 0 to 10 mm')).toBeVisible();

  await getField(page, 'Kerf').fill('3,5');
  await getField(page, 'Kerf').blur();
  await expect(getField(page, 'Kerf')).toHaveValue('4');
});

test('shares the plan as a PDF', async ({ page, company }) => {
  await openBarPlanTab(page, company, buildWorkshopProject([[1400, 12]]).records);
  await planBars(page);

  const { fileName, content } = await downloadDocument(page, 'Share');

  expect(fileName).toContain('Bar plan - Ground floor.pdf');
  expect(await printPdfPages(page, content)).toEqual([expect.stringContaining('Bars 1–3 × 3')]);
});

test('prints 21 labels to a sheet', async ({ page, company }) => {
  await openBarPlanTab(page, company, buildWorkshopProject([[1400, 43]]).records);
  await planBars(page);
  await getButton(page, 'Labels').click();

  const { content } = await downloadDocument(page, 'Share labels');

  const pageTexts = await printPdfPages(page, content);
  expect(pageTexts.map((text) => text.match(/1400/g).length)).toEqual([21, 21, 1]);
});

test('shows the same checks in the saw view and the checklist', async ({ page, company }) => {
  await openBarPlanTab(page, company, buildWorkshopProject([[1400, 4]]).records);
  await planBars(page);
  await getButton(page, 'Start cutting').click();
  await checkSawPiece(page, 2);
  await getButton(page, 'Back').click();

  await openTab(page, 'Production');
  await getButton(page, /W1/).click();
  await page.getByRole('checkbox', { name: /1 of 4 cut/ }).click();
  await expect(page.getByRole('checkbox', { name: /1400/, checked: true })).toBeVisible();
  await getButton(page, 'Back').click();

  await openTab(page, 'Bar plan');
  await expect(getButton(page, /4 of 4 pieces cut/)).toBeVisible();
});

test('Recut unchecks the piece and plans it from the rest of its bar', async ({
  page,
  company,
}) => {
  await openBarPlanTab(page, company, buildWorkshopProject([[1400, 3]]).records);
  await planBars(page);
  await getButton(page, 'Start cutting').click();
  await checkSawPiece(page, 0);

  await getButton(page, 'Recut 1400 mm').click();
  await confirmDialog(page, 'Recut');

  await expect(getVisibleText(page, 'Rest of a started bar, 4596 mm').last()).toBeVisible();
  await expect(getSawPieces(page).and(page.getByRole('checkbox', { checked: false }))).toHaveCount(
    3,
  );
  await waitUntilSynced(page);
});

test('field case 3: cuts from a stock offcut, which leaves the stock at its first cut', async ({
  page,
  company,
}) => {
  const { records } = buildWorkshopProject([[1200, 2]]);
  await openBarPlanTab(page, company, [...records, ['offcut', buildOffcut(2500)]]);
  await planBars(page);
  await expect(page.getByLabel('0 bars to order')).toBeVisible();

  await getButton(page, 'Offcut stock').click();
  await expect(getVisibleText(page, 'Reserved for Ground floor')).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, 'Start cutting').click();
  await expect(getVisibleText(page, '92 mm of scrap')).toBeVisible();
  await checkSawPiece(page, 0);
  await getButton(page, 'Back').click();

  await getButton(page, 'Offcut stock').click();
  await expect(getVisibleText(page, 'No offcuts in stock')).toBeVisible();
  await waitUntilSynced(page);
});

test('keeps one offcut when two offline devices both keep it', async ({
  page,
  company,
  openDevice,
}) => {
  await openBarPlanTab(page, company, buildWorkshopProject([[1200, 2]]).records);
  await planBars(page);
  await getButton(page, 'Start cutting').click();
  await checkSawPiece(page, 0);
  await checkSawPiece(page, 1);
  const workshopPage = await openDevice(await company.addMember('workshop'));
  await openProject(workshopPage, 'Ground floor', 'Bar plan');
  await getButton(workshopPage, /2 of 2 pieces cut/).click();

  for (const device of [page, workshopPage]) await device.context().setOffline(true);
  for (const device of [page, workshopPage]) {
    await getButton(device, 'Keep 3592 mm offcut').click();
    await expect(getVisibleText(device, '3592 mm offcut added to stock')).toBeVisible();
    await getButton(device, 'Done').click();
  }
  for (const device of [workshopPage, page]) {
    await device.context().setOffline(false);
    await waitUntilSynced(device);
  }

  await getButton(page, 'Offcut stock').click();
  await expect(getButton(page, 'Remove the 3592 mm offcut')).toHaveCount(1);
});

test('stops the saw when an opening is remeasured, until its group is replanned', async ({
  page,
  company,
}) => {
  const { records, openings } = buildWorkshopProject([[1400, 4]]);
  await openBarPlanTab(page, company, records);
  await planBars(page);
  await getButton(page, 'Start cutting').click();

  await company.pushRecords([['opening', recalculate(openings[0])]]);

  await expect(getVisibleText(page, 'Stop: this plan is out of date')).toBeVisible();
  await getButton(page, 'Back to the bar plan').click();
  await expect(getVisibleText(page, '1 profile is out of date')).toBeVisible();
  await expect(getButton(page, 'Print')).toBeHidden();
  await expect(getButton(page, 'Start cutting')).toBeHidden();

  await getButton(page, 'Replan').click();
  await expect(getButton(page, 'Start cutting')).toBeVisible();
});

test('stops the saw when another device deletes the project', async ({
  page,
  company,
  openDevice,
}) => {
  await openBarPlanTab(page, company, buildWorkshopProject([[1400, 4]]).records);
  await planBars(page);
  await getButton(page, 'Start cutting').click();

  const officePage = await openDevice(company.admin);
  await openProject(officePage);
  await chooseProjectAction(officePage, 'Delete project');

  await expect(getVisibleText(page, 'This is no longer here')).toBeVisible();
  await expect(getSawPieces(page)).toHaveCount(0);
});

test('plans a further opening with a kerf that was changed after the first plan was cut', async ({
  page,
  company,
}) => {
  const { records, openings } = buildWorkshopProject([[2900, 1]], [[2000, 1]]);
  await openBarPlanTab(
    page,
    company,
    records.filter(([, entity]) => entity !== openings[1]),
  );
  await planBars(page);
  await getButton(page, 'Start cutting').click();
  await checkSawPiece(page, 0);
  await getButton(page, 'Done').click();
  await company.pushRecords([['opening', openings[1]]]);

  await getButton(page, 'Kerf 4 mm').click();
  await getField(page, 'Kerf').fill('8');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Kerf 8 mm')).toBeVisible();
  await getButton(page, 'Plan them on further bars').click();

  await expect(getVisibleText(page, /^Offcut 3992 mm/)).toBeVisible();
});

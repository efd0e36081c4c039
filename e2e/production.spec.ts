import { downloadDocument, printPdfPages } from './support/documents';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { getVisibleText, openProject, signIn } from './support/navigation';
import { COMPOSITE_SEED, DOOR_SEED } from './support/workshopSeeds';

async function openChecklist(page, login, ref = 'W1') {
  await signIn(page, login);
  await openProject(page, 'Ground floor', 'Production');
  await page.getByRole('button', { name: new RegExp(`^${ref} .* parts cut`) }).click();
}

test('acceptance 7: ticking every piece makes the stage Cut and enables Done', async ({
  page,
  company,
}) => {
  await company.addProject([COMPOSITE_SEED]);
  await openChecklist(page, await company.addMember('workshop'));
  const parts = page.getByRole('checkbox');
  await expect(parts).toHaveCount(9);

  for (const part of await parts.all()) {
    await expect(getButton(page, 'Done')).toBeDisabled();
    await part.click();
    await expect(part).toBeChecked();
  }

  await expect(getButton(page, 'Done')).toBeEnabled();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'W1 · Dining room, Cut, 26 of 26 parts cut')).toBeVisible();
});

test("finishing the only opening completes the project's status", async ({ page, company }) => {
  await company.addProject([COMPOSITE_SEED]);
  await openChecklist(page, company.admin);

  await getButton(page, 'Tick all').click();
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Back to Assembling')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('button', { name: /Ground floor.*Done/ })).toBeVisible();
});

test('the assembly sheet spells out the hand and the mounting side', async ({ page, company }) => {
  await company.addProject([DOOR_SEED]);
  await openChecklist(page, company.admin, 'D1');
  const hand = 'Hinges left, opens in, seen from inside; internal mounting';
  await expect(getVisibleText(page, hand)).toBeVisible();

  const { content } = await downloadDocument(page, 'Share: Assembly sheet');

  expect(await printPdfPages(page, content)).toEqual([expect.stringContaining(hand)]);
});

test.describe('the drawing viewer', () => {
  test.beforeEach(async ({ page, company }) => {
    await company.addProject([COMPOSITE_SEED]);
    await openChecklist(page, company.admin);
    await getButton(page, 'View the drawing').click();
  });

  test('zooms on a double tap', async ({ page }) => {
    const drawing = page.getByRole('img', { name: 'Composite, 3000 by 1400 mm' });

    await drawing.dblclick();

    await expect.poll(async () => (await drawing.boundingBox()).width).toBeGreaterThan(800);
  });

  test('shares a one-page PDF with the dimensions and the caption', async ({ page }) => {
    const { content } = await downloadDocument(page, 'Share');

    expect(await printPdfPages(page, content)).toEqual([
      expect.stringContaining(
        '1000 1000 1000 3000 1400 Seen from inside · triangle points to the handle',
      ),
    ]);
  });
});

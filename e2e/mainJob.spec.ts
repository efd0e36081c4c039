import type { Page } from '@playwright/test';

import { createProject, fillSignUpForm } from './support/accountActions';
import { checkSawPiece, getSawPieces, planBars } from './support/barPlan';
import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/locators';
import { getVisibleText, openApp, openTab, waitUntilSynced } from './support/navigation';
import { addOpening } from './support/openingEditor';
import { buildLogin } from './support/testCompany';

/** Checks every piece of the bar in the saw view, whose lengths must be `expectedLengths`. */
async function cutBar(page: Page, expectedLengths: number[]) {
  await expect(getSawPieces(page)).toContainText(expectedLengths.map(String));
  await expect(getSawPieces(page)).toHaveCount(expectedLengths.length);
  for (const index of expectedLengths.keys()) await checkSawPiece(page, index);
}

test('a new user takes one window from sign-up to Done', async ({ page, openDevice }) => {
  const login = buildLogin();

  await test.step('sign up and create a project', async () => {
    await openApp(page);
    await getButton(page, 'Create a company').click();
    await getField(page, 'Company name').fill('Ruiz Aluminio');
    await fillSignUpForm(page, login);
    await getButton(page, 'Create company').click();
    await createProject(page, 'Harbour Hotel', 'Ground floor');
  });

  await test.step('measure a window and see its drawing', async () => {
    await addOpening(page, {
      width: 800,
      height: 1200,
      gaps: [10, 10, 10, 20],
      room: 'Kitchen',
      kind: 'Hinged',
      hand: 'right',
    });
    await getButton(page, 'Actions for W1').click();
    await page.getByRole('button', { name: 'Show drawing' }).click();
    await expect(page.getByRole('img', { name: 'Window, 780 by 1170 mm' })).toBeVisible();
    await expect(getVisibleText(page, /^Hinges right, opens in, seen from inside/)).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('read the cutting list', async () => {
    await openTab(page, 'Cutting list');
    await expect(page.getByRole('row', { name: /W1: \d+ mm, .* quantity 2$/ })).toContainText([
      '1170',
      '780',
      '1122',
      '732',
      '992',
      '642',
    ]);
  });

  await test.step('plan the bars and cut them', async () => {
    await openTab(page, 'Bar plan');
    await planBars(page);
    await expect(page.getByLabel('3 bars to order')).toBeVisible();
    await getButton(page, 'Start cutting').click();
    await cutBar(page, [1170, 1170, 780, 780]);
    await getButton(page, 'Keep 2076 mm offcut').click();
    await getButton(page, 'Next profile').click();
    await cutBar(page, [1122, 1122, 732, 732]);
    await getButton(page, 'Next profile').click();
    await cutBar(page, [992, 992, 642, 642]);
    await getButton(page, 'Done').click();
  });

  await test.step('assemble and finish it', async () => {
    await openTab(page, 'Production');
    await getButton(page, 'W1 · Kitchen, Cut, 12 of 12 parts cut').click();
    await getButton(page, 'Assembling').click();
    await expect(getButton(page, 'Back to Cut')).toBeVisible();
    await getButton(page, 'Done').click();
    await expect(getButton(page, 'Back to Assembling')).toBeVisible();
    await getButton(page, 'Back').click();
    await waitUntilSynced(page);
  });

  await expect(getButton(await openDevice(login), /^Ground floor.*Done/)).toBeVisible();
});

import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { getVisibleText, openProject, waitUntilSynced } from './support/navigation';
import { addOpening, editOpening, getOpeningCard, openOpeningsTab } from './support/openingEditor';
import { WINDOW_SEED } from './support/workshopSeeds';

test('acceptance 8: an opening added offline goes from pending to synced and reaches a second device', async ({
  page,
  company,
  openDevice,
}) => {
  await openOpeningsTab(page, company);
  await waitUntilSynced(page);
  const secondDevice = await openDevice(await company.addMember('workshop'));
  await openProject(secondDevice);

  await page.context().setOffline(true);
  await addOpening(page, { width: 1250, height: 1400 });
  await expect(getVisibleText(page, 'Offline · 1')).toBeVisible();

  await page.route('**/sync/push', async (route) => {
    await expect(getVisibleText(page, '1 pending')).toBeVisible();
    await route.continue();
  });
  await page.context().setOffline(false);
  await waitUntilSynced(page);

  await expect(getOpeningCard(secondDevice, 'W1')).toContainText('1250 × 1400');
});

test('a surveyor restores the measurement that a colleague replaced', async ({
  page,
  company,
  openDevice,
}) => {
  await openOpeningsTab(page, company, [WINDOW_SEED]);
  const secondDevice = await openDevice(await company.addMember('surveyor'));
  await openProject(secondDevice);
  await page.context().setOffline(true);
  await editOpening(page, 'W1', { width: 1210 });
  await editOpening(secondDevice, 'W1', { width: 1290 });
  await waitUntilSynced(secondDevice);

  await page.context().setOffline(false);
  await expect(getOpeningCard(page, 'W1')).toContainText('1290 × 1400');
  await getButton(page, 'Sync status: Synced, 1 notice').click();
  await expect(page.getByLabel('Width. Yours: 1210. Now: 1290')).toBeVisible();
  await getButton(page, 'Restore: Opening W1').click();

  await expect(getOpeningCard(secondDevice, 'W1')).toContainText('1210 × 1400');
});

test('unsynced work survives a restart while the server is unreachable', async ({
  page,
  company,
}) => {
  await openOpeningsTab(page, company);
  await waitUntilSynced(page);
  await page.route(`${process.env.E2E_API_URL}/**`, (route) => route.abort());
  await addOpening(page);

  await page.reload();
  await expect(getVisibleText(page, 'Offline · 1')).toBeVisible();
  await page.unrouteAll();

  await waitUntilSynced(page);
  await openProject(page);
  await expect(getOpeningCard(page, 'W1')).toBeVisible();
});

import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { addMember, pushRecords } from '@/dev/demo/seedingApi';
import { calculateOpening } from '@/domain/cut-list/calculateOpening';
import { captureScreen } from '@/e2e/support/captureScreen';
import { expect, test } from '@/e2e/support/fixtures';
import { getButton } from '@/e2e/support/locators';
import { getVisibleText, openProject, signIn, waitUntilSynced } from '@/e2e/support/navigation';
import { addOpening, editOpening, openOpeningsTab } from '@/e2e/support/openingEditor';
import { buildLogin } from '@/e2e/support/testCompany';
import { WINDOW_SEED } from '@/e2e/support/workshopSeeds';

async function captureSheet(page: Page, expectedText: string, name: string) {
  await getButton(page, /^Sync status/).click();
  await expect(getVisibleText(page, expectedText)).toBeVisible();
  await captureScreen(page, name);
}

test('first sync', async ({ page, company }) => {
  await company.addDemoProjects();
  await page.route('**/sync/pull*', async (route) => {
    // The second page never arrives.
    if (route.request().url().includes('since=')) return;
    const response = await route.fetch();
    const firstPage = await response.json();
    const json = { ...firstPage, has_more: true, remaining_count: firstPage.records.length };
    await route.fulfill({ response, json });
  });
  await signIn(page, company.admin);
  await expect(getVisibleText(page, '50 % downloaded')).toBeVisible();
  await captureScreen(page, 'sync-first-pull');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, 'Waiting for a connection')).toBeVisible();
  await captureScreen(page, 'sync-first-pull-offline');
});

test('synced, offline and failed', async ({ page, company }) => {
  await openOpeningsTab(page, company, [WINDOW_SEED], await company.addMember('surveyor'));
  await waitUntilSynced(page);
  await captureSheet(page, 'Everything is synced', 'sync-sheet-synced');
  await getButton(page, 'Close').click();

  await page.context().setOffline(true);
  await editOpening(page, 'W1', { room: 'Second-floor guest bathroom, facing the courtyard' });
  await addOpening(page);
  await captureSheet(page, 'Waiting to be sent (2)', 'sync-sheet-offline');

  const { data: members } = await company.http.get('/members');
  const surveyor = members.find(({ role }) => role === 'surveyor');
  await company.http.patch(`/members/${surveyor.user_id}`, { role: 'workshop' });
  await page.context().setOffline(false);
  await expect(getVisibleText(page, 'Not accepted (2)')).toBeVisible();
  await captureScreen(page, 'sync-sheet-failed');

  await getButton(page, /^Discard: Opening W2/).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'sync-discard');
});

test('remeasured', async ({ page, company }) => {
  const { openings } = await company.addProject([{ ...WINDOW_SEED, checkedCount: 2 }]);
  const surveyor = await addMember(company.http, 'surveyor', buildLogin('surveyor'));
  await signIn(page, company.admin);
  await waitUntilSynced(page);

  const series = company.getOfficialSeries(WINDOW_SEED.series);
  const remeasured = calculateOpening({ ...openings[0], height_mm: 1385 }, series, randomUUID);
  await pushRecords(surveyor, [['opening', remeasured]]);
  await expect(getButton(page, 'Review')).toBeVisible();
  await captureSheet(page, 'Changed elsewhere (1)', 'sync-sheet-remeasured');
});

test('hand and colour changed after cutting', async ({ page, company }) => {
  const { openings, records } = await company.addProject([{ ...WINDOW_SEED, checkedCount: 2 }]);
  const [, variant] = records.find(([type]) => type === 'variant');
  const surveyor = await addMember(company.http, 'surveyor', buildLogin('surveyor'));
  await signIn(page, company.admin);
  await waitUntilSynced(page);

  await pushRecords(surveyor, [
    ['variant', { ...variant, color: 'anthracite' }],
    ['opening', { ...openings[0], mount_side: 'external' }],
  ]);
  await expect(getButton(page, 'Review')).toBeVisible();
  await captureSheet(page, 'Changed elsewhere (2)', 'sync-sheet-changed-after-cutting');
});

test('notices', async ({ page, company }) => {
  const { openings } = await company.addProject([WINDOW_SEED]);
  await signIn(page, await company.addMember('surveyor'));
  await openProject(page);
  await editOpening(page, 'W1', { width: 1210, room: 'Kitchen', notes: 'Sill slopes outward' });
  await waitUntilSynced(page);

  await company.pushRecords([
    ['opening', { ...openings[0], room: 'Kitchen', mount_side: 'external' }],
  ]);
  await expect(getButton(page, 'Review')).toBeVisible();
  await captureScreen(page, 'sync-notice-prompt');
  await captureSheet(page, 'Changed elsewhere (1)', 'sync-sheet-notice');
});

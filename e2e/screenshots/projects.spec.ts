import { buildClient } from '@/test/factories';

import { chooseProjectAction } from '../support/accountActions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getButton, getField } from '../support/locators';
import {
  getVisibleText,
  openProject,
  openTab,
  signIn,
  waitUntilSynced,
} from '../support/navigation';

const windowSeed = { series: 'Generic aluminium composite', width_mm: 1200, height_mm: 1400 };

test('projects list', async ({ page, company }) => {
  await page.route('**/sync/pull*', (route) => route.abort());
  await signIn(page, company.admin);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'projects-first-sync');
  await page.unrouteAll();
  await expect(getButton(page, 'Create a project')).toBeVisible();
  await captureScreen(page, 'projects-empty');

  await company.addDemoProjects();
  await expect(getButton(page, /^East wing/)).toBeVisible();
  await waitUntilSynced(page);
  await captureScreen(page, 'projects');
  await page.getByRole('searchbox').fill('lighthouse');
  await expect(getVisibleText(page, 'No projects match')).toBeVisible();
  await captureScreen(page, 'projects-no-results');
});

test('long names, offline', async ({ page, company }) => {
  const name = 'Replacement of all windows and doors on the north and east elevations, phase 2';
  const clientName = 'Comunidad de Propietarios del Edificio Avenida de la Constitución 148';
  await company.addProject([{ ...windowSeed, stage: 'done' }], { name, clientName });
  await signIn(page, company.admin);
  await waitUntilSynced(page);
  await page.context().setOffline(true);
  await captureScreen(page, 'projects-long-names');
  await openProject(page, name, 'Variants');
  await expect(getVisibleText(page, 'Standard')).toBeVisible();
  await captureScreen(page, 'project-header-long-names');
});

test('project form', async ({ page, company }) => {
  const clients = Array.from({ length: 2000 }, (_, index) =>
    buildClient({ name: `Harbour Flat ${index + 1}`, phone: `020 7946 ${1000 + index}` }),
  );
  await company.pushRecords(clients.map((client) => ['client', client]));
  await signIn(page, company.admin);
  await waitUntilSynced(page);
  await getButton(page, 'New project').click();
  await captureScreen(page, 'project-form-new');
  await getButton(page, 'Save').click();
  await getField(page, 'Client name').fill('harbour flat 120');
  await expect(getVisibleText(page, 'Already your clients')).toBeVisible();
  await captureScreen(page, 'project-form-suggestions');
  await getButton(page, 'Choose existing').click();
  await captureScreen(page, 'project-form-client-picker');
  await page.getByRole('dialog').getByText('Harbour Flat 1', { exact: true }).click();
  await captureScreen(page, 'project-form-client-chosen');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'project-form-discard');
});

test('variants and deletion', async ({ page, company }) => {
  const { openings } = await company.addProject([
    windowSeed,
    { ...windowSeed, color: 'anthracite', room: 'Kitchen' },
    { ...windowSeed, color: 'RAL 5010' },
  ]);
  await signIn(page, company.admin);
  await openProject(page, 'Ground floor', 'Variants');
  await expect(getVisibleText(page, 'Standard')).toBeVisible();
  await captureScreen(page, 'variants');
  await getButton(page, /^Standard/).click();
  await page.getByRole('radio', { name: 'Oak' }).click();
  await captureScreen(page, 'variant-edit');
  await getButton(page, 'Save').click();
  await getButton(page, 'Project actions').click();
  await captureScreen(page, 'project-menu');
  await getButton(page, 'Close').click();
  await chooseProjectAction(page, 'Delete project');
  await expect(getButton(page, 'Create a project')).toBeVisible();
  await captureScreen(page, 'project-deleted-undo');

  await openTab(page, 'Settings');
  await getButton(page, 'Recently deleted').click();
  await expect(getButton(page, 'Restore Ground floor')).toBeVisible();
  await captureScreen(page, 'recently-deleted');
  await getButton(page, 'Restore Ground floor').click();
  await expect(getVisibleText(page, 'Nothing has been deleted')).toBeVisible();
  await captureScreen(page, 'recently-deleted-empty');

  const { id, ...data } = openings[1];
  const now = new Date().toISOString();
  const tombstone = { type: 'opening', id, data, updated_at: now, deleted_at: now };
  await company.http.post('/sync/push', { records: [tombstone] });
  await expect(getButton(page, 'Restore W2 · Kitchen')).toBeVisible();
  await captureScreen(page, 'recently-deleted-opening');
});

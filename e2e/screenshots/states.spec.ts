import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { captureScreen } from '@/e2e/support/captureScreen';
import { openSeries } from '@/e2e/support/catalog';
import { expect, test } from '@/e2e/support/fixtures';
import { getButton, getField } from '@/e2e/support/locators';
import {
  getVisibleText,
  openProject,
  openTab,
  signIn,
  waitUntilSynced,
} from '@/e2e/support/navigation';
import { openOpeningsTab } from '@/e2e/support/openingEditor';
import { SLIDER_SEED } from '@/e2e/support/workshopSeeds';

// In the preview, every SQLite request is a message to a worker. These two run in the page.
function dropDatabaseRequests() {
  Worker.prototype.postMessage = () => {};
}

function failDatabaseRequests() {
  Worker.prototype.postMessage = () => {
    throw new Error('disk I/O error');
  };
}

async function captureState(page: Page, expectedText: string | RegExp, name: string) {
  await expect(getVisibleText(page, expectedText).last()).toBeVisible();
  await captureScreen(page, name);
}

async function addCompanySeries(company) {
  const template = company.getOfficialSeries('Generic PVC casement');
  const series = { ...template, id: randomUUID(), source: 'custom', name: 'Workshop PVC 70' };
  await company.pushRecords([['series', series]]);
  return series;
}

test('loading', async ({ page, company }) => {
  await openOpeningsTab(page, company, [SLIDER_SEED]);
  await expect(page.getByRole('heading', { name: 'Ground floor' })).toBeVisible();
  await waitUntilSynced(page);
  await page.evaluate(dropDatabaseRequests);
  await openTab(page, 'Bar plan');
  await expect(page.getByRole('progressbar', { name: 'Loading…' })).toBeVisible();
  await captureScreen(page, 'state-loading');
});

test('load error', async ({ page, company }) => {
  await openOpeningsTab(page, company, [SLIDER_SEED]);
  await expect(page.getByRole('heading', { name: 'Ground floor' })).toBeVisible();
  await waitUntilSynced(page);
  await page.evaluate(failDatabaseRequests);
  await openTab(page, 'Bar plan');
  await captureState(page, 'This could not be loaded', 'state-load-error');
});

test('crash screen', async ({ page, company }) => {
  await signIn(page, company.admin);
  await page.addInitScript(failDatabaseRequests);
  await page.reload();
  await captureState(page, 'Something went wrong', 'state-crash');
});

test('catalog not downloaded', async ({ page, company }) => {
  await page.route('**/catalog/series', (route) => route.abort());
  await signIn(page, company.admin);
  await openTab(page, 'Catalog');
  await captureState(page, 'The catalog has not arrived yet', 'catalog-not-downloaded');
});

test('series changed elsewhere, and its draft restored', async ({ page, company }) => {
  const series = await addCompanySeries(company);
  await signIn(page, company.admin);
  await openSeries(page, series.name);
  await getButton(page, 'Edit').click();
  await getField(page, 'Series name').fill('Workshop PVC 76');
  await company.pushRecords([['series', { ...series, notes: 'New gaskets', version: 2 }]]);
  await captureState(page, /^This series was changed/, 'series-editor-changed-elsewhere');

  await page.reload();
  await openSeries(page, series.name);
  await getButton(page, 'Edit').click();
  await captureState(page, 'Your unsaved changes were restored.', 'series-editor-draft-restored');
});

test('everything up to date', async ({ page, company, openDevice }) => {
  const series = await addCompanySeries(company);
  await company.addProject([{ series, width_mm: 800, height_mm: 1200 }]);
  await company.pushRecords([['series', { ...series, version: 2 }]]);
  await signIn(page, company.admin);
  const otherPage = await openDevice(company.admin);
  for (const device of [page, otherPage]) {
    await openProject(device);
    await getButton(device, 'Recalculate').click();
  }
  await getButton(otherPage, 'Recalculate 1 opening').click();
  await captureState(page, 'Everything is up to date', 'recalculate-up-to-date');
});

test('opening deleted elsewhere', async ({ page, company, openDevice }) => {
  await openOpeningsTab(page, company, [SLIDER_SEED]);
  await openTab(page, 'Production');
  await getButton(page, /^W1 .* parts cut$/).click();
  const otherPage = await openDevice(company.admin);
  await openProject(otherPage);
  await getButton(otherPage, 'Actions for W1').click();
  await getButton(otherPage, 'Delete').click();
  await captureState(page, 'This is no longer here', 'state-not-found');
});

import type { Page } from '@playwright/test';

import { downloadDocument, printPdfPages } from './support/documents';
import { expect, test } from './support/fixtures';
import { confirmDialog, getButton } from './support/locators';
import { getVisibleText, openProject, signIn, waitUntilSynced } from './support/navigation';
import {
  fillOpening,
  getOpeningCard,
  openOpening,
  openOpeningsTab,
  saveOpening,
  startOpening,
} from './support/openingEditor';
import { drawSitePhoto } from './support/sitePhoto';
import {
  fillSignature,
  openCamera,
  pickFromGallery,
  saveSignature,
  startVoiceNote,
  uploadPhoto,
} from './support/survey';
import { WINDOW_SEED } from './support/workshopSeeds';

async function expectViewedPhotoSize(page: Page, name: string, width: number, height: number) {
  const image = page.getByRole('img', { name, exact: true });
  await expect(image).toHaveJSProperty('naturalWidth', width);
  await expect(image).toHaveJSProperty('naturalHeight', height);
}

test('acceptance 8: an opening added offline with a photo reaches a second device', async ({
  page,
  company,
  openDevice,
}) => {
  await openOpeningsTab(page, company);
  await waitUntilSynced(page);
  const secondDevice = await openDevice(await company.addMember('workshop'));
  await openProject(secondDevice);

  await page.context().setOffline(true);
  await startOpening(page, { width: 1250, height: 1400 });
  await pickFromGallery(page, [await drawSitePhoto(page, { width: 2400, height: 1800 })]);
  await saveOpening(page);
  await expect(getVisibleText(page, 'Offline · 2')).toBeVisible();

  await page.route('**/media', async (route) => {
    await expect(getVisibleText(page, '1 pending')).toBeVisible();
    await route.continue();
  });
  const download = secondDevice.waitForEvent('requestfinished', (request) =>
    request.url().includes('/media/'),
  );
  await page.context().setOffline(false);
  await waitUntilSynced(page);

  await expect(getOpeningCard(secondDevice, 'W1')).toContainText('1250 × 1400');
  await download;
  await secondDevice.context().setOffline(true);
  await openOpening(secondDevice, 'W1');
  await getButton(secondDevice, 'Photo 1 of 1, Uploaded').click();
  await expectViewedPhotoSize(secondDevice, 'Photo 1 of 1', 1920, 1440);
});

test('acceptance 11: a denied microphone is explained and the form still saves', async ({
  page,
  company,
}) => {
  await page.context().grantPermissions([]);
  await openOpeningsTab(page, company);
  await startOpening(page, { width: 1200, height: 1400 });

  await getButton(page, 'Record a voice note').click();

  await expect(page.getByRole('alertdialog')).toContainText('Mitreline needs the microphone');
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await confirmDialog(page, 'Not now');
  await saveOpening(page);
  await expect(getOpeningCard(page, 'W1')).toContainText('1200 × 1400');
});

test('photos taken in a row survive the app being killed before Save', async ({
  page,
  company,
}) => {
  await openOpeningsTab(page, company);
  await startOpening(page, { width: 1200, height: 1400 });
  await openCamera(page);
  await getButton(page, 'Shutter').click();
  await getButton(page, 'Shutter').click();
  await expect(getVisibleText(page, '2 photos')).toBeVisible();
  await getButton(page, 'Done').click();
  await getButton(page, /^Photo 2 of 2/).click();
  await expectViewedPhotoSize(page, 'Photo 2 of 2', 640, 480);

  await page.reload();

  await getButton(page, 'Photo 2 of 2, Waiting to upload').click();
  await expectViewedPhotoSize(page, 'Photo 2 of 2', 640, 480);
});

test('a voice note still recording at Save plays on a second device', async ({
  page,
  company,
  openDevice,
}) => {
  await openOpeningsTab(page, company, [WINDOW_SEED]);
  await openOpening(page, 'W1');
  await startVoiceNote(page);
  await saveOpening(page);

  const secondDevice = await openDevice(await company.addMember('workshop'));
  await openProject(secondDevice);
  await openOpening(secondDevice, 'W1');
  await getButton(secondDevice, 'Play voice note 1').click();

  await expect(getVisibleText(secondDevice, /^0:0[1-9] \/ 0:\d\d$/)).toBeVisible();
  await expect(getButton(secondDevice, 'Play voice note 1')).toBeVisible();
});

test('a mistyped diagonal is found and corrected before leaving the site', async ({
  page,
  company,
}) => {
  await openOpeningsTab(page, company, [
    WINDOW_SEED,
    { ...WINDOW_SEED, diag1_mm: 1484, diag2_mm: 1844 },
  ]);
  await getButton(page, /^Check and report/).click();

  await getButton(page, /^W2\. A diagonal of 1484 mm/).click();
  await fillOpening(page, { diagonals: [1844, 1844] });
  await saveOpening(page);

  await expect(getVisibleText(page, 'Nothing to measure again')).toBeVisible();
});

test('the report has the photos and the signature, and says when an opening changed afterwards', async ({
  page,
  company,
}) => {
  const { openings } = await company.addProject([WINDOW_SEED]);
  await uploadPhoto(company.http, openings[0].id, await drawSitePhoto(page));
  await signIn(page, company.admin);
  await openProject(page);
  await getButton(page, /^Check and report/).click();
  await getButton(page, "Get the client's signature").click();
  await fillSignature(page, 'Ana Ruiz');
  await saveSignature(page);

  const signedReport = await downloadDocument(page, 'Share');
  expect(signedReport.fileName).toBe('Survey report - Ground floor.pdf.html');
  expect(signedReport.content).toContain('<img src="data:image/jpeg;base64,/9j/');
  expect(await printPdfPages(page, signedReport.content)).toEqual([
    expect.stringMatching(/Harbour Hotel.*W1.*1200 × 1400.*I confirm.*Signed by Ana Ruiz/),
  ]);

  await company.pushRecords([['opening', { ...openings[0], notes: 'Obscure glass' }]]);
  await expect(getVisibleText(page, 'Earlier version')).toBeVisible();
  expect((await downloadDocument(page, 'Print')).content).toContain('covers an earlier version');
});

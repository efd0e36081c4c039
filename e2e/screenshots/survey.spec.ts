import { captureScreen } from '@/e2e/support/captureScreen';
import { expect, test } from '@/e2e/support/fixtures';
import { confirmDialog, getButton } from '@/e2e/support/locators';
import { getVisibleText, openProject, signIn } from '@/e2e/support/navigation';
import { openOpening, openOpeningsTab } from '@/e2e/support/openingEditor';
import { drawSitePhoto } from '@/e2e/support/sitePhoto';
import {
  fillSignature,
  openCamera,
  pickFromGallery,
  saveSignature,
  startVoiceNote,
  uploadPhoto,
} from '@/e2e/support/survey';
import { WINDOW_SEED } from '@/e2e/support/workshopSeeds';
import { buildMedia } from '@/test/mediaFixtures';

const FITTED_WINDOW = { ...WINDOW_SEED, gap_left_mm: 10, gap_right_mm: 10 };

test('photos and voice notes', async ({ page, company }) => {
  const { openings } = await company.addProject([{ ...WINDOW_SEED, room: 'Kitchen' }]);
  await uploadPhoto(company.http, openings[0].id, await drawSitePhoto(page));
  await company.pushRecords([['media', buildMedia({ opening_id: openings[0].id })]]);
  await page.context().grantPermissions([]);
  await signIn(page, company.admin);
  await openProject(page);
  await openOpening(page, 'W1');

  await getButton(page, 'Record a voice note').click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreen(page, 'media-permission-denied');
  await confirmDialog(page, 'Not now');

  await pickFromGallery(page, [
    await drawSitePhoto(page, { seed: 2 }),
    await drawSitePhoto(page, { seed: 3, width: 900, height: 1200 }),
  ]);
  await startVoiceNote(page);
  await captureScreen(page, 'media-recording');
  await getButton(page, 'Stop recording').click();
  await expect(getButton(page, 'Play voice note 1')).toBeEnabled();
  await getButton(page, 'Gallery').scrollIntoViewIfNeeded();
  await captureScreen(page, 'media-card');

  await getButton(page, /^Photo 1 of/).click();
  await expect(getVisibleText(page, /^This photo appears/)).toBeVisible();
  await captureScreen(page, 'media-viewer-unavailable');
  await getButton(page, 'Next photo').click();
  await expect(page.getByRole('img', { name: 'Photo 2 of 4', exact: true })).toHaveJSProperty(
    'naturalWidth',
    1200,
  );
  await captureScreen(page, 'media-viewer');
  await getButton(page, 'Delete photo').click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'media-delete');
  await confirmDialog(page, 'Cancel');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await openCamera(page);
  await captureScreen(page, 'media-camera');
});

test('check with findings', async ({ page, company }) => {
  await openOpeningsTab(page, company, [
    { ...FITTED_WINDOW, room: 'Kitchen', diag1_mm: 1484, diag2_mm: 1844 },
    { ...WINDOW_SEED, ref: 'W1', room: 'Second-floor guest bathroom, beside the linen cupboard' },
    { ...WINDOW_SEED, room: 'Stairs', width_mm: 200, gap_left_mm: 90, gap_right_mm: 90 },
    ...Array(40).fill(WINDOW_SEED),
  ]);
  await getButton(page, /^Check and report/).click();
  await expect(getVisibleText(page, '3 openings need another look')).toBeVisible();
  await captureScreen(page, 'survey-review-findings');
});

test('signature', async ({ page, company }) => {
  const { openings } = await company.addProject([FITTED_WINDOW, FITTED_WINDOW]);
  await signIn(page, company.admin);
  await openProject(page);
  await getButton(page, /^Check and report/).click();
  await expect(getVisibleText(page, 'Not signed')).toBeVisible();
  await captureScreen(page, 'survey-review-passed');

  await getButton(page, "Get the client's signature").click();
  await getButton(page, 'Save signature').click();
  await expect(getVisibleText(page, 'Sign in the box above')).toBeVisible();
  await captureScreen(page, 'survey-signature-errors');
  await fillSignature(page, 'Ana Ruiz');
  await captureScreen(page, 'survey-signature');
  await saveSignature(page);
  await captureScreen(page, 'survey-review-signed');

  await company.pushRecords([['opening', { ...openings[0], notes: 'Obscure glass' }]]);
  await expect(getVisibleText(page, 'Earlier version')).toBeVisible();
  await page.context().setOffline(true);
  await expect(getVisibleText(page, 'Signature saved')).toBeHidden();
  await captureScreen(page, 'survey-review-outdated-offline');
});

test('read-only and empty', async ({ page, company }) => {
  const { openings } = await company.addProject([WINDOW_SEED]);
  await signIn(page, await company.addMember('workshop'));
  await openProject(page);
  await getButton(page, /^Check and report/).click();
  await expect(getVisibleText(page, 'Not signed')).toBeVisible();
  await captureScreen(page, 'survey-review-read-only');

  const [{ id, ...data }] = openings;
  const now = new Date().toISOString();
  const tombstone = { type: 'opening', id, updated_at: now, deleted_at: now, data };
  await company.http.post('/sync/push', { records: [tombstone] });
  await expect(getVisibleText(page, 'Nothing to check yet')).toBeVisible();
  await captureScreen(page, 'survey-review-empty');
});

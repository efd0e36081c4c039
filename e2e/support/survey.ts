import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';
import type { AxiosInstance } from 'axios';

import { getButton, getField } from './locators';
import { getVisibleText } from './navigation';

export async function pickFromGallery(page: Page, photos: Buffer[]) {
  const pendingChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Gallery').click();
  const files = photos.map((buffer, index) => ({
    name: `${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
  await (await pendingChooser).setFiles(files);
  await expect(getButton(page, new RegExp(`^Photo ${photos.length} of`))).toBeVisible();
}

export async function openCamera(page: Page) {
  await page.context().grantPermissions(['camera']);
  await getButton(page, 'Take a photo').first().click();
  // In a browser, expo-camera reports that it is ready before the first frame arrives.
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
}

/** Uploads a photo as another device would. */
export async function uploadPhoto(http: AxiosInstance, openingId: string, photo: Buffer) {
  const form = new FormData();
  form.append('media_id', randomUUID());
  form.append('opening_id', openingId);
  form.append('kind', 'photo');
  form.append('file', new Blob([photo], { type: 'image/jpeg' }));
  await http.postForm('/media', form);
}

/** Starts a recording with Chromium's fake microphone, and waits until it has some length. */
export async function startVoiceNote(page: Page) {
  await page.context().grantPermissions(['microphone']);
  await getButton(page, 'Record a voice note').click();
  await expect(page.getByRole('timer')).not.toHaveText(/0:0[0-2]/);
}

export async function fillSignature(page: Page, signerName: string) {
  await getField(page, 'Name of the person signing').fill(signerName);
  const pad = await page.getByRole('img', { name: 'Signature', exact: true }).boundingBox();
  for (let step = 0; step <= 60; step += 1) {
    const x = 0.18 + step * 0.011 + 0.05 * Math.sin(step / 1.6);
    const y = 0.5 + (0.3 - step * 0.004) * Math.cos(step / 1.6);
    await page.mouse.move(pad.x + x * pad.width, pad.y + y * pad.height);
    if (step === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

export async function saveSignature(page: Page) {
  await getButton(page, 'Save signature').click();
  await expect(getVisibleText(page, 'Signed')).toBeVisible();
}

import { randomUUID } from 'node:crypto';

import { saveMediaChanges } from '@/services/database/repositories/media';
import { storePhoto } from '@/services/media/captureMedia';
import type { Media } from '@/types/records';

import { buildClient, buildOpening, buildProject, buildVariant } from './factories';
import { buildJpegBytes } from './fakeFileStore';
import type { TestDevice } from './testDevice';

export function buildMedia(overrides: Partial<Media> = {}): Media {
  return {
    id: randomUUID(),
    opening_id: randomUUID(),
    kind: 'photo',
    created_at: '2027-01-04T09:00:00.000Z',
    duration_s: null,
    object_key: null,
    ...overrides,
  };
}

export function getMediaContext({ session, deviceServices }: TestDevice) {
  return { store: session.store, api: session.api, deviceServices, userId: session.member.user_id };
}

/** Saves an opening with its client, project and variant. */
export async function saveSurveyedOpening(device: TestDevice) {
  const client = buildClient();
  const project = buildProject({ client_id: client.id });
  const variant = buildVariant({ project_id: project.id });
  const [series] = await device.store.list('series');
  const opening = buildOpening({
    project_id: project.id,
    variant_id: variant.id,
    series_id: series.id,
  });
  await device.save('client', client);
  await device.save('project', project);
  await device.save('variant', variant);
  await device.save('opening', opening);
  return opening;
}

/** Stores a photo whose content ends with `label`, without saving it to an opening. */
export function capturePhoto(device: TestDevice, label: string) {
  const uri = device.deviceServices.fileStore.createTemporaryFile(buildJpegBytes(label));
  return storePhoto(getMediaContext(device), uri);
}

export async function attachPhotos(device: TestDevice, openingId: string, labels: string[]) {
  const added = [];
  for (const label of labels) added.push(await capturePhoto(device, label));
  await device.store.transaction((tx) =>
    saveMediaChanges(tx, openingId, { added, removedIds: [] }),
  );
  return added;
}

/** The sorted labels of the photos in the device's storage. */
export function listStoredPhotoLabels({ deviceServices }: Pick<TestDevice, 'deviceServices'>) {
  const headerLength = buildJpegBytes('').length;
  return [...deviceServices.fileStore.files.values()]
    .map((bytes) => Buffer.from(bytes.subarray(headerLength)).toString())
    .sort();
}

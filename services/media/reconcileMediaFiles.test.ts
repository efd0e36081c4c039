import { saveDraft } from '@/services/database/repositories/drafts';
import { listAttachments } from '@/services/database/repositories/media';
import { startSyncedDevice } from '@/test/fakeServer/startSyncedDevice';
import {
  attachPhotos,
  capturePhoto,
  getMediaContext,
  listStoredPhotoLabels,
  saveSurveyedOpening,
} from '@/test/mediaFixtures';

import { reconcileMediaFiles } from './reconcileMediaFiles';

const DAY_MS = 86_400_000;

afterEach(() => jest.useRealTimers());

async function savePhotoOffline() {
  const { server, device } = await startSyncedDevice();
  device.goOffline();
  const opening = await saveSurveyedOpening(device);
  const [photo] = await attachPhotos(device, opening.id, ['saved']);
  return {
    server,
    device,
    opening,
    photo,
    remove: (type, id) => device.store.transaction((tx) => tx.remove(type, id)),
    async reconcile() {
      await reconcileMediaFiles(getMediaContext(device));
      return listStoredPhotoLabels(device);
    },
  };
}

test('deletes a file that neither a record nor a draft names', async () => {
  const { device, reconcile } = await savePhotoOffline();
  await capturePhoto(device, 'abandoned');
  const added = [await capturePhoto(device, 'drafted')];
  await device.store.transaction((tx) => saveDraft(tx, 'opening', { mediaChanges: { added } }));

  expect(await reconcile()).toEqual(['drafted', 'saved']);
});

test('keeps the photos of a deleted opening, which can be restored', async () => {
  const { opening, remove, reconcile } = await savePhotoOffline();
  await remove('opening', opening.id);

  expect(await reconcile()).toEqual(['saved']);
});

test('deletes the file of a deleted photo that the server has', async () => {
  const { device, photo, remove, reconcile } = await savePhotoOffline();
  await device.goOnline();
  await remove('media', photo.id);

  expect(await reconcile()).toEqual([]);
});

test.each([
  [29, ['saved']],
  [31, []],
])(
  '%i days after deleting a photo that was never uploaded, keeps %j',
  async (dayCount, expected) => {
    const { photo, remove, reconcile } = await savePhotoOffline();
    await remove('media', photo.id);
    jest.useFakeTimers({ now: Date.now() + dayCount * DAY_MS, advanceTimers: true });

    expect(await reconcile()).toEqual(expected);
  },
);

test('queues a file again when the server has lost it', async () => {
  const { server, device, opening, photo, reconcile } = await savePhotoOffline();
  await device.goOnline();
  const record = server.records.getRecord('media', photo.id);
  server.records.storeRecord({ ...record, data: { ...record.data, object_key: null } });
  await device.sync();
  device.goOffline();

  await reconcile();

  expect(await listAttachments(device.store, opening.id)).toMatchObject([
    { upload_state: 'local' },
  ]);
});

import { listPieceUnits } from '@/domain/production/pieceChecks';
import { listAttachments } from '@/services/database/repositories/media';
import { setPiecesChecked, setOpeningStage } from '@/services/database/repositories/production';
import { buildNetworkError, FakeApiError } from '@/test/fakeServer/fakeHttp';
import { FAKE_API_URL } from '@/test/fakeServer/fakeServer';
import { startSyncedDevice } from '@/test/fakeServer/startSyncedDevice';
import {
  attachPhotos,
  getMediaContext,
  listStoredPhotoLabels,
  saveSurveyedOpening,
} from '@/test/mediaFixtures';
import { startDevice } from '@/test/testDevice';
import { waitUntil } from '@/test/waitUntil';

import { loadMediaUri } from './loadMediaUri';
import { transferMedia } from './transferMedia';

/** An offline device with an opening and its photos, none of them synced. */
async function surveyOffline(labels) {
  const { server, device } = await startSyncedDevice();
  device.goOffline();
  const opening = await saveSurveyedOpening(device);
  const photos = await attachPhotos(device, opening.id, labels);
  return {
    server,
    device,
    opening,
    photos,
    acceptUpload: server.handlers['POST /media'],
    startSecondDevice: () => startDevice(FAKE_API_URL, server.accounts.saveMember({})),
    listStates: async () =>
      (await listAttachments(device.store, opening.id)).map((item) => item.upload_state),
  };
}

function rejectWith(error) {
  return () => Promise.reject(error);
}

test('field case 13: 3 of 20 uploads fail, the cache is cleared, and all 20 reach a second device', async () => {
  const labels = [...'abcdefghijklmnopqrst'];
  const { server, device, photos, acceptUpload, startSecondDevice } = await surveyOffline(labels);
  const failingIds = [photos[0].id, photos[7].id, photos[19].id];
  server.handlers['POST /media'] = (request) =>
    failingIds.includes(request.body.get('media_id'))
      ? Promise.reject(new FakeApiError(500, 'internal_error'))
      : acceptUpload(request);

  await device.goOnline();
  expect(await device.getBacklog()).toMatchObject({ pendingCount: 3, failedCount: 0 });

  device.deviceServices.fileStore.temporaryFiles.clear();
  await device.restart();
  server.handlers['POST /media'] = acceptUpload;
  await device.sync();

  expect(await device.getBacklog()).toMatchObject({ pendingCount: 0 });
  expect(listStoredPhotoLabels(device)).toEqual(labels);
  expect(listStoredPhotoLabels(await startSecondDevice())).toEqual(labels);
});

test('uploads nothing before the server has the record', async () => {
  const { server, device, listStates } = await surveyOffline(['a']);

  await transferMedia(getMediaContext(device));

  expect(server.requests).toEqual([]);
  expect(await listStates()).toEqual(['local']);
});

test.each([
  ['failed', new FakeApiError(500, 'internal_error')],
  ['local', buildNetworkError()],
])('leaves the state %s after %s', async (expectedState, error) => {
  const { server, device, listStates } = await surveyOffline(['a']);
  server.handlers['POST /media'] = rejectWith(error);

  await device.goOnline();

  expect(await listStates()).toEqual([expectedState]);
});

async function startStalledUpload() {
  const survey = await surveyOffline(['a']);
  survey.server.handlers['POST /media'] = () => new Promise(() => {});
  survey.device.deviceServices.connectivity.setOnline(true);
  await waitUntil(async () => (await survey.listStates())[0] === 'uploading');
  return survey;
}

test('pushes a record while an upload is in progress', async () => {
  const { server, device, opening, listStates } = await startStalledUpload();

  await device.save('opening', { ...opening, room: 'Kitchen' });
  await waitUntil(() => server.records.getRecord('opening', opening.id).data.room === 'Kitchen');

  expect(await listStates()).toEqual(['uploading']);
});

test('retries an upload that a restart interrupted', async () => {
  const { server, device, acceptUpload, listStates } = await startStalledUpload();
  server.handlers['POST /media'] = acceptUpload;

  await device.restart();
  await device.sync();

  expect(await listStates()).toEqual(['uploaded']);
});

test('does not upload a photo that was deleted while offline', async () => {
  const { server, device, photos } = await surveyOffline(['a']);
  await device.store.transaction((tx) => tx.remove('media', photos[0].id));

  await device.goOnline();

  expect(server.requests.map(({ route }) => route)).not.toContain('POST /media');
  expect(await device.getBacklog()).toMatchObject({ pendingCount: 0 });
});

test('downloads the other files when one is missing on the server', async () => {
  const { server, device, photos, startSecondDevice } = await surveyOffline(['a', 'b', 'c']);
  await device.goOnline();
  const serveFile = server.handlers['GET /media/{key}'];
  server.handlers['GET /media/{key}'] = (request) =>
    request.route.endsWith(photos[1].id)
      ? Promise.reject(new FakeApiError(404, 'not_found'))
      : serveFile(request);

  expect(listStoredPhotoLabels(await startSecondDevice())).toEqual(['a', 'c']);
});

test("downloads a finished project's photo only when it is opened", async () => {
  const { device, opening, photos, startSecondDevice } = await surveyOffline(['a']);
  await setPiecesChecked(device.store, listPieceUnits(opening), true);
  await setOpeningStage(device.store, opening, 'done');
  await device.goOnline();
  const secondDevice = await startSecondDevice();
  expect(listStoredPhotoLabels(secondDevice)).toEqual([]);

  await loadMediaUri(
    getMediaContext(secondDevice),
    await secondDevice.store.get('media', photos[0].id),
  );

  expect(listStoredPhotoLabels(secondDevice)).toEqual(['a']);
});

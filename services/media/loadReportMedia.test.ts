import { buildTimeoutError } from '@/test/fakeServer/fakeHttp';
import { startSyncedDevice } from '@/test/fakeServer/startSyncedDevice';
import {
  attachPhotos,
  buildMedia,
  getMediaContext,
  saveSurveyedOpening,
} from '@/test/mediaFixtures';

import { loadReportMedia } from './loadReportMedia';

async function startSurvey() {
  const { server, device } = await startSyncedDevice();
  device.goOffline();
  const { id } = await saveSurveyedOpening(device);
  return {
    server,
    device,
    opening_id: id,
    load: async () => (await loadReportMedia(getMediaContext(device), [id])).get(id),
  };
}

test('inlines photos and counts voice notes', async () => {
  const { device, opening_id, load } = await startSurvey();
  await attachPhotos(device, opening_id, ['ab']);
  await device.save('media', buildMedia({ opening_id, kind: 'voice', duration_s: 4 }));

  expect(await load()).toEqual({
    photoDataUris: ['data:image/jpeg;base64,/9j/4GFi'],
    missingPhotoCount: 0,
    voiceNoteCount: 1,
  });
});

test.each([
  [150, 720],
  [600, 360],
])('reduces each of %i photos to %i pixels', async (photoCount, maxEdgePixels) => {
  const { device, opening_id, load } = await startSurvey();
  await attachPhotos(device, opening_id, Array(photoCount).fill('a'));
  const encode = jest.spyOn(device.deviceServices.imageEncoder, 'encodeJpegDataUri');

  await load();

  expect(encode).toHaveBeenLastCalledWith(expect.any(String), { maxEdgePixels, quality: 0.6 });
});

test('stops downloading after one timeout and counts the photos left out', async () => {
  const { server, device, opening_id, load } = await startSurvey();
  for (const object_key of ['a', 'b', 'c']) {
    server.records.saveEntity('media', buildMedia({ opening_id, object_key }));
  }
  server.handlers['GET /media/{key}'] = () => Promise.reject(buildTimeoutError());
  await device.goOnline();
  device.goOffline();
  await attachPhotos(device, opening_id, ['local']);
  server.requests.length = 0;

  expect(await load()).toMatchObject({ photoDataUris: [expect.any(String)], missingPhotoCount: 3 });
  expect(server.requests).toHaveLength(1);
});

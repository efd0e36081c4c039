import { act, screen, waitFor } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';

import { buildJpegBytes } from '@/test/fakeFileStore';
import { pressButton, pressModalButton } from '@/test/formActions';
import { buildMedia, listStoredPhotoLabels } from '@/test/mediaFixtures';
import { renderSurveyedProject } from '@/test/renderSurveyedProject';

jest.mock('expo-camera', () => ({
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync() {}
    render() {
      return null;
    }
  },
}));

async function openEditor(role) {
  const app = await renderSurveyedProject('OpeningEditor', [{}], role);
  const { fileStore, gallery } = app.deviceServices;
  const createPhotoFile = (label) => fileStore.createTemporaryFile(buildJpegBytes(label));

  async function pickPhotos(...labels) {
    jest.spyOn(gallery, 'pickPhotos').mockResolvedValue(labels.map(createPhotoFile));
    await pressButton('Gallery');
  }

  async function openCamera() {
    jest
      .spyOn(CameraView.prototype, 'takePictureAsync')
      .mockImplementation(async () => ({ uri: createPhotoFile('shot') }));
    await pressButton('Take a photo');
    await screen.findByRole('button', { name: 'Shutter' });
    act(() => screen.UNSAFE_getByType(CameraView).props.onCameraReady());
  }

  async function receivePhoto() {
    app.server.records.saveEntity('media', buildMedia({ opening_id: app.openings[0].id }));
    await app.syncNow();
  }

  const waitForSavedCount = (count) =>
    waitFor(async () => expect(await app.store.list('media')).toHaveLength(count));

  return { ...app, pickPhotos, openCamera, receivePhoto, waitForSavedCount };
}

test('takes several photos in a row', async () => {
  const { openCamera } = await openEditor();
  await openCamera();

  await pressButton('Shutter');
  await screen.findByText('1 photo');
  await pressButton('Shutter');
  await screen.findByText('2 photos');
  pressModalButton('Done');

  expect(
    await screen.findByRole('button', { name: 'Photo 2 of 2, Waiting to upload' }),
  ).toBeOnTheScreen();
});

test('turns the torch on', async () => {
  const { openCamera } = await openEditor();
  await openCamera();

  await pressButton('Turn the torch on');

  expect(screen.UNSAFE_getByType(CameraView).props.enableTorch).toBe(true);
});

test('says so in the camera when a shot fails', async () => {
  const { openCamera } = await openEditor();
  await openCamera();
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockRejectedValue(new Error('No space'));

  await pressButton('Shutter');

  expect(await screen.findByText(/^A photo could not be added/)).toBeOnTheScreen();
});

test('explains a denied camera permission and links to the settings', async () => {
  const { deviceServices } = await openEditor();
  jest.spyOn(deviceServices.camera, 'requestPermission').mockResolvedValue(false);
  const openSystemSettings = jest.spyOn(deviceServices, 'openSystemSettings');

  await pressButton('Take a photo');
  await screen.findByText('Camera access is off');
  await pressButton('Open Settings');

  expect(openSystemSettings).toHaveBeenCalled();
});

test('compresses gallery photos to 1920 px at quality 0.7', async () => {
  const { deviceServices, pickPhotos } = await openEditor();
  const encode = jest.spyOn(deviceServices.imageEncoder, 'encodeJpegFile');

  await pickPhotos('a', 'b');
  await screen.findByRole('button', { name: /^Photo 2 of 2/ });

  expect(encode).toHaveBeenCalledWith(expect.any(String), { maxEdgePixels: 1920, quality: 0.7 });
});

test('adds the other photos when one cannot be read', async () => {
  const app = await openEditor();
  jest.spyOn(app.deviceServices.imageEncoder, 'encodeJpegFile').mockRejectedValueOnce(new Error());

  await app.pickPhotos('a', 'b', 'c');
  await screen.findByRole('button', { name: /^Photo 2 of 2/ });

  expect(screen.getByText(/^A photo could not be added/)).toBeOnTheScreen();
  expect(listStoredPhotoLabels(app)).toEqual(['b', 'c']);
});

test('saves a photo that is still being compressed when Save is pressed', async () => {
  const { deviceServices, pickPhotos, waitForSavedCount } = await openEditor();
  let finishEncoding;
  jest
    .spyOn(deviceServices.imageEncoder, 'encodeJpegFile')
    .mockImplementation((uri) => new Promise((resolve) => (finishEncoding = () => resolve(uri))));
  await pickPhotos('a');
  await screen.findByText('Adding 1 photo…');

  await pressButton('Save');
  await act(async () => finishEncoding());

  await waitForSavedCount(1);
});

test('shows a photo only once its draft is written', async () => {
  const { store, pickPhotos } = await openEditor();
  await screen.findByRole('button', { name: 'Gallery' });
  let finishWrite;
  jest
    .spyOn(store, 'transaction')
    .mockImplementationOnce(() => new Promise((resolve) => (finishWrite = resolve)));

  await pickPhotos('a');
  await waitFor(() => expect(finishWrite).toBeDefined());
  expect(screen.queryByRole('button', { name: /^Photo 1 of 1/ })).toBeNull();

  await act(async () => finishWrite());
  expect(await screen.findByRole('button', { name: /^Photo 1 of 1/ })).toBeOnTheScreen();
});

test('keeps a photo in the form when the draft cannot be written', async () => {
  const { store, pickPhotos } = await openEditor();
  await screen.findByRole('button', { name: 'Gallery' });
  jest.spyOn(store, 'transaction').mockRejectedValue(new Error('disk full'));

  await pickPhotos('a');

  expect(await screen.findByRole('button', { name: /^Photo 1 of 1/ })).toBeOnTheScreen();
  expect(await screen.findByText(/^Your changes could not be backed up/)).toBeOnTheScreen();
});

test('deletes the files of a discarded form', async () => {
  const app = await openEditor();
  await app.pickPhotos('a');
  await screen.findByRole('button', { name: /^Photo 1 of 1/ });

  await pressButton('Close');
  await pressButton('Discard');

  await waitFor(() => expect(listStoredPhotoLabels(app)).toEqual([]));
});

test('steps through the photos in the viewer', async () => {
  const { pickPhotos } = await openEditor();
  await pickPhotos('a', 'b');
  await pressButton(/^Photo 1 of 2/);

  await pressButton('Next photo');

  expect(await screen.findByText('Photo 2 of 2')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();
});

test('deletes a saved photo only when the opening is saved', async () => {
  const { store, receivePhoto, waitForSavedCount } = await openEditor();
  await receivePhoto();
  await pressButton(/^Photo 1 of 1/);

  await pressButton('Delete photo');
  await act(async () => pressModalButton('Delete'));
  expect(await store.list('media')).toHaveLength(1);
  await pressButton('Save');

  await waitForSavedCount(0);
});

test('explains a photo that its device has not uploaded yet', async () => {
  const { receivePhoto } = await openEditor();
  await receivePhoto();

  await pressButton('Photo 1 of 1, Still on another device');

  expect(
    await screen.findByText('This photo appears once the device that took it is online.'),
  ).toBeOnTheScreen();
});

test('lets a workshop member view photos but not add or delete them', async () => {
  const { receivePhoto } = await openEditor('workshop');
  await receivePhoto();

  await pressButton(/^Photo 1 of 1/);
  await screen.findByText(/^This photo appears/);

  expect(screen.queryByRole('button', { name: /Gallery|Delete photo/ })).toBeNull();
});

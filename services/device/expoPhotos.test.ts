import { Camera } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { expoCamera, expoGallery, expoImageEncoder } from './expoPhotos';

jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const OPTIONS = { maxEdgePixels: 1920, quality: 0.7 };

function mockSourceImage(width, height) {
  const image = {
    width,
    height,
    saveAsync: jest.fn(async () => ({ uri: 'file:///cache/encoded.jpg', base64: 'AAAA' })),
    release: jest.fn(),
  };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { image, context };
}

test.each([true, false])('reports a camera permission with granted = %s', async (granted) => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue({ granted });

  expect(await expoCamera.requestPermission()).toBe(granted);
});

test('picks several photos at once', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ assets: [{ uri: 'a' }, { uri: 'b' }] });

  expect(await expoGallery.pickPhotos()).toEqual(['a', 'b']);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: 'images', allowsMultipleSelection: true }),
  );
});

test('picks nothing when the user cancels', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await expoGallery.pickPhotos()).toEqual([]);
});

test.each([
  [4032, 3024, { width: 1920 }],
  [3024, 4032, { height: 1920 }],
])('limits the longer edge of a %i x %i photo', async (width, height, expectedSize) => {
  const { context } = mockSourceImage(width, height);

  await expoImageEncoder.encodeJpegFile('source', OPTIONS);

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('encodes a small image as JPEG without enlarging it', async () => {
  const { image, context } = mockSourceImage(800, 600);

  expect(await expoImageEncoder.encodeJpegFile('source', OPTIONS)).toBe(
    'file:///cache/encoded.jpg',
  );
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7, base64: false });
  expect(context.resize).not.toHaveBeenCalled();
});

test('encodes a data URI', async () => {
  mockSourceImage(800, 600);

  expect(await expoImageEncoder.encodeJpegDataUri('source', OPTIONS)).toBe(
    'data:image/jpeg;base64,AAAA',
  );
});

test('releases the decoded image when saving fails', async () => {
  const { image, context } = mockSourceImage(800, 600);
  image.saveAsync.mockRejectedValue(new Error('No space left'));

  await expect(expoImageEncoder.encodeJpegFile('source', OPTIONS)).rejects.toThrow('No space left');
  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});

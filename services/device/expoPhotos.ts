import { Camera as ExpoCamera } from 'expo-camera';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { Camera, Gallery, ImageEncoder, JpegOptions } from './deviceServices';

export const expoCamera: Camera = {
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
};

export const expoGallery: Gallery = {
  async pickPhotos() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
    });
    return assets?.map((asset) => asset.uri) ?? [];
  },
};

async function encodeJpeg(
  sourceUri: string,
  { maxEdgePixels, quality }: JpegOptions,
  base64: boolean,
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(sourceUri);
  let image = await context.renderAsync();
  try {
    if (Math.max(image.width, image.height) > maxEdgePixels) {
      const original = image;
      const longerEdge = image.width >= image.height ? 'width' : 'height';
      image = await context.resize({ [longerEdge]: maxEdgePixels }).renderAsync();
      original.release();
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: quality, base64 });
  } finally {
    // A decoded 12 MP photo holds 48 MB of native memory until it is released.
    image.release();
    context.release();
  }
}

export const expoImageEncoder: ImageEncoder = {
  encodeJpegFile: async (sourceUri, options) => (await encodeJpeg(sourceUri, options, false)).uri,

  async encodeJpegDataUri(sourceUri, options) {
    const { base64 } = await encodeJpeg(sourceUri, options, true);
    return `data:image/jpeg;base64,${base64}`;
  },
};

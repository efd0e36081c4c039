import type { ReportMedia } from '@/documents/renderSurveyedOpening';
import { hasErrorCode } from '@/services/api/apiError';
import { listAttachments } from '@/services/database/repositories/media';
import type { JpegOptions } from '@/services/device/deviceServices';
import type { Media } from '@/types/records';
import { groupBy } from '@/utils/groupBy';

import { loadMediaUri } from './loadMediaUri';
import type { MediaContext } from './mediaFiles';

/** About 300 dpi at the printed size. */
const MAX_EDGE_PIXELS = 720;
/** Beyond this count each photo shrinks, so that the report stays small enough to e-mail. */
const FULL_SIZE_PHOTO_COUNT = 150;

function getJpegOptions(photoCount: number): JpegOptions {
  const scale = Math.min(1, Math.sqrt(FULL_SIZE_PHOTO_COUNT / photoCount));
  return { maxEdgePixels: Math.round(MAX_EDGE_PIXELS * scale), quality: 0.6 };
}

/** Returns reduced copies by media id, without those that cannot be downloaded or decoded. */
async function encodePhotos(context: MediaContext, photos: Media[]): Promise<Map<string, string>> {
  const { imageEncoder } = context.deviceServices;
  const options = getJpegOptions(photos.length);
  const dataUris = new Map<string, string>();
  let isServerReachable = true;

  for (const photo of photos) {
    try {
      // Without an object_key nothing is downloaded, so only one photo waits for a timeout.
      const object_key = isServerReachable ? photo.object_key : null;
      const uri = await loadMediaUri(context, { ...photo, object_key });
      if (uri) dataUris.set(photo.id, await imageEncoder.encodeJpegDataUri(uri, options));
    } catch (error) {
      if (hasErrorCode(error, 'network', 'timeout')) isServerReachable = false;
    }
  }
  return dataUris;
}

/** Returns the survey report's media by opening id. */
export async function loadReportMedia(
  context: MediaContext,
  openingIds: readonly string[],
): Promise<Map<string, ReportMedia>> {
  const attachments = await listAttachments(context.store, openingIds);
  const isPhoto = ({ kind }: Media): boolean => kind === 'photo';
  const dataUris = await encodePhotos(context, attachments.filter(isPhoto));

  function toReportMedia(media: Media[]): ReportMedia {
    const photos = media.filter(isPhoto);
    const photoDataUris = photos.flatMap(({ id }) => dataUris.get(id) ?? []);
    return {
      photoDataUris,
      missingPhotoCount: photos.length - photoDataUris.length,
      voiceNoteCount: media.length - photos.length,
    };
  }

  const mediaByOpeningId = groupBy(attachments, ({ opening_id }) => opening_id);
  return new Map([...mediaByOpeningId].map(([id, media]) => [id, toReportMedia(media)]));
}

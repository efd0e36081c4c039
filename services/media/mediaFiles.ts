import type { CapturedMedia, MediaKind } from '@/domain/media/mediaChanges';
import type { ApiClient } from '@/services/api/apiClient';
import type { RecordStore } from '@/services/database/recordStore';
import type { DeviceServices } from '@/services/device/deviceServices';

/** One member's database and media files on this device. */
export type MediaStorage = { store: RecordStore; deviceServices: DeviceServices; userId: string };

export type MediaContext = MediaStorage & { api: ApiClient };

export const MEDIA_FORMATS: Record<MediaKind, { extension: string; contentType: string }> = {
  photo: { extension: 'jpg', contentType: 'image/jpeg' },
  voice: { extension: 'm4a', contentType: 'audio/mp4' },
};

export function getMediaDirectory(userId: string): string {
  return `media/${userId}`;
}

export function getMediaPath(
  userId: string,
  { id, kind }: Pick<CapturedMedia, 'id' | 'kind'>,
): string {
  return `${getMediaDirectory(userId)}/${id}.${MEDIA_FORMATS[kind].extension}`;
}

import type { Media } from '@/types/records';

export type MediaKind = Media['kind'];

/** A photo or voice note whose file is on the device and whose record does not exist yet. */
export type CapturedMedia = Omit<Media, 'opening_id' | 'object_key'>;

/** The unsaved media edits of one opening. It is plain JSON, so that a draft can store it. */
export type MediaChanges = { added: CapturedMedia[]; removedIds: string[] };

export const NO_MEDIA_CHANGES: MediaChanges = { added: [], removedIds: [] };

export function hasMediaChanges({ added, removedIds }: MediaChanges): boolean {
  return added.length > 0 || removedIds.length > 0;
}

export function addMedia(changes: MediaChanges, media: CapturedMedia): MediaChanges {
  return { ...changes, added: [...changes.added, media] };
}

export function removeMedia({ added, removedIds }: MediaChanges, mediaId: string): MediaChanges {
  return added.some(({ id }) => id === mediaId)
    ? { added: added.filter(({ id }) => id !== mediaId), removedIds }
    : { added, removedIds: [...removedIds, mediaId] };
}

export function toMedia(captured: CapturedMedia, openingId: string): Media {
  return { ...captured, opening_id: openingId, object_key: null };
}

import type { TFunction } from 'i18next';

import type { Opening, OpeningType } from '@/types/records';
import { normalizeSearchText } from '@/utils/normalizeSearchText';

const NUMBERED_REFERENCE = /^(.*?)(\d{1,6})$/;
const MAX_ROOM_SUGGESTIONS = 8;

type ReferencedOpening = Pick<Opening, 'type' | 'ref'>;

/**
 * Continues the numbering of the latest opening of a like type ("W2" after "W1", "GF-08" after
 * "GF-07"), from the highest number in use. `openings` are in measuring order.
 */
export function getNextReference(
  t: TFunction,
  type: OpeningType,
  openings: readonly ReferencedOpening[],
): string {
  const getPrefix = (openingType: OpeningType) => t(`opening.referencePrefix.${openingType}`);
  const latest = openings.filter((opening) => getPrefix(opening.type) === getPrefix(type)).pop();
  const [, stem = getPrefix(type), digits = ''] = NUMBERED_REFERENCE.exec(latest?.ref ?? '') ?? [];
  const usedNumbers = openings.map(({ ref }) => {
    const [, otherStem = '', number = 0] = NUMBERED_REFERENCE.exec(ref) ?? [];
    return isSameReference(otherStem, stem) ? Number(number) : 0;
  });
  return stem + String(Math.max(0, ...usedNumbers) + 1).padStart(digits.length, '0');
}

export function isSameReference(first: string, second: string): boolean {
  return normalizeReference(first) === normalizeReference(second);
}

/** "W1", "w1" and "W 1" would be confused on a label, so they count as one reference. */
export function normalizeReference(reference: string): string {
  return reference.replace(/\s/g, '').toLowerCase();
}

/** Lists the rooms that contain `text`: those of `openings`, latest first, then common ones. */
export function listRoomSuggestions(
  t: TFunction,
  openings: readonly Pick<Opening, 'room'>[],
  text: string,
): string[] {
  const recentRooms = openings.map((opening) => opening.room).reverse();
  const commonRooms = Object.values(t('opening.rooms', { returnObjects: true }));
  const roomsByKey = new Map<string, string>();
  for (const room of [...recentRooms, ...commonRooms]) {
    const key = normalizeSearchText(room);
    if (key && !roomsByKey.has(key)) roomsByKey.set(key, room);
  }
  const query = normalizeSearchText(text);
  const isCompleteRoom = roomsByKey.has(query);
  return Array.from(roomsByKey)
    .filter(([key]) => isCompleteRoom || key.includes(query))
    .map(([, room]) => room)
    .slice(0, MAX_ROOM_SUGGESTIONS);
}

const naturalCollator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

/** Orders "W2" before "W10". */
export function compareReferences(
  first: Pick<Opening, 'ref'>,
  second: Pick<Opening, 'ref'>,
): number {
  return naturalCollator.compare(first.ref, second.ref);
}

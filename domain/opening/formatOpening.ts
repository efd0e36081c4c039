import type { TFunction } from 'i18next';

import type { Opening } from '@/types/records';

import { type FrameSize, getFrameSize } from './getFrameSize';
import type { FrameMeasurements } from './measurements';

/** Returns, for example, "W1 · Dining room". */
export function formatOpeningTitle({ ref, room }: Pick<Opening, 'ref' | 'room'>): string {
  return room ? `${ref} · ${room}` : ref;
}

export function formatSize({ width_mm, height_mm }: FrameSize): string {
  return `${width_mm} × ${height_mm}`;
}

/** Returns, for example, "Measured 1200 × 1400", or null if that is also the frame size. */
export function formatMeasuredSize(t: TFunction, measurements: FrameMeasurements): string | null {
  const size = formatSize(measurements);
  return size === formatSize(getFrameSize(measurements)) ? null : t('drawing.measured', { size });
}

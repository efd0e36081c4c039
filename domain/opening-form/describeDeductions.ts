import type { TFunction } from 'i18next';

import { isOutOfSquare } from '@/domain/opening/getFrameSize';
import type { FrameMeasurements } from '@/domain/opening/measurements';

import { GAP_FIELDS } from './formValues';

/** States what lies between the measured size and the frame size. */
export function describeDeductions(t: TFunction, measurements: FrameMeasurements): string {
  const { additional_width_readings_mm = [], additional_height_readings_mm = [] } = measurements;
  const { tolerance_mm = 0 } = measurements;
  const [left, right, top, bottom] = GAP_FIELDS.map((field) => measurements[field] ?? 0);
  const hasReadings =
    additional_width_readings_mm.length + additional_height_readings_mm.length > 0;
  return [
    hasReadings && t('opening.frame.smallestReading'),
    left || right || top || bottom
      ? t('opening.frame.gaps', { left, right, top, bottom })
      : t('opening.frame.noGap'),
    isOutOfSquare(measurements) &&
      tolerance_mm > 0 &&
      t('opening.frame.tolerance', { tolerance: tolerance_mm }),
  ]
    .filter(Boolean)
    .join('; ');
}

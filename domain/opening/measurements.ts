import type { Opening, Section } from '@/types/records';

type WithOptional<Source, Required extends keyof Source, Optional extends keyof Source> = Pick<
  Source,
  Required
> &
  Partial<Pick<Source, Optional>>;

/** The fields that determine the frame size. An absent field takes its default. */
export type FrameMeasurements = WithOptional<
  Opening,
  'width_mm' | 'height_mm',
  | 'additional_width_readings_mm'
  | 'additional_height_readings_mm'
  | 'diag1_mm'
  | 'diag2_mm'
  | 'tolerance_mm'
  | 'gap_left_mm'
  | 'gap_right_mm'
  | 'gap_top_mm'
  | 'gap_bottom_mm'
>;

export type SectionMeasurements = WithOptional<
  Section,
  'kind' | 'width_mm',
  'leaf_count' | 'top_light_height_mm'
>;

/** The fields that determine the frame and its cells. */
export type Measurements = FrameMeasurements & { sections: readonly SectionMeasurements[] };

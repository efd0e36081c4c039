import type { OpeningSeed } from '@/dev/demo/buildProjectRecords';

const SIDE_HUNG = { kind: 'hinged', hinge_type: 'side_hung', swing_direction: 'inward' } as const;
export const TOP_HUNG = {
  kind: 'hinged',
  hinge_type: 'top_hung',
  swing_direction: 'outward',
} as const;

/** 26 pieces, which include 2 mullions of 1363 and 2 sashes of 975 x 1369. */
export const COMPOSITE_SEED: OpeningSeed = {
  series: 'Superior 83 QT',
  type: 'composite',
  room: 'Dining room',
  width_mm: 3000,
  height_mm: 1400,
  glazing: '4/16/4 low-E',
  sections: [TOP_HUNG, {}, TOP_HUNG],
};

export const SLIDER_SEED: OpeningSeed = {
  series: 'SODAL Serie 25 slider',
  room: 'Kitchen',
  width_mm: 1200,
  height_mm: 1000,
  sections: [{ kind: 'sliding', leaf_count: 2 }],
};

export const DOOR_SEED: OpeningSeed = {
  series: 'Generic door',
  type: 'door',
  ref: 'D1',
  room: 'Garden door',
  width_mm: 900,
  height_mm: 2100,
  hinge: 'left',
  sections: [SIDE_HUNG],
};

/** Its series has no fixed section, so it has a calculation error. */
export const UNSUPPORTED_SEED: OpeningSeed = { ...SLIDER_SEED, ref: 'W9', sections: [{}] };

export const WINDOW_SEED: OpeningSeed = {
  series: 'Generic aluminium composite',
  width_mm: 1200,
  height_mm: 1400,
};

import type { Client, Section } from '@/types/records';

import type { OpeningSeed, ProjectSeed } from './buildProjectRecords';

const SUPERIOR = 'Superior 83 QT';
const TILT_AND_TURN = 'Superior 83 QT tilt and turn';
const SLIDER = 'SODAL S-28 slider, 2 leaves';

const FITTING_GAPS = { gap_left_mm: 5, gap_right_mm: 5, gap_top_mm: 5, gap_bottom_mm: 5 };

const fixed: Partial<Section> = { kind: 'fixed' };
const sliding: Partial<Section> = { kind: 'sliding', leaf_count: 2 };
const topHung: Partial<Section> = {
  kind: 'hinged',
  hinge_type: 'top_hung',
  swing_direction: 'outward',
};
const sideHung: Partial<Section> = {
  kind: 'hinged',
  hinge_type: 'side_hung',
  swing_direction: 'inward',
};
const tiltTurn: Partial<Section> = {
  kind: 'hinged',
  hinge_type: 'tilt_turn',
  swing_direction: 'inward',
};

const groundFloor: OpeningSeed[] = [
  {
    ref: 'W1',
    room: 'Dining room',
    type: 'composite',
    series: SUPERIOR,
    color: 'anthracite',
    width_mm: 3000,
    height_mm: 1400,
    sections: [topHung, fixed, topHung],
    glazing: '4/14/4',
    checkedCount: 6,
  },
  {
    ref: 'W2',
    room: 'Kitchen',
    series: SLIDER,
    width_mm: 1200,
    height_mm: 1000,
    qty: 2,
    sections: [sliding],
    diag1_mm: 1558,
    diag2_mm: 1566,
    tolerance_mm: 5,
    glazing: '4/12/4',
    notes: 'Tiled reveal. Protect the worktop.',
  },
  {
    ref: 'D1',
    room: 'Garden door',
    type: 'door',
    series: 'SODAL Serie 3200 door',
    color: 'anthracite',
    width_mm: 900,
    height_mm: 2100,
    hinge: 'left',
    sections: [sideHung],
    glazing: '6.4 laminated',
    stage: 'assembling',
  },
  {
    ref: 'W3',
    room: 'Stairs',
    series: SUPERIOR,
    width_mm: 800,
    height_mm: 800,
    glazing: '4/14/4',
    stage: 'done',
  },
];

const roofTerrace: OpeningSeed[] = [
  {
    ref: 'W1',
    room: 'Bar',
    type: 'composite',
    series: 'Generic aluminium composite',
    width_mm: 3600,
    height_mm: 2200,
    ...FITTING_GAPS,
    glazing: '4/16/4',
    sections: [
      { ...sideHung, hinge: 'left', width_mm: 900, top_light_height_mm: 450 },
      { ...sliding, width_mm: 1800, top_light_height_mm: 450 },
      { ...sideHung, hinge: 'right', width_mm: 900, top_light_height_mm: 450 },
    ],
  },
  {
    ref: 'W2',
    room: 'Bar',
    series: TILT_AND_TURN,
    width_mm: 905,
    height_mm: 1310,
    additional_width_readings_mm: [902, 907],
    ...FITTING_GAPS,
    hinge: 'right',
    sections: [tiltTurn],
    glazing: '4/14/4',
  },
  {
    ref: 'W3',
    room: 'Store',
    series: SLIDER,
    width_mm: 1450,
    height_mm: 620,
    ...FITTING_GAPS,
    sections: [sliding],
    glazing: '4/12/4 obscure',
  },
  {
    ref: 'D1',
    room: 'Terrace',
    type: 'door',
    series: 'Generic door',
    width_mm: 1600,
    height_mm: 2150,
    ...FITTING_GAPS,
    hinge: 'right',
    sections: [{ ...sideHung, leaf_count: 2, swing_direction: 'outward' }],
  },
  {
    ref: 'S1',
    room: 'Bar',
    type: 'shutter',
    series: 'Generic louvre shutter',
    color: 'green',
    width_mm: 1100,
    height_mm: 1400,
    mount_side: 'external',
    hinge: 'left',
    sections: [{ ...sideHung, leaf_count: 2, swing_direction: 'outward' }],
  },
  {
    ref: 'B1',
    room: 'Bar',
    type: 'blind',
    series: 'Generic roller blind',
    width_mm: 905,
    height_mm: 1310,
    gap_left_mm: -40,
    gap_right_mm: -40,
    gap_top_mm: -80,
  },
];

const eastWing = Array.from({ length: 18 }, (_, index): OpeningSeed => ({
  room: `Classroom ${Math.floor(index / 3) + 1}`,
  type: 'composite',
  series: SUPERIOR,
  width_mm: 1800 + 4 * (index % 5),
  height_mm: 1500 + 3 * (index % 4),
  ...FITTING_GAPS,
  sections: [topHung, fixed],
  glazing: '6/12/4 toughened',
  stage: index < 14 ? 'done' : 'assembling',
}));

const bathroomAndKitchen: OpeningSeed[] = [
  {
    room: 'Baño',
    series: TILT_AND_TURN,
    width_mm: 600,
    height_mm: 900,
    hinge: 'left',
    sections: [tiltTurn],
    stage: 'done',
  },
  {
    room: 'Cocina',
    series: SLIDER,
    width_mm: 1400,
    height_mm: 1100,
    sections: [sliding],
    stage: 'done',
  },
];

export const DEMO_CLIENTS: (Omit<Client, 'id'> & { projects: ProjectSeed[] })[] = [
  {
    name: 'Harbour Hotel',
    phone: '01632 960123',
    notes: 'Deliveries at the rear, before 10:00.',
    projects: [
      { name: 'Ground floor', site_address: '12 Quay Street', openings: groundFloor },
      { name: 'Roof terrace', site_address: '12 Quay Street', openings: roofTerrace },
    ],
  },
  {
    name: 'Elm Road School',
    phone: '01632 960456',
    notes: 'Sign in at reception.',
    projects: [{ name: 'East wing', site_address: '40 Elm Road', openings: eastWing }],
  },
  {
    name: 'Marta Ibáñez',
    phone: null,
    notes: '',
    projects: [
      { name: 'Baño y cocina', site_address: '7 Orchard Lane', openings: bathroomAndKitchen },
    ],
  },
];

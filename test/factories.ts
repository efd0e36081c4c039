import { randomUUID } from 'node:crypto';

import type {
  Client,
  CutPiece,
  Opening,
  Profile,
  Project,
  Section,
  Series,
  Variant,
} from '@/types/records';

export function buildClient(overrides: Partial<Client> = {}): Client {
  return { id: randomUUID(), name: 'Harbour Hotel', phone: null, notes: '', ...overrides };
}

export function buildProject(overrides: Partial<Project> = {}): Project {
  return {
    id: randomUUID(),
    client_id: randomUUID(),
    name: 'Ground floor',
    site_address: '12 Quay Street',
    ...overrides,
  };
}

export function buildVariant(overrides: Partial<Variant> = {}): Variant {
  return {
    id: randomUUID(),
    project_id: randomUUID(),
    name: 'Standard',
    color: 'white',
    finish: '',
    ...overrides,
  };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: randomUUID(),
    code: 'F1',
    name: 'Frame',
    role: 'frame',
    scope: 'opening',
    leaf_count: null,
    qty_formula: '2',
    formula: 'W',
    angle_deg: 90,
    end_angle_deg: null,
    stock_length_mm: 6000,
    side: 'both',
    ...overrides,
  };
}

export function buildSeries(overrides: Partial<Series> = {}): Series {
  return {
    id: randomUUID(),
    name: 'Workshop 50',
    material: 'aluminium',
    source: 'custom',
    version: 1,
    manufacturer: null,
    source_citation: '',
    notes: '',
    opening_types: ['window', 'door', 'shutter', 'blind', 'composite'],
    hinge_types: ['side_hung', 'top_hung', 'tilt_turn'],
    constants: {},
    profiles: [buildProfile()],
    pane_rules: [],
    ...overrides,
  };
}

export function buildSection(overrides: Partial<Section> = {}): Section {
  return {
    id: randomUUID(),
    kind: 'fixed',
    width_mm: 1200,
    leaf_count: 1,
    hinge: null,
    hinge_type: null,
    swing_direction: null,
    top_light_height_mm: null,
    ...overrides,
  };
}

export function buildCutPiece(overrides: Partial<CutPiece> = {}): CutPiece {
  return {
    id: randomUUID(),
    profile_id: randomUUID(),
    code: 'F1',
    name: 'Frame',
    role: 'frame',
    side: 'both',
    length_mm: 1200,
    qty: 2,
    angle_deg: 90,
    end_angle_deg: 90,
    stock_length_mm: 6000,
    ...overrides,
  };
}

export function buildOpening(overrides: Partial<Opening> = {}): Opening {
  const width_mm = overrides.width_mm ?? 1200;
  return {
    id: randomUUID(),
    project_id: randomUUID(),
    variant_id: randomUUID(),
    series_id: randomUUID(),
    created_at: '2027-01-04T09:00:00.000Z',
    type: 'window',
    ref: 'W1',
    room: '',
    width_mm,
    height_mm: 1400,
    additional_width_readings_mm: [],
    additional_height_readings_mm: [],
    qty: 1,
    diag1_mm: null,
    diag2_mm: null,
    tolerance_mm: 0,
    gap_left_mm: 0,
    gap_right_mm: 0,
    gap_top_mm: 0,
    gap_bottom_mm: 0,
    mount_side: 'internal',
    view_side: 'internal',
    hinge: 'none',
    glazing: '',
    notes: '',
    sections: [buildSection({ width_mm })],
    calculation_id: randomUUID(),
    series_version: 1,
    series_name: 'Workshop 50',
    series_manufacturer: null,
    cut_pieces: [buildCutPiece({ length_mm: width_mm })],
    panes: [],
    calculation_errors: [],
    ...overrides,
  };
}

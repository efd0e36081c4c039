import { randomUUID } from 'node:crypto';

import { NO_MEDIA_CHANGES } from '@/domain/media/mediaChanges';
import { buildOpeningSchema } from '@/domain/opening-form/formSchema';
import { listPieceUnits } from '@/domain/production/pieceChecks';
import { createI18n } from '@/locales/i18n';
import { createTestStore } from '@/test/createTestStore';
import { buildProfile, buildSeries } from '@/test/factories';
import { buildFormValues } from '@/test/openingForm';

import { listOpeningDrafts, saveOpeningDraft } from './openingDrafts';
import { getCheckReset, getOpeningFormOptions, saveOpening } from './openings';
import { getOpeningProgress, setPiecesChecked } from './production';

const schema = buildOpeningSchema(createI18n('en').t);
const series = buildSeries({
  profiles: [buildProfile({ name: 'Head' }), buildProfile({ name: 'Jamb', formula: 'H' })],
});
const identity = { id: randomUUID(), project_id: randomUUID() };
const variant_id = randomUUID();
let store;

function buildEdit(overrides = {}, editSeries = series) {
  const values = buildFormValues({ series_id: series.id, variant_id, ...overrides });
  return { ...identity, input: schema.parse(values), series: editSeries };
}

const saveEdit = (edit) => saveOpening(store, edit, NO_MEDIA_CHANGES, randomUUID);
const listLengths = (opening) => opening.cut_pieces.map((piece) => piece.length_mm);

async function saveCutOpening(getCheckedUnits = (units) => units) {
  const opening = await saveEdit(buildEdit());
  await setPiecesChecked(store, getCheckedUnits(listPieceUnits(opening)), true);
  return opening;
}

beforeEach(async () => {
  store = await createTestStore();
});

test('field case 8: calculates the frame less its fitting gaps', async () => {
  const gaps = { gap_left_mm: '20', gap_right_mm: '20', gap_top_mm: '20', gap_bottom_mm: '30' };
  expect(listLengths(await saveEdit(buildEdit(gaps)))).toEqual([1160, 1350]);
});

test('keeps the measurements of an opening that cannot be calculated', async () => {
  await saveEdit(buildEdit({ width_mm: '6000', gap_left_mm: '-50' }));
  expect(await store.get('opening', identity.id)).toMatchObject({
    width_mm: 6000,
    calculation_errors: [{ code: 'invalid_length', profile_code: 'F1' }],
  });
});

test('an edit to the reference, room or notes keeps the checks', async () => {
  await saveCutOpening();
  await saveEdit(buildEdit({ ref: 'W7', room: 'Hall', notes: 'Sill is loose' }));
  expect(await getOpeningProgress(store, identity.id)).toMatchObject({ stage: 'cut' });
});

test('an edit to a measurement resets the checks', async () => {
  await saveCutOpening();
  await saveEdit(buildEdit({ width_mm: '1250' }));
  expect(await getOpeningProgress(store, identity.id)).toMatchObject({ checked_count: 0 });
});

test('an edit to the notes keeps the list although the series is newer', async () => {
  await saveEdit(buildEdit());
  const newerSeries = { ...series, version: 2, profiles: [buildProfile({ formula: 'W - 10' })] };
  const opening = await saveEdit(buildEdit({ notes: 'Sill is loose' }, newerSeries));
  expect([opening.series_version, ...listLengths(opening)]).toEqual([1, 1200, 1400]);
});

test('an edit to the notes needs no series', async () => {
  await saveEdit(buildEdit());
  expect(await saveEdit(buildEdit({ notes: 'Loose' }, null))).toMatchObject({ notes: 'Loose' });
});

test('an edit to a measurement is not saved without a series', async () => {
  await saveEdit(buildEdit());
  expect(await saveEdit(buildEdit({ width_mm: '1250' }, null))).toBeNull();
});

test('saving restores an opening that was deleted meanwhile', async () => {
  const { calculation_id } = await saveEdit(buildEdit());
  await store.transaction((tx) => tx.remove('opening', identity.id));
  await saveEdit(buildEdit({ room: 'Hall' }));
  expect(await store.get('opening', identity.id)).toMatchObject({ room: 'Hall', calculation_id });
});

test('saving deletes the draft', async () => {
  await store.transaction((tx) => saveOpeningDraft(tx, { openingId: identity.id }));
  await saveEdit(buildEdit());
  expect(await listOpeningDrafts(store)).toEqual([]);
});

test('the form options list a deleted series separately', async () => {
  await store.transaction((tx) => tx.save('series', series));
  await store.transaction((tx) => tx.remove('series', series.id));
  expect(await getOpeningFormOptions(store, identity.project_id, randomUUID())).toMatchObject({
    series: [],
    deletedSeries: [{ name: 'Workshop 50' }],
  });
});

describe('getCheckReset', () => {
  const getReset = (overrides) => getCheckReset(store, buildEdit(overrides), randomUUID);

  test('lists only the checked pieces whose length changes', async () => {
    await saveCutOpening((units) => units.slice(0, 1));
    expect(await getReset({ width_mm: '1250', height_mm: '1450' })).toMatchObject({
      checkedCount: 1,
      changes: [{ name: 'Head', before: { length_mm: 1200 }, after: { length_mm: 1250 } }],
    });
  });

  test('is null when nothing is checked', async () => {
    await saveEdit(buildEdit());
    expect(await getReset({ width_mm: '1250' })).toBeNull();
  });

  test('is null when no calculation input changes', async () => {
    await saveCutOpening();
    expect(await getReset({ room: 'Hall' })).toBeNull();
  });
});

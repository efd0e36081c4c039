import { act, screen, waitFor } from '@testing-library/react-native';

import { NO_MEDIA_CHANGES } from '@/domain/media/mediaChanges';
import { toFormValues } from '@/domain/opening-form/formValues';
import { saveOpeningDraft } from '@/services/database/repositories/openingDrafts';
import { buildProfile, buildSeries } from '@/test/factories';
import { pressButton } from '@/test/formActions';
import { renderOpenings, saveEditor, WINDOW_SEED } from '@/test/renderOpenings';
import { chooseSheetAction } from '@/test/userActions';

test('lists the openings by reference, with W2 before W10', async () => {
  await renderOpenings(['W10', 'W2', 'D1'].map((ref) => ({ ...WINDOW_SEED, ref })));
  const titles = await screen.findAllByText(/^[WD]\d+$/);
  expect(titles.map((title) => title.props.children)).toEqual(['D1', 'W2', 'W10']);
});

test('shows the frame size with the measured size', async () => {
  await renderOpenings([{ ...WINDOW_SEED, gap_left_mm: 20 }]);
  expect(await screen.findByText('1180 × 1400')).toBeOnTheScreen();
  expect(screen.getByText('Measured 1200 × 1400')).toBeOnTheScreen();
});

test('names the profile of a calculation error', async () => {
  const series = buildSeries({ profiles: [buildProfile({ formula: 'W - 2000' })] });
  await renderOpenings([{ ...WINDOW_SEED, series }]);
  expect(await screen.findByText(/^Profile F1: invalid length/)).toBeOnTheScreen();
});

test('renders only the first cards of a long list', async () => {
  await renderOpenings(Array.from({ length: 100 }, () => WINDOW_SEED));
  await screen.findByText('100 openings');
  expect(screen.queryByText('W100')).toBeNull();
});

test('duplicates an opening under the next reference', async () => {
  const { listOpenings } = await renderOpenings([{ ...WINDOW_SEED, room: 'Attic' }]);
  await pressButton('Actions for W1');
  await chooseSheetAction('Duplicate');
  await saveEditor();
  expect(await listOpenings()).toContainEqual(
    expect.objectContaining({ ref: 'W2', room: 'Attic', width_mm: 1200 }),
  );
});

test('Undo restores a deleted opening', async () => {
  const { listOpenings, openings } = await renderOpenings([WINDOW_SEED]);
  await pressButton('Actions for W1');
  await chooseSheetAction('Delete');
  await screen.findByText('No openings yet');
  await pressButton('Undo');
  await waitFor(async () => expect(await listOpenings()).toEqual(openings));
});

test('offers a workshop member no way to add, duplicate or delete', async () => {
  await renderOpenings([WINDOW_SEED], { role: 'workshop' });
  await pressButton('Actions for W1');
  expect(screen.getByRole('button', { name: 'Show drawing' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Add opening|Duplicate|Delete/ })).toBeNull();
});

test('offers Recalculate when a series is newer', async () => {
  const series = buildSeries();
  const records = [['series', { ...series, version: 2 }]];
  await renderOpenings([{ ...WINDOW_SEED, series }], { records });
  expect(await screen.findByRole('button', { name: 'Recalculate' })).toBeOnTheScreen();
});

test('continues an unsaved draft', async () => {
  const { store, projectId, openings } = await renderOpenings([WINDOW_SEED]);
  const initialValues = toFormValues(openings[0]);
  const values = { ...initialValues, height_mm: '1450' };
  const draft = { projectId, initialValues, values, mediaChanges: NO_MEDIA_CHANGES };
  await act(() =>
    store.transaction((tx) => saveOpeningDraft(tx, { ...draft, openingId: openings[0].id })),
  );
  await pressButton('Continue');
  expect(await screen.findByLabelText('Height')).toHaveDisplayValue('1450');
});

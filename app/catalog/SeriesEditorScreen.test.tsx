import { StackActions } from '@react-navigation/native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getDraft } from '@/services/database/repositories/drafts';
import { buildProfile, buildSeries } from '@/test/factories';
import { fillField, pressButton } from '@/test/formActions';
import { getOfficialSeries } from '@/test/officialSeries';
import { renderApp } from '@/test/renderApp';
import { selectOption } from '@/test/userActions';

const series = buildSeries({
  constants: { GAP: 4 },
  profiles: [buildProfile({ formula: 'W - GAP' })],
});

async function renderEditor(params = { seriesId: series.id }) {
  const app = await renderApp({ records: [['series', series]], route: ['SeriesEditor', params] });
  await screen.findByLabelText('Series name');
  return app;
}

/** Submits the open sheet, and waits for it to close. */
async function submitSheet(buttonName) {
  await pressButton(buttonName);
  await waitFor(() => expect(screen.queryByLabelText('Length formula')).toBeNull());
}

async function saveAndGetSeries({ store, navigation }) {
  await pressButton('Save');
  await screen.findByText(/^Saved as version/);
  return store.get('series', navigation.getCurrentRoute().params.seriesId);
}

it('saves a blank series whose profile has only a code and a formula', async () => {
  const app = await renderEditor({});
  await fillField('Series name', 'Workshop 70');
  await pressButton('Add profile');
  await fillField('Code', 'F7');
  await fillField('Length formula', 'W');
  await submitSheet('Add');

  expect(await saveAndGetSeries(app)).toMatchObject({
    name: 'Workshop 70',
    version: 1,
    profiles: [
      { code: 'F7', role: 'frame', scope: 'opening', qty_formula: '2', stock_length_mm: 6000 },
    ],
  });
});

it('saves a duplicate of an official series as a company series', async () => {
  const app = await renderEditor({ sourceSeriesId: getOfficialSeries('Generic roller blind').id });

  expect(await saveAndGetSeries(app)).toMatchObject({
    name: 'Generic roller blind (copy)',
    source: 'custom',
    constants: { FABRIC_WRAP: 250 },
  });
});

it('field case 10: saves a constant typed as 3,5 in a new version', async () => {
  const app = await renderEditor();
  await pressButton(/^Constants/);
  await fillField('Value of constant 1', '3,5');

  expect(await saveAndGetSeries(app)).toMatchObject({ version: 2, constants: { GAP: 3.5 } });
});

it('presets the scope and quantity by role', async () => {
  await renderEditor();
  await pressButton('Add profile');

  await selectOption('Role', 'Mullion');

  expect(
    screen.getByText('Between neighbouring sections', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('1');
});

it('builds a formula from the keys, and shows its result', async () => {
  await renderEditor();
  await pressButton('Add profile');

  await pressButton('More');
  for (const token of ['H', '−', 'GAP']) await pressButton(`Insert ${token}`);

  expect(screen.getByLabelText('Length formula')).toHaveDisplayValue('H − GAP');
  expect(screen.getByText('In a 1200 × 1000 frame: 996 mm')).toBeOnTheScreen();
});

it('names the offending token as it is typed, and keeps the text when Done is refused', async () => {
  await renderEditor();
  await pressButton(/F1 · Frame/);

  await fillField('Length formula', 'W - gab');
  expect(
    screen.getByText('“gab” is not a variable or a constant of this series'),
  ).toBeOnTheScreen();
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Done' })));

  expect(screen.getByLabelText('Length formula')).toHaveDisplayValue('W - gab');
});

it('adds an unknown name as a constant without leaving the profile', async () => {
  const app = await renderEditor();
  await pressButton(/F1 · Frame/);
  await fillField('Length formula', 'W - WELD');

  await pressButton('Add WELD as a constant');
  await submitSheet('Done');
  await fillField('Value of constant 2', '3');

  expect((await saveAndGetSeries(app)).constants).toEqual({ GAP: 4, WELD: 3 });
});

it('refuses to save a formula whose constant was removed', async () => {
  const { store } = await renderEditor();
  await pressButton(/^Constants/);
  await pressButton('Remove constant 1');

  await pressButton('Save');

  expect(await screen.findByText('Correct the formula marked in red.')).toBeOnTheScreen();
  expect((await store.get('series', series.id)).version).toBe(1);
});

it('puts a removed profile back with Undo', async () => {
  await renderEditor();
  await pressButton(/F1 · Frame/);
  await pressButton('Remove');
  expect(screen.getByText('No profiles yet')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(screen.getByText('W − GAP')).toBeOnTheScreen();
});

it('asks before leaving with unsaved changes', async () => {
  await renderEditor();
  await fillField('Material', 'PVC');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Material')).toHaveDisplayValue('PVC');
});

it('keeps the form when a change arrives by sync, and saves over it', async () => {
  const app = await renderEditor();
  await fillField('Material', 'PVC');

  app.server.records.saveEntity('series', { ...series, name: 'Renamed at the office', version: 2 });
  await app.syncNow();

  expect(await screen.findByText(/changed or deleted on another device/)).toBeOnTheScreen();
  expect(await saveAndGetSeries(app)).toMatchObject({
    name: 'Workshop 50',
    material: 'PVC',
    version: 3,
  });
});

describe('drafts', () => {
  const getStoredDraft = (store) => getDraft(store, `series:${series.id}`);

  it('restores the changes of an editor that was ended without a question', async () => {
    const { store, navigation } = await renderEditor();
    await fillField('Material', 'PVC');
    await waitFor(async () => expect(await getStoredDraft(store)).not.toBeNull());

    // A route with a new key remounts the editor, as a restart of the app does.
    await act(async () =>
      navigation.dispatch(StackActions.push('SeriesEditor', { seriesId: series.id })),
    );

    expect(await screen.findByText('Your unsaved changes were restored.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Material')).toHaveDisplayValue('PVC');
  });

  it.each([['Save'], ['Close', 'Discard']])(
    'removes the draft after %s',
    async (...buttonNames) => {
      const { store } = await renderEditor();
      await fillField('Material', 'PVC');

      for (const name of buttonNames) await pressButton(name);

      await waitFor(() => expect(screen.queryByLabelText('Material')).toBeNull());
      expect(await getStoredDraft(store)).toBeNull();
    },
  );
});

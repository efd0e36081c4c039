import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NestedReorderableList } from 'react-native-reorderable-list';

import { listOpeningDrafts } from '@/services/database/repositories/openingDrafts';
import { buildSeries } from '@/test/factories';
import { pressButton } from '@/test/formActions';
import { fillFields, renderEditor, saveEditor, WINDOW_SEED } from '@/test/renderOpenings';
import { selectOption } from '@/test/userActions';

const SIZE = { Width: '1200', Height: '1400' };
const expandGroup = (name) => fireEvent.press(screen.getByRole('checkbox', { name }));
const chooseRadio = (name) => fireEvent.press(screen.getByRole('radio', { name }));

describe('measuring', () => {
  test('saves a new opening with its cutting list', async () => {
    const { listOpenings } = await renderEditor();
    await fillFields(SIZE);
    chooseRadio('Kitchen');
    await saveEditor();

    const [opening] = await listOpenings();
    expect(opening).toMatchObject({ ref: 'W1', room: 'Kitchen', width_mm: 1200, height_mm: 1400 });
    expect(opening.cut_pieces[0]).toMatchObject({ role: 'frame', length_mm: 1200 });
  });

  test('expands a collapsed group that holds an error', async () => {
    await renderEditor();
    expandGroup('Gaps');
    await fillFields({ ...SIZE, 'Top gap': '300' });
    expandGroup('Gaps');
    await pressButton('Save');
    expect(await screen.findByText('Enter -200 to 200 mm')).toBeOnTheScreen();
  });

  test('gives the gaps a keypad with a minus key', async () => {
    await renderEditor();
    expandGroup('Gaps');
    const expected = { ios: 'numbers-and-punctuation', android: 'numeric' }[Platform.OS];
    expect(screen.getByLabelText('Left gap')).toHaveProp('keyboardType', expected);
  });

  test('copies the left gap to every side', async () => {
    await renderEditor();
    expandGroup('Gaps');
    await fillFields({ ...SIZE, 'Left gap': '-50' });
    await pressButton('Same all round');
    expect(screen.getByText('Frame 1300 × 1500')).toBeOnTheScreen();
  });

  test('asks for a tolerance when the opening is out of square', async () => {
    await renderEditor();
    expandGroup('Diagonals');
    await fillFields({ 'Diagonal D1': '1840', 'Diagonal D2': '1848' });
    expect(screen.getByText(/^Enter a tolerance/)).toBeOnTheScreen();
  });

  test('names the profile of a calculation error', async () => {
    const series = buildSeries();
    await renderEditor([{ ...WINDOW_SEED, series }], { records: [['series', series]] });
    expandGroup('Gaps');
    await fillFields({ Width: '6000', 'Left gap': '-50' });
    expect(screen.getByText(/Profile F1: invalid length \(Frame, 6050 mm\)/)).toBeOnTheScreen();
  });

  test('keeps the form when saving fails', async () => {
    const { store } = await renderEditor();
    await fillFields(SIZE);
    jest.spyOn(store, 'transaction').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await pressButton('Save');
    expect(await screen.findByText(/^That could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Width')).toHaveDisplayValue('1200');
  });
});

describe('type and style', () => {
  test('states the switch of series and the reset of the gaps', async () => {
    await renderEditor([{ ...WINDOW_SEED, gap_left_mm: 10 }]);
    await selectOption('Type', 'Blind');
    expect(
      screen.getByText(/series changed to Generic roller blind.*reset to 0/),
    ).toBeOnTheScreen();
  });

  test('saves a door only once its hand is chosen', async () => {
    const { listOpenings } = await renderEditor();
    await selectOption('Type', 'Door');
    await fillFields({ Width: '900', Height: '2100' });
    await pressButton('Save');
    await screen.findByText('Choose the hinge side');

    chooseRadio('Hinges right');
    await saveEditor();
    expect(await listOpenings()).toMatchObject([{ ref: 'D1', hinge: 'right' }]);
  });

  test('offers only what the series builds', async () => {
    await renderEditor();
    await selectOption('Series', 'Superior 83 QT');
    chooseRadio('Hinged');
    expect(screen.queryByRole('radio', { name: /Sliding|Side-hung|^2$/ })).toBeNull();
    expect(screen.queryByLabelText('Top light height')).toBeNull();
  });
});

describe('section builder', () => {
  const COMPOSITE_SEED = {
    ...WINDOW_SEED,
    type: 'composite',
    sections: [{ width_mm: 400 }, { width_mm: 800 }],
  };

  test('reorders the sections by dragging', async () => {
    await renderEditor([COMPOSITE_SEED]);
    await act(() =>
      screen.UNSAFE_getByType(NestedReorderableList).props.onReorder({ from: 0, to: 1 }),
    );
    expect(screen.getByLabelText('Section 1 width')).toHaveDisplayValue('800');
  });

  test('moves a section from its sheet', async () => {
    const { listOpenings } = await renderEditor([COMPOSITE_SEED]);
    await pressButton('Section 2: Fixed');
    await pressButton('Move left');
    await pressButton('Done');
    await saveEditor();
    expect(await listOpenings()).toMatchObject([
      { sections: [{ width_mm: 800 }, { width_mm: 400 }] },
    ]);
  });

  test('removes a section from its sheet', async () => {
    await renderEditor([COMPOSITE_SEED]);
    await pressButton('Section 2: Fixed');
    await pressButton('Remove');
    expect(screen.getByText('1200 of 1200 mm')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Section 2 width')).toBeNull();
  });

  test('splits the width equally', async () => {
    await renderEditor([COMPOSITE_SEED]);
    await pressButton('Split equally');
    expect(screen.getByLabelText('Section 2 width')).toHaveDisplayValue('600');
  });

  test('gives a section a top light, and the list a transom', async () => {
    const { listOpenings } = await renderEditor([COMPOSITE_SEED]);
    await pressButton('Section 1: Fixed');
    await fillFields({ 'Top light height': '400' });
    await pressButton('Done');
    await saveEditor();
    const [opening] = await listOpenings();
    expect(opening.cut_pieces.filter(({ role }) => role === 'transom')).toHaveLength(1);
  });
});

describe('unsaved changes', () => {
  test('keeps the form when the user cancels leaving', async () => {
    await renderEditor();
    await fillFields(SIZE);
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Width')).toHaveDisplayValue('1200');
  });

  test('discarding deletes the draft', async () => {
    const { store } = await renderEditor();
    await fillFields(SIZE);
    await waitFor(async () => expect(await listOpeningDrafts(store)).toHaveLength(1));
    await pressButton('Close');
    await pressButton('Discard');
    await waitFor(async () => expect(await listOpeningDrafts(store)).toEqual([]));
  });

  test('Save and next leaves no draft', async () => {
    const { store } = await renderEditor();
    await fillFields(SIZE);
    await pressButton('Save and next');
    await screen.findByRole('heading', { name: 'W2' });
    expect(await listOpeningDrafts(store)).toEqual([]);
  });
});

describe('changes from another device', () => {
  async function changeRemotely({ server, syncNow, openings: [opening] }, changes, fields?) {
    server.records.saveEntity('opening', { ...opening, ...changes }, fields);
    await syncNow();
  }

  test('never reset a form that is being edited', async () => {
    const app = await renderEditor([WINDOW_SEED]);
    await fillFields({ Room: 'Attic' });
    await changeRemotely(app, { height_mm: 1500 });
    await screen.findByText(/^This opening was changed on another device/);
    expect(screen.getByLabelText('Room')).toHaveDisplayValue('Attic');
    expect(screen.getByLabelText('Height')).toHaveDisplayValue('1400');
  });

  test('can be loaded in place of the edit', async () => {
    const app = await renderEditor([WINDOW_SEED]);
    await fillFields({ Room: 'Attic' });
    await changeRemotely(app, { height_mm: 1500 });
    await pressButton('Use that version instead');
    expect(screen.getByLabelText('Height')).toHaveDisplayValue('1500');
  });

  test('update a form that is only being read', async () => {
    const app = await renderEditor([WINDOW_SEED], { role: 'workshop' });
    await changeRemotely(app, { height_mm: 1500 });
    await waitFor(() => expect(screen.getByLabelText('Height')).toHaveDisplayValue('1500'));
  });

  test('a deletion leaves the edit to be saved', async () => {
    const app = await renderEditor([WINDOW_SEED]);
    await fillFields({ Room: 'Attic' });
    await changeRemotely(app, {}, { deleted_at: new Date().toISOString() });
    await screen.findByText(/^This opening was deleted on another device/);
    await saveEditor();
    expect(await app.listOpenings()).toMatchObject([{ room: 'Attic' }]);
  });
});

describe('a series that is gone', () => {
  test('is still used for a new measurement after its deletion', async () => {
    const series = buildSeries();
    const app = await renderEditor([{ ...WINDOW_SEED, series }], { records: [['series', series]] });
    await act(() => app.store.transaction((tx) => tx.remove('series', series.id)));
    await screen.findByText('Workshop 50 (deleted)', { includeHiddenElements: true });
    await fillFields({ Width: '1250' });
    await saveEditor();
    expect(await app.listOpenings()).toMatchObject([{ cut_pieces: [{ length_mm: 1250 }] }]);
  });

  test('must be replaced before a new measurement if it never reached the device', async () => {
    await renderEditor([{ ...WINDOW_SEED, series: buildSeries() }]);
    await fillFields({ Width: '1250' });
    await pressButton('Save');
    expect(await screen.findByText('Choose a series to save these measurements')).toBeOnTheScreen();
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { listPieceUnits } from '@/domain/production/pieceChecks';
import { setPiecesChecked } from '@/services/database/repositories/production';
import { buildProjectSeed } from '@/test/buildProjectSeed';
import { renderApp } from '@/test/renderApp';

const NINE_OPENINGS = [
  { ref: 'B1', room: 'Baño' },
  ...Array.from({ length: 8 }, (_, index) => ({ ref: `W${index + 1}` })),
];

async function renderBoard(openingFields, windowWidth = 390) {
  Dimensions.set({ window: { width: windowWidth, height: 800, scale: 2, fontScale: 1 } });
  const { projectId, openings, records } = buildProjectSeed(openingFields);
  const app = await renderApp({ records, route: ['Project', { projectId, screen: 'Production' }] });
  return { ...app, openings };
}

function listCards() {
  return screen.queryAllByRole('button', { name: /parts cut$/ });
}

test.each([
  ['phone', 390],
  ['tablet', 1024],
])('an opening moves to Cut when its last piece is checked, on a %s', async (_, windowWidth) => {
  const { store, openings } = await renderBoard([{}], windowWidth);
  await screen.findByRole('button', { name: 'W1, To cut, 0 of 2 parts cut' });

  await act(() => setPiecesChecked(store, listPieceUnits(openings[0]), true));

  expect(
    await screen.findByRole('button', { name: 'W1, Cut, 2 of 2 parts cut' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Everything is cut')).toBeOnTheScreen();
});

test('tapping an opening opens its checklist', async () => {
  await renderBoard([{}]);

  fireEvent.press(await screen.findByRole('button', { name: /parts cut$/ }));

  expect(await screen.findByRole('button', { name: 'Tick all' })).toBeOnTheScreen();
});

test('the search ignores case and accents', async () => {
  await renderBoard(NINE_OPENINGS);

  fireEvent.changeText(await screen.findByLabelText('Search openings'), 'bano');

  expect(listCards()).toHaveLength(1);
  expect(screen.getByText('B1 · Baño')).toBeOnTheScreen();
});

test('the stage filter shows one stage', async () => {
  await renderBoard(NINE_OPENINGS);

  fireEvent.press(await screen.findByRole('radio', { name: 'Done' }));

  expect(listCards()).toHaveLength(0);
  expect(screen.getByText('Finished openings appear here')).toBeOnTheScreen();
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCalculationError } from '@/domain/cut-list/calculationError';
import { buildProjectSeed } from '@/test/buildProjectSeed';
import { pressButton } from '@/test/formActions';
import { renderApp } from '@/test/renderApp';

async function renderCuttingList(openingFields, role = 'admin') {
  const { projectId, records } = buildProjectSeed(openingFields);
  return renderApp({ role, records, route: ['Project', { projectId, screen: 'CuttingList' }] });
}

test('lists each piece under its profile', async () => {
  await renderCuttingList([{}]);

  expect(await screen.findByRole('heading', { name: 'F1 Frame' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Frame, W1: 1200 mm, 90°/90°, quantity 2')).toBeOnTheScreen();
});

test('names an opening that is left out, with the cause', async () => {
  const calculation_errors = [buildCalculationError('invalid_length', { profile_code: 'F1' })];
  await renderCuttingList([{ ref: 'W9', cut_pieces: [], calculation_errors }]);

  expect(await screen.findByText('W9 – Profile F1: invalid length')).toBeOnTheScreen();
});

test('shows the panes, and the cells without a size, under Glass', async () => {
  const panes = [{ pane_number: 1, width_mm: 1100, height_mm: 1300, qty: 1 }];
  await renderCuttingList([{ panes }, { ref: 'W2' }]);

  fireEvent.press(await screen.findByRole('radio', { name: 'Glass' }));

  expect(screen.getByText('1100 × 1300')).toBeOnTheScreen();
  expect(screen.getByText('No size: the series has no rule for it')).toBeOnTheScreen();
});

test.each([
  ['Print', { action: 'print' }],
  ['Share', { action: 'sharePdf', fileName: 'Cutting list - Ground floor.pdf' }],
  ['CSV', { action: 'shareCsv', fileName: 'Cutting list - Ground floor.csv' }],
])('a workshop member gets the document with one tap on %s', async (name, expected) => {
  const { deviceServices } = await renderCuttingList([{}], 'workshop');

  await pressButton(name);

  await waitFor(() => expect(deviceServices.documentOutput.outputs).toMatchObject([expected]));
});

test('disables the other actions until the share sheet closes', async () => {
  const { deviceServices } = await renderCuttingList([{}]);
  let closeSheet;
  const sheetClosed = new Promise((resolve) => (closeSheet = resolve));
  jest.spyOn(deviceServices.documentOutput, 'sharePdf').mockReturnValue(sheetClosed);

  await pressButton('Share');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Print' })).toBeDisabled());
  await act(async () => closeSheet());

  await waitFor(() => expect(screen.getByRole('button', { name: 'Print' })).toBeEnabled());
});

test('reports a document that could not be made', async () => {
  const { deviceServices } = await renderCuttingList([{}]);
  jest.spyOn(deviceServices.documentOutput, 'sharePdf').mockRejectedValue(new Error('Disk full'));

  await pressButton('Share');

  expect(await screen.findByText('The document could not be made. Try again.')).toBeOnTheScreen();
});

test.each([
  ['surveyor', 1],
  ['workshop', 0],
])('the empty list offers the %s role %i button to add an opening', async (role, buttonCount) => {
  await renderCuttingList([], role);

  await screen.findByText('Nothing to cut yet');
  expect(screen.queryAllByRole('button', { name: 'Add an opening' })).toHaveLength(buttonCount);
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCalculationError } from '@/domain/cut-list/calculationError';
import { listPieceUnits } from '@/domain/production/pieceChecks';
import { setPiecesChecked } from '@/services/database/repositories/production';
import { buildProjectSeed } from '@/test/buildProjectSeed';
import { buildCutPiece } from '@/test/factories';
import { pressButton } from '@/test/formActions';
import { renderApp } from '@/test/renderApp';

async function renderChecklist({ checkedCount = 0, ...openingFields } = {}) {
  const cut_pieces = [buildCutPiece({ name: 'Sash', qty: 4, side: 'external' }), buildCutPiece()];
  const {
    openings: [opening],
    records,
  } = buildProjectSeed([{ cut_pieces, ...openingFields }]);
  const app = await renderApp({
    role: 'workshop',
    records,
    route: ['Checklist', { openingId: opening.id }],
  });
  await act(() =>
    setPiecesChecked(app.store, listPieceUnits(opening).slice(0, checkedCount), true),
  );
  await screen.findByText(new RegExp(`^${checkedCount} of \\d parts cut`));
  return { ...app, opening };
}

function getSashCheckbox() {
  return screen.getByRole('checkbox', { name: /^Sash, .*side: External/ });
}

test('a partly cut piece shows its count, and a tap checks the rest', async () => {
  await renderChecklist({ checkedCount: 2 });
  expect(screen.getByText('2 of 4 cut')).toBeOnTheScreen();
  expect(getSashCheckbox()).toBePartiallyChecked();

  fireEvent.press(getSashCheckbox());

  await screen.findByText('4 of 6 parts cut');
  expect(getSashCheckbox()).toBeChecked();
});

test('the stage actions are disabled while one piece is unchecked', async () => {
  await renderChecklist({ checkedCount: 5 });

  expect(screen.getByRole('button', { name: 'Assembling' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

test('Undo after Tick all keeps the pieces that were already checked', async () => {
  await renderChecklist({ checkedCount: 2 });
  await pressButton('Tick all');
  await screen.findByText('6 of 6 parts cut');

  await pressButton('Undo');

  expect(await screen.findByText('2 of 6 parts cut')).toBeOnTheScreen();
});

test('moves through Assembling to Done, and back', async () => {
  await renderChecklist({ checkedCount: 6 });

  await pressButton('Assembling');
  await screen.findByRole('button', { name: 'Back to Cut' });
  await pressButton('Done');
  await pressButton('Back to Assembling');
  await pressButton('Back to Cut');

  expect(await screen.findByText('Cut')).toBeOnTheScreen();
});

test('Assembling stays in its position, disabled, once it is pressed', async () => {
  await renderChecklist({ checkedCount: 6 });

  await pressButton('Assembling');

  await screen.findByRole('button', { name: 'Back to Cut' });
  expect(screen.getByRole('button', { name: 'Assembling' })).toBeDisabled();
});

test('unchecking a part returns the opening to To cut', async () => {
  await renderChecklist({ checkedCount: 6 });

  fireEvent.press(getSashCheckbox());

  expect(await screen.findByText('To cut')).toBeOnTheScreen();
});

test('a check gives haptic feedback', async () => {
  const { deviceServices } = await renderChecklist();
  const trigger = jest.spyOn(deviceServices.haptics, 'trigger');

  fireEvent.press(getSashCheckbox());

  await waitFor(() => expect(trigger).toHaveBeenCalledWith('selection'));
});

test('a failed write is reported and leaves the part unchecked', async () => {
  const { store } = await renderChecklist();
  jest.spyOn(store, 'transaction').mockRejectedValueOnce(new Error('Disk full'));

  fireEvent.press(getSashCheckbox());

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(getSashCheckbox()).not.toBeChecked();
});

test('explains why an opening has no parts', async () => {
  const calculation_errors = [buildCalculationError('invalid_length', { profile_code: 'F1' })];
  await renderChecklist({ cut_pieces: [], calculation_errors });

  expect(screen.getByText(/Profile F1: invalid length/)).toBeOnTheScreen();
});

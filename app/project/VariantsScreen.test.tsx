import { act, fireEvent, screen } from '@testing-library/react-native';

import { listPieceUnits } from '@/domain/production/pieceChecks';
import { setPiecesChecked } from '@/services/database/repositories/production';
import { buildClient, buildOpening, buildProject, buildVariant } from '@/test/factories';
import { fillField, pressButton } from '@/test/formActions';
import { renderApp } from '@/test/renderApp';

const client = buildClient();
const project = buildProject({ client_id: client.id });
const standard = buildVariant({ project_id: project.id });
const street = buildVariant({ project_id: project.id, name: 'Street side', color: 'black' });
const opening = buildOpening({ project_id: project.id, variant_id: standard.id });
const usedRecords = [
  ['variant', street],
  ['opening', opening],
];

function renderVariants(extraRecords = [], role = 'surveyor') {
  return renderApp({
    role,
    records: [['client', client], ['project', project], ['variant', standard], ...extraRecords],
    route: ['Project', { projectId: project.id, screen: 'Variants' }],
  });
}

test('adds a variant from a swatch, named after its colour', async () => {
  const { store } = await renderVariants();
  await pressButton('Add variant');
  fireEvent.press(screen.getByRole('radio', { name: 'Anthracite' }));
  await pressButton('Save');
  await screen.findByRole('button', { name: /Anthracite/ });

  expect(await store.list('variant')).toContainEqual(
    expect.objectContaining({ name: 'Anthracite', color: 'anthracite' }),
  );
});

test("selects the swatch when a preset's name is typed", async () => {
  await renderVariants();
  await pressButton('Add variant');
  await fillField('Colour', 'OAK');

  expect(screen.getByRole('radio', { name: 'Oak' })).toBeChecked();
});

test('warns that a new colour applies to the openings of the variant', async () => {
  await renderVariants(usedRecords);
  await pressButton(/White · 1 opening/);
  await fillField('Colour', 'RAL 5010');

  expect(await screen.findByText(/^This changes the colour of 1 opening/)).toBeVisible();
});

test.each(['Colour', 'Finish'])('refuses a new "%s" once a piece is cut', async (label) => {
  const { store } = await renderVariants(usedRecords);
  await screen.findByText('White · 1 opening');
  await act(() => setPiecesChecked(store, listPieceUnits(opening).slice(0, 1), true));
  await pressButton(/Standard/);
  await fillField(label, 'Bronze');
  await pressButton('Save');

  expect(await screen.findByHintText(/^Pieces are already cut/)).toHaveDisplayValue('Bronze');
  expect(await store.get('variant', standard.id)).toEqual(standard);
});

test.each([
  ['the last variant', [], /^A project needs at least one variant/],
  ['a variant in use', usedRecords, /^A variant that openings use/],
])('cannot remove %s', async (_description, records, explanation) => {
  await renderVariants(records);
  await pressButton(/Standard/);

  expect(screen.getByRole('button', { name: 'Remove variant' })).toBeDisabled();
  expect(screen.getByText(explanation)).toBeVisible();
});

test('restores a removed variant with Undo', async () => {
  await renderVariants(usedRecords);
  await pressButton(/Street side/);
  await pressButton('Remove variant');
  await pressButton('Undo');

  expect(await screen.findByText('Street side')).toBeVisible();
});

test('is read-only for the workshop role', async () => {
  await renderVariants([], 'workshop');

  expect(await screen.findByText('Standard')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Standard|Add variant/ })).toBeNull();
});

import { screen } from '@testing-library/react-native';

import { buildOffcut } from '@/test/barPlanFactories';
import { buildSeries } from '@/test/factories';
import { fillField, pressButton, pressModalButton } from '@/test/formActions';
import { renderApp } from '@/test/renderApp';
import { selectOption } from '@/test/userActions';

function renderOffcuts(...records) {
  return renderApp({ role: 'workshop', records, route: ['Offcuts'] });
}

it('adds an offcut of a company series', async () => {
  const series = buildSeries();
  const { store } = await renderOffcuts(['series', series]);
  await screen.findByText('No offcuts in stock');

  await pressButton('Add offcut');
  await fillField('Length', '2 500');
  await selectOption('Series', 'Workshop 50');
  await selectOption('Profile', 'F1 · Frame');
  pressModalButton('Save');

  await screen.findByText('Available');
  expect(await store.list('offcut')).toMatchObject([
    { length_mm: 2500, group: { series_id: series.id, code: 'F1', color: 'white' } },
  ]);
});

it('brings a removed offcut back with Undo', async () => {
  await renderOffcuts(['offcut', buildOffcut(2500)]);

  await pressButton('Remove the 2500 mm offcut');
  await screen.findByText('No offcuts in stock');
  await pressButton('Undo');

  expect(await screen.findByText('Available')).toBeOnTheScreen();
});

it('finds offcuts by profile and colour', async () => {
  await renderOffcuts(
    ['offcut', buildOffcut(2500)],
    ['offcut', buildOffcut(900, { color: 'oak' })],
  );

  await fillField('Search offcuts', 'oak f1');

  expect(screen.getAllByLabelText(/^Remove the/)).toEqual([
    screen.getByLabelText('Remove the 900 mm offcut'),
  ]);
});

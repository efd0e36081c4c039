import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildSeries } from '@/test/factories';
import { pressButton } from '@/test/formActions';
import { getOfficialSeries } from '@/test/officialSeries';
import { renderApp } from '@/test/renderApp';

const companySeries = buildSeries();
const officialSeries = getOfficialSeries('SODAL S-28 slider, 2 leaves');

async function renderDetail(series, role = 'admin') {
  const route = ['SeriesDetail', { seriesId: series.id }];
  const app = await renderApp({ role, records: [['series', companySeries]], route });
  await screen.findByText('Once per opening');
  return app;
}

it('shows the source, profiles and pane rules of an official series', async () => {
  await renderDetail(officialSeries);

  expect(screen.getByText('Source: SODAL catalogue 2026, p. 23')).toBeOnTheScreen();
  expect(screen.getByText('Si ÷ 2 + 3')).toBeOnTheScreen();
  expect(screen.getByText('Width: Si ÷ 2 − 107')).toBeOnTheScreen();
});

it('offers Duplicate but not Edit or Delete for an official series', async () => {
  await renderDetail(officialSeries);

  expect(screen.getByRole('button', { name: 'Duplicate' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit|Delete/ })).toBeNull();
});

it('is read-only for a workshop member', async () => {
  await renderDetail(companySeries, 'workshop');

  expect(screen.getByText('Only an admin or a surveyor can change a series.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Duplicate|Edit|Delete/ })).toBeNull();
});

it('shows the working for the size typed into the test calculator', async () => {
  await renderDetail(officialSeries);
  fireEvent.press(screen.getByRole('radio', { name: 'Test calculator' }));

  fireEvent.changeText(screen.getByLabelText('Frame width'), '1501');

  expect(await screen.findByText('Si ÷ 2 + 3 = 1501 ÷ 2 + 3 = 753.5, cut 753')).toBeOnTheScreen();
});

it('restores a deleted series with Undo', async () => {
  const { store } = await renderDetail(companySeries);
  await pressButton('Delete series');
  await pressButton('Delete');
  await screen.findByText('Workshop 50 deleted');
  expect(await store.get('series', companySeries.id)).toBeNull();

  await pressButton('Undo');

  await waitFor(async () =>
    expect(await store.get('series', companySeries.id)).toEqual(companySeries),
  );
});

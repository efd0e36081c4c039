import { fireEvent, screen } from '@testing-library/react-native';

import { buildProjectRecords } from '@/dev/demo/buildProjectRecords';
import { getOpeningProgress } from '@/services/database/repositories/production';
import { buildClient, buildSeries } from '@/test/factories';
import { pressButton } from '@/test/formActions';
import { getOfficialSeries } from '@/test/officialSeries';
import { renderApp } from '@/test/renderApp';

const series = buildSeries();

/** W1 is uncut and W2 has one checked piece. Both were calculated before `profileEdit`. */
async function renderRecalculate(profileEdit, openingIndex?: number) {
  const client = buildClient();
  const seeds = [
    { series, width_mm: 1200, height_mm: 1000 },
    { series, width_mm: 900, height_mm: 1000, checkedCount: 1 },
  ];
  const { project, openings, records } = buildProjectRecords(
    client,
    { name: 'Annex', openings: seeds },
    getOfficialSeries,
  );
  const editedSeries = {
    ...series,
    version: 2,
    profiles: [{ ...series.profiles[0], ...profileEdit }],
  };
  const { store } = await renderApp({
    records: [['client', client], ['series', editedSeries], ...records],
    route: ['Recalculate', { projectId: project.id, openingId: openings[openingIndex]?.id }],
  });
  await screen.findAllByRole('checkbox');

  async function listResults() {
    await screen.findByText(/recalculated$/);
    return Promise.all(
      openings.map(async ({ id }) => {
        const { series_version, cut_pieces } = await store.get('opening', id);
        const { checked_count } = await getOpeningProgress(store, id);
        return { series_version, length_mm: cut_pieces[0].length_mm, checked_count };
      }),
    );
  }
  return { listResults };
}

it('shows the lengths that would change', async () => {
  await renderRecalculate({ formula: 'W - 10' });

  expect(screen.getByLabelText('F1 · Frame: from 1200 to 1190')).toBeOnTheScreen();
});

it('leaves an opening with checked pieces alone by default', async () => {
  const { listResults } = await renderRecalculate({ formula: 'W - 10' });

  await pressButton('Recalculate 1 opening');

  expect(await listResults()).toEqual([
    { series_version: 2, length_mm: 1190, checked_count: 0 },
    { series_version: 1, length_mm: 900, checked_count: 1 },
  ]);
});

it('clears the checks of one opening after a confirmation', async () => {
  const { listResults } = await renderRecalculate({ formula: 'W - 10' }, 1);
  fireEvent.press(screen.getByRole('checkbox', { name: /W2/ }));

  await pressButton('Recalculate 1 opening');
  await pressButton('Recalculate');

  expect(await listResults()).toEqual([
    { series_version: 1, length_mm: 1200, checked_count: 0 },
    { series_version: 2, length_mm: 890, checked_count: 0 },
  ]);
});

it('keeps the checks when no piece changes', async () => {
  const { listResults } = await renderRecalculate({ formula: 'W + 0' });

  await pressButton('Recalculate 2 openings');

  expect((await listResults())[1]).toEqual({ series_version: 2, length_mm: 900, checked_count: 1 });
});

it('warns of an opening that would get an error, and does not select it', async () => {
  await renderRecalculate({ formula: 'W - 1200' }, 0);

  expect(screen.getByText('Profile F1: invalid length (Frame, 0 mm)')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /W1/ })).not.toBeChecked();
});

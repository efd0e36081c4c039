import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { buildWorkshopProject } from '@/test/barPlanFactories';
import { pressButton } from '@/test/formActions';
import { renderApp } from '@/test/renderApp';

jest.mock('expo-keep-awake');

const MITRED = { angle_deg: 45, end_angle_deg: 45 };

async function renderSaw(pieces) {
  const { project, records } = buildWorkshopProject(pieces);
  const app = await renderApp({
    role: 'workshop',
    records,
    route: ['Project', { projectId: project.id, screen: 'BarPlan' }],
  });
  await pressButton('Plan bars');
  await pressButton('Start cutting');
  await screen.findByText(/^Bar 1 of/);
  return app;
}

function pressPiece(index) {
  fireEvent.press(screen.getAllByRole('checkbox', { name: /^\d+ mm, / })[index]);
}

it('keeps the screen awake', async () => {
  await renderSaw([[1400, 1]]);

  expect(useKeepAwake).toHaveBeenCalled();
});

it('checks the very piece that is tapped', async () => {
  const { store } = await renderSaw([[1400, 8]]);
  await pressButton('Next bar');

  pressPiece(2);

  await waitFor(async () =>
    expect(await store.list('piece_check')).toMatchObject([{ unit_index: 6, checked: true }]),
  );
});

it('field case 5: announces the one angle change of a bar', async () => {
  await renderSaw([
    [1400, 1, MITRED],
    [1300, 1],
    [1200, 1, MITRED],
    [1100, 1],
  ]);

  expect(screen.getAllByText(/^Set the saw to/)).toHaveLength(1);
});

it('adds the offcut to stock once the bar is cut', async () => {
  const { store } = await renderSaw([[1200, 2]]);
  expect(screen.getByText('3592 mm will be left to keep')).toBeOnTheScreen();

  pressPiece(0);
  pressPiece(1);
  await pressButton('Keep 3592 mm offcut');

  await screen.findByText('3592 mm offcut added to stock');
  expect(await store.list('offcut')).toMatchObject([{ length_mm: 3592, group: { code: 'F1' } }]);
});

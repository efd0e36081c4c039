import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { saveSetting } from '@/services/database/repositories/settings';
import { buildWorkshopProject } from '@/test/barPlanFactories';
import { fillField, pressButton, pressModalButton } from '@/test/formActions';
import { renderApp } from '@/test/renderApp';
import { chooseSheetAction } from '@/test/userActions';

function renderBarPlan(...piecesByOpening) {
  const { project, records } = buildWorkshopProject(...piecesByOpening);
  return renderApp({
    role: 'workshop',
    records,
    route: ['Project', { projectId: project.id, screen: 'BarPlan' }],
  });
}

async function renderPlannedBars(...piecesByOpening) {
  const app = await renderBarPlan(...piecesByOpening);
  await pressButton('Plan bars');
  await screen.findByRole('button', { name: 'Start cutting' });
  return app;
}

it('field case 6: shows identical bars once, with a spoken summary', async () => {
  await renderPlannedBars([[1400, 12]]);

  expect(screen.getByText('× 3')).toBeOnTheScreen();
  expect(
    screen.getByLabelText(
      'Bars 1–3. New bar, 6000 mm. 4 pieces of 1400 mm at 90°/90°. W1. Offcut 384 mm · 6.4 %. 0 of 12 pieces cut',
    ),
  ).toBeOnTheScreen();
});

it('field case 2: says how many bars the optimizer saved', async () => {
  await renderPlannedBars([
    [2400, 2],
    [1750, 4],
  ]);

  expect(screen.getByText('1 bar saved against longest-first cutting')).toBeOnTheScreen();
});

it('says when the plan was saved', async () => {
  await renderPlannedBars([[1400, 1]]);

  expect(screen.getByText(/^Saved (today|yesterday), \d+:\d\d(\s[AP]M)?$/)).toBeOnTheScreen();
});

it("starts from the member's default kerf", async () => {
  const { store } = await renderBarPlan([[1400, 1]]);

  await act(() => store.transaction((tx) => saveSetting(tx, 'default_kerf_mm', 6)));

  expect(await screen.findByRole('button', { name: 'Kerf 6 mm' })).toBeOnTheScreen();
});

it('replans with a new bar length, and names a piece that is too long for it', async () => {
  await renderPlannedBars([
    [3100, 1],
    [1000, 1],
  ]);

  await pressButton('Bar 6000 mm');
  await fillField('Bar length', '3 000');
  pressModalButton('Save');

  expect(await screen.findByText('W1, Frame: 3100 mm')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Bar 1\. New bar, 3000 mm/)).toBeOnTheScreen();
});

it('plans the chosen openings and names the others', async () => {
  await renderBarPlan([[1400, 1]], [[900, 1]]);

  await pressButton('All openings');
  fireEvent.press(screen.getByRole('checkbox', { name: 'W2' }));
  pressModalButton('Plan 1 opening');

  expect(
    await screen.findByText('1 opening has pieces that are not in the plan'),
  ).toBeOnTheScreen();
});

it('saves nothing when planning is cancelled', async () => {
  const groups = Array.from({ length: 150 }, (_, index) => [1000, 1, { code: `F${index}` }]);
  const { store } = await renderBarPlan(groups);

  await pressButton('Plan bars');
  await pressButton('Cancel');

  expect(await screen.findByText('No bar plan yet')).toBeOnTheScreen();
  expect(await store.list('bar_plan')).toEqual([]);
});

it('asks before it replaces a plan that is being cut', async () => {
  const { navigation } = await renderPlannedBars([[1400, 2]]);
  await pressButton('Start cutting');
  fireEvent.press((await screen.findAllByRole('checkbox', { name: /^1400 mm/ }))[0]);
  await screen.findByRole('checkbox', { name: /^1400 mm/, checked: true });
  act(() => navigation.goBack());

  await pressButton('Plan again');

  expect(await screen.findByText('Replace a plan that is being cut?')).toBeOnTheScreen();
});

it('shares the labels without page margins', async () => {
  const { deviceServices } = await renderPlannedBars([[1400, 2]]);
  const sharePdf = jest.spyOn(deviceServices.documentOutput, 'sharePdf');

  await pressButton('Labels');
  await chooseSheetAction('Share labels');

  await waitFor(() =>
    expect(sharePdf).toHaveBeenCalledWith(expect.any(String), 'Piece labels - Ground floor.pdf', 0),
  );
});

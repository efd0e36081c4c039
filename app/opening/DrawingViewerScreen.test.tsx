import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text as SvgText } from 'react-native-svg';

import { buildProjectSeed } from '@/test/buildProjectSeed';
import { renderApp } from '@/test/renderApp';

async function renderViewer() {
  const {
    openings: [opening],
    records,
  } = buildProjectSeed([{}]);
  const app = await renderApp({ records, route: ['DrawingViewer', { openingId: opening.id }] });
  const drawing = await screen.findByRole('img', {
    name: 'Window, 1200 by 1400 mm, seen from inside. Fixed.',
  });
  return { ...app, opening, drawing };
}

test('draws the pane number and the dimensions once it knows its width', async () => {
  const { drawing } = await renderViewer();

  fireEvent(drawing, 'layout', { nativeEvent: { layout: { width: 358, height: 500 } } });

  expect(screen.UNSAFE_getAllByType(SvgText).map(({ props }) => props.children)).toEqual([
    '1',
    '1200',
    '1400',
  ]);
});

test("follows a change to the company's triangle convention", async () => {
  const { store, getSession } = await renderViewer();
  const company = await store.get('company', getSession().member.company_id);

  await act(() =>
    store.transaction((tx) => tx.save('company', { ...company, triangle_points_to: 'hinge' })),
  );

  expect(
    await screen.findByText('Seen from inside · triangle points to the hinge'),
  ).toBeOnTheScreen();
});

test('says so when the opening is deleted', async () => {
  const { store, opening } = await renderViewer();

  await act(() => store.transaction((tx) => tx.remove('opening', opening.id)));

  expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
});

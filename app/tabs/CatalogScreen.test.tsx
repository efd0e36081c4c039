import { fireEvent, screen } from '@testing-library/react-native';

import { buildSeries } from '@/test/factories';
import { renderApp } from '@/test/renderApp';

async function renderCatalog(role = 'admin') {
  await renderApp({
    role,
    records: [['series', buildSeries()]],
    route: ['Home', { screen: 'Catalog' }],
  });
  await screen.findByText('Workshop 50');
}

const search = (text) => fireEvent.changeText(screen.getByLabelText('Search the catalog'), text);

it("lists the company's series, then manufacturers, then templates", async () => {
  await renderCatalog();
  search('aluminium composite');

  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);

  expect(headings.slice(-3)).toEqual(['Your series', 'Superior', 'Generic templates']);
});

it('finds a series by profile code', async () => {
  await renderCatalog();

  search('s386r');

  expect(screen.getByText('SODAL S-38 RPT')).toBeOnTheScreen();
  expect(screen.queryByText('Workshop 50')).toBeNull();
});

it('offers the whole catalog again when nothing matches', async () => {
  await renderCatalog();
  search('zzz');

  fireEvent.press(screen.getByRole('button', { name: 'Show all series' }));

  expect(screen.getByText('Workshop 50')).toBeOnTheScreen();
});

it('offers no new series to a workshop member', async () => {
  await renderCatalog('workshop');

  expect(screen.queryByRole('button', { name: 'New series' })).toBeNull();
});

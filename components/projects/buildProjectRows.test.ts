import { buildProjectRows } from './buildProjectRows';

const projects = ['A1', 'A2', 'A3', 'B1'].map((project_id) => ({
  project_id,
  client_id: project_id[0],
  client_name: project_id[0],
}));

test('starts a new grid row for each client', () => {
  const rows = buildProjectRows(projects, 2, false);
  expect(rows.map((row) => row.projects.map((project) => project.project_id))).toEqual([
    ['A1', 'A2'],
    ['A3'],
    ['B1'],
  ]);
});

test('gives no project count for the client that the next page may continue', () => {
  expect(buildProjectRows(projects, 2, true).map((row) => row.heading)).toEqual([
    { clientName: 'A', projectCount: 3 },
    null,
    { clientName: 'B', projectCount: null },
  ]);
});

import { listPieceUnits } from '@/domain/production/pieceChecks';
import { createTestStore } from '@/test/createTestStore';
import { buildCutPiece, buildOpening, buildProject } from '@/test/factories';

import {
  getCheckedUnitKeys,
  getOpeningProgress,
  getProjectProgress,
  setOpeningStage,
  setPiecesChecked,
} from './production';
import { getProjectSummary } from './projectSummaries';

async function createProjectWithOpening() {
  const store = await createTestStore();
  const project = buildProject();
  const opening = buildOpening({ project_id: project.id, cut_pieces: [buildCutPiece({ qty: 2 })] });
  await store.transaction((tx) => {
    tx.save('project', project);
    tx.save('opening', opening);
  });
  const getStatus = async () => (await getProjectSummary(store, project.id))?.status;
  const getStage = async () => (await getOpeningProgress(store, opening.id))?.stage;
  return { store, project, opening, units: listPieceUnits(opening), getStatus, getStage };
}

test('counts checked pieces per opening', async () => {
  const { store, project, opening, units } = await createProjectWithOpening();
  await setPiecesChecked(store, units.slice(0, 1), true);
  expect(await getProjectProgress(store, project.id)).toEqual({
    [opening.id]: { stage: 'to_cut', piece_count: 2, checked_count: 1 },
  });
});

test('moves a project through its statuses as its opening advances', async () => {
  const { store, opening, units, getStatus } = await createProjectWithOpening();
  expect(await getStatus()).toBe('survey');
  await setPiecesChecked(store, units.slice(0, 1), true);
  expect(await getStatus()).toBe('cutting');
  await setPiecesChecked(store, units, true);
  expect(await getStatus()).toBe('assembly');
  await setOpeningStage(store, opening, 'done');
  expect(await getStatus()).toBe('done');
});

test('refuses a stage while a piece is unchecked', async () => {
  const { store, opening } = await createProjectWithOpening();
  await expect(setOpeningStage(store, opening, 'done')).rejects.toThrow('requires every piece');
});

test('returns a finished opening to to_cut when a piece is unchecked', async () => {
  const { store, opening, units, getStage } = await createProjectWithOpening();
  await setPiecesChecked(store, units, true);
  await setOpeningStage(store, opening, 'done');
  await setPiecesChecked(store, units.slice(0, 1), false);
  expect(await getStage()).toBe('to_cut');
});

test('ignores the checks and the stage of an earlier calculation', async () => {
  const { store, project, opening, units, getStage } = await createProjectWithOpening();
  await setPiecesChecked(store, units, true);
  await setOpeningStage(store, opening, 'done');
  const remeasured = buildOpening({ id: opening.id, project_id: project.id, width_mm: 1300 });

  await store.transaction((tx) => tx.save('opening', remeasured));
  expect(await getStage()).toBe('to_cut');
  await setPiecesChecked(store, listPieceUnits(remeasured), true);
  expect(await getStage()).toBe('cut');
});

test('leaves a deleted opening out of the project status', async () => {
  const { store, project, units, getStatus } = await createProjectWithOpening();
  const uncut = buildOpening({ project_id: project.id });
  await setPiecesChecked(store, units, true);
  await store.transaction((tx) => tx.save('opening', uncut));
  expect(await getStatus()).toBe('cutting');
  await store.transaction((tx) => tx.remove('opening', uncut.id));
  expect(await getStatus()).toBe('assembly');
});

test('lists only the units that are still checked', async () => {
  const { store, opening, units } = await createProjectWithOpening();
  await setPiecesChecked(store, units, true);
  await setPiecesChecked(store, units.slice(0, 1), false);
  expect([...(await getCheckedUnitKeys(store, [opening.id]))]).toEqual([
    `${opening.cut_pieces[0].id}:1`,
  ]);
});

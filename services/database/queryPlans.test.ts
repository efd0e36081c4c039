import { listPieceUnits } from '@/domain/production/pieceChecks';
import { applyServerRecords } from '@/services/sync/applyServerRecords';
import { getStoredSyncStatus } from '@/services/sync/syncStatus';
import { TEST_USER_ID } from '@/test/createTestStore';
import { buildClient, buildOpening, buildProject } from '@/test/factories';
import { createFakeSqlDatabases } from '@/test/fakeSqlDatabases';

import { openDatabase } from './database';
import { createRecordStore } from './recordStore';
import { listDeletedRecords } from './repositories/deletedRecords';
import { getProjectProgress, setPiecesChecked } from './repositories/production';
import { listProjectSummaries } from './repositories/projectSummaries';

/** A plan step that reads a whole growing table, or every record of a type. */
const UNBOUNDED_STEP = /^SCAN (records|\w+_summaries|media_files)|^SEARCH records .*\(type=\?\)$/;

async function createExplainingStore() {
  const connection = await createFakeSqlDatabases().open('test');
  const planSteps: string[] = [];
  async function query(sql, parameters) {
    const plan = await connection.query(`EXPLAIN QUERY PLAN ${sql}`, parameters);
    planSteps.push(...plan.map((row) => String(row[3])));
    return connection.query(sql, parameters);
  }
  const database = await openDatabase({ ...connection, query });
  const store = createRecordStore(database, () => ({ user_id: TEST_USER_ID, role: 'admin' }));
  return { store, planSteps };
}

test('work on one project reads no table that grows with the company', async () => {
  const { store, planSteps } = await createExplainingStore();
  const client = buildClient();
  const project = buildProject({ client_id: client.id });
  const opening = buildOpening({ project_id: project.id });

  await store.transaction((tx) => {
    tx.save('client', client);
    tx.save('project', project);
    tx.save('opening', opening);
  });
  await setPiecesChecked(store, listPieceUnits(opening), true);
  await store.listChildren('opening', project.id);
  await getProjectProgress(store, project.id);
  await getStoredSyncStatus(store);
  await listDeletedRecords(store, 'opening');
  const pulled = { ...(await store.getRecord('opening', opening.id)), id: buildOpening().id };
  await store.database.write((context) =>
    applyServerRecords(context, [pulled], { userId: TEST_USER_ID }),
  );

  expect(planSteps).toContainEqual(expect.stringContaining('records_by_parent'));
  expect(planSteps.filter((step) => UNBOUNDED_STEP.test(step))).toEqual([]);
});

test.each([null, 'cutting'])('the projects list with status %s needs no sort', async (status) => {
  const { store, planSteps } = await createExplainingStore();
  await listProjectSummaries(store, { search: 'quay', status });
  expect(planSteps).toEqual([expect.stringMatching(/^SEARCH project_summaries USING INDEX/)]);
});

import { createTestStore } from '@/test/createTestStore';
import { buildSeries } from '@/test/factories';

import { saveSeries } from './series';

const { id, source, version, ...content } = buildSeries();

async function saveInTurn(...contents) {
  const store = await createTestStore();
  for (const next of contents) await store.transaction((tx) => saveSeries(tx, id, next));
  return store.get('series', id);
}

it('saves a new series as version 1', async () => {
  expect(await saveInTurn(content)).toMatchObject({ source: 'custom', version: 1 });
});

it('increments the version when the content changes', async () => {
  expect((await saveInTurn(content, { ...content, constants: { GAP: 3 } })).version).toBe(2);
});

it('keeps the version when nothing changes', async () => {
  expect((await saveInTurn(content, content)).version).toBe(1);
});

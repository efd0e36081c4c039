import { createTestStore } from '@/test/createTestStore';
import { buildOpening, buildVariant } from '@/test/factories';

import { getOpeningWithVariant, listOpeningsWithVariants } from './projectOpenings';

test('lists the openings in the order in which they were measured', async () => {
  const store = await createTestStore();
  await store.transaction((tx) => {
    tx.save(
      'opening',
      buildOpening({ project_id: 'project', ref: 'D1', created_at: '2027-01-04T10:00:00.000Z' }),
    );
    tx.save(
      'opening',
      buildOpening({ project_id: 'project', ref: 'W1', created_at: '2027-01-04T09:00:00.000Z' }),
    );
  });

  const items = await listOpeningsWithVariants(store, 'project');

  expect(items.map((item) => item.opening.ref)).toEqual(['W1', 'D1']);
});

test('an opening keeps the colour of a deleted variant', async () => {
  const store = await createTestStore();
  const variant = buildVariant({ color: 'bronze' });
  const opening = buildOpening({ variant_id: variant.id });
  await store.transaction((tx) => {
    tx.save('variant', variant);
    tx.save('opening', opening);
  });
  await store.transaction((tx) => tx.remove('variant', variant.id));

  expect((await getOpeningWithVariant(store, opening.id)).variant.color).toBe('bronze');
});

import { buildClient } from '@/test/factories';

import { buildClientSearchIndex, searchClients } from './clientSearch';

const index = buildClientSearchIndex([
  buildClient({ name: 'Zoe Muñoz', phone: '+34 600-123-456' }),
  buildClient({ name: 'harbour Hotel' }),
  buildClient({ name: 'Ángel Ruiz' }),
]);

test.each([
  ['', ['Ángel Ruiz', 'harbour Hotel', 'Zoe Muñoz']],
  ['MUNOZ', ['Zoe Muñoz']],
  ['hotel harb', ['harbour Hotel']],
  ['600123', ['Zoe Muñoz']],
  ['+34 600-123', ['Zoe Muñoz']],
  ['zoe 600', []],
  ['z', ['Zoe Muñoz', 'Ángel Ruiz']],
  ['%', []],
])('searching "%s" finds %j', (search, expected) => {
  expect(searchClients(index, search).map((client) => client.name)).toEqual(expected);
});

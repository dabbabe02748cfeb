import { CATEGORIES, filterGarments } from '@hemlore/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { contributeEntry } from './support/archive.ts';
import { listAllItems } from './support/paging.ts';
import { setUpTestServer } from './support/testServer.ts';

const server = setUpTestServer();

const fieldsArbitrary = fc.record({
  name: fc.constantFrom('Wool coat', 'T-shirt', 'Off-white slip', '着物コート'),
  category: fc.constantFrom(...CATEGORIES),
  brand: fc.constantFrom('Élan', 'elan', 'Tern', 'Off White'),
  designer: fc.constantFrom(null, 'Ada Lind', 'Tomas Rehn'),
  yearOrSeason: fc.constantFrom(null, 'AW97', '2004'),
  tags: fc.subarray(['silk', 'runway']),
});
const operationArbitrary = fc.tuple(
  fc.constantFrom('create', 'create', 'update', 'delete', 'toggleEntry', 'toggleMember'),
  fieldsArbitrary,
);

async function runOperations(operations) {
  const member = await server.createMember();
  const entryIds = [];
  for (const [type, fields] of operations) {
    const [id] = entryIds;
    if (type === 'create' || !id) entryIds.unshift((await contributeEntry(member, fields)).id);
    else if (type === 'update') await member.patch(`/archive/${id}`, { ...fields }).expect(200);
    else if (type === 'delete') await member.delete(`/archive/${entryIds.shift()}`).expect(204);
    else if (type === 'toggleEntry')
      await server.pool.query('UPDATE archive_entries SET is_hidden = NOT is_hidden WHERE id = $1', [id]);
    else await server.pool.query('UPDATE users SET is_hidden = NOT is_hidden WHERE id = $1', [member.id]);
  }
}

test('after concurrent random writes, counts and searches agree with the listed entries', async () => {
  const operationLists = fc.sample(fc.array(operationArbitrary, { minLength: 14, maxLength: 14 }), {
    seed: 5,
    numRuns: 8,
  });
  await Promise.all(operationLists.map(runOperations));
  const visitor = await server.createMember();
  const entries = await listAllItems(visitor, '/archive');
  expect(entries.length).toBeGreaterThan(5);

  const { body: facets } = await visitor.get('/archive/facets');
  expect(facets.entryCount).toBe(entries.length);
  for (const { value, entryCount } of facets.tag)
    expect(entries.filter(({ tags }) => tags.includes(value))).toHaveLength(entryCount);
  for (const kind of ['brand', 'designer']) {
    const makers = await listAllItems(visitor, `/${kind}s`);
    expect(makers.flatMap(({ name, entryCount }) => Array(entryCount).fill(name)).sort()).toEqual(
      entries.flatMap((entry) => entry[kind] ?? []).sort(),
    );
  }
  for (const query of ['t', 'off-white', 'elan silk', '1997', 'コート', 'tshirt rehn']) {
    expect(await listAllItems(visitor, `/archive?q=${encodeURIComponent(query)}`)).toEqual(
      filterGarments(entries, query),
    );
  }
});

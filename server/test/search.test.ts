import { endpoints, SEARCH_SCOPES } from '@hemlore/contract';
import { beforeAll, expect, test } from 'vitest';
import { contributeEntry } from './support/archive.ts';
import { listAllItems } from './support/paging.ts';
import { setUpTestServer } from './support/testServer.ts';

const server = setUpTestServer();
let owner;
let visitor;

async function search(member, scope, query) {
  const { body } = await member.get(`/search?scope=${scope}&q=${encodeURIComponent(query)}`).expect(200);
  expect(endpoints.search.response.parse(body)).toEqual(body);
  return body;
}

beforeAll(async () => {
  [owner, visitor] = await server.createMembers(2);
  for (const brand of ['Comme des Garçons', 'A.P.C.', 'Y-3', 'Levi’s', 'H&M', 'ヨウジヤマモト']) {
    await contributeEntry(owner, { brand });
  }
  for (const [name, colour] of [
    ['Tabi boots', 'black'],
    ['Tabi boots', 'white'],
    ['Deconstructivist blazer', 'black'],
  ]) {
    await contributeEntry(owner, { name, colours: [colour], brand: 'Maison Margiela', designer: 'Martin Margiela' });
  }
  await owner.createPiece({
    name: 'Heirloom shawl',
    brand: 'Secretwear',
    designer: 'Secret Tailor',
    notes: 'From Lisbon',
    visibility: 'private',
  });
  await owner.createPiece({ name: 'Heirloom brooch', visibility: 'private' });
});

test.each([
  ['margiela', 'Maison Margiela', 3],
  ['margela', 'Maison Margiela', 3],
  ['garcons', 'Comme des Garçons', 1],
  ['apc', 'A.P.C.', 1],
  ['y3', 'Y-3', 1],
  ['levis', 'Levi’s', 1],
  ['h&m', 'H&M', 1],
  ['black margiela boot', 'Maison Margiela', 1],
  ['ヤマモト', 'ヨウジヤマモト', 1],
  ['deconstructivist', 'Maison Margiela', 1],
  ['white/tabi', 'Maison Margiela', 1],
  ['balck tabi', 'Maison Margiela', 1],
])('%s finds the entries of %s', async (query, expectedBrand, expectedCount) => {
  const { items } = await search(visitor, 'archive', query);
  expect(items.map(({ brand }) => brand)).toEqual(Array(expectedCount).fill(expectedBrand));
});

test.each(['%', '_', '\\', "'", '&', '', '\0', '{"}', 'unknown '.repeat(100)])(
  '%j gives no error and no results',
  async (query) => {
    for (const scope of SEARCH_SCOPES) expect((await search(owner, scope, query)).items).toEqual([]);
  },
);

test('a corrected query is reported, finds makers and continues across pages', async () => {
  expect(await search(visitor, 'archive', 'Margela')).toMatchObject({
    correctedQuery: 'margiela',
    brands: [{ name: 'Maison Margiela', entryCount: 3 }],
    designers: [{ name: 'Martin Margiela' }],
  });
  const results = await search(visitor, 'archive', 'margiela');
  expect(results.correctedQuery).toBeNull();
  expect(await listAllItems(visitor, '/search?scope=archive&q=margela&limit=1')).toEqual(results.items);
});

test('private text reaches only its owner’s closet search', async () => {
  expect((await search(owner, 'closet', 'lisbon')).items).toMatchObject([{ name: 'Heirloom shawl' }]);
  expect((await search(owner, 'closet', 'secretwaer')).correctedQuery).toBe('secretwear');
  expect(await listAllItems(owner, '/search?scope=closet&q=heir&limit=1')).toMatchObject([
    { name: 'Heirloom brooch' },
    { name: 'Heirloom shawl' },
  ]);

  const paths = ['/brands?', '/designers?', '/archive?', ...SEARCH_SCOPES.map((scope) => `/search?scope=${scope}&`)];
  for (const path of paths) {
    for (const query of ['secret', 'secretwaer', 'heirloom', 'lisbon']) {
      const { body, text } = await visitor.get(`${path}q=${query}`).expect(200);
      expect(body.items).toEqual([]);
      expect(text).not.toMatch(/secretwear/i);
    }
  }
});

test('people search puts an exact handle first and omits hidden and blocked members', async () => {
  const [, popularMember, , hiddenMember, blockedMember] = await Promise.all(
    [
      { handle: 'Ines', displayName: 'Quiet' },
      { handle: 'ines_k', displayName: 'Popular' },
      { handle: 'atelier', displayName: 'Inès Marchetti' },
      { handle: 'ines_hidden' },
      { handle: 'ines_blocked' },
      { handle: '___' },
    ].map((fields) => server.createMember(fields)),
  );
  await server.pool.query('UPDATE users SET follower_count = 5 WHERE id = $1', [popularMember.id]);
  await server.pool.query('UPDATE users SET is_hidden = true WHERE id = $1', [hiddenMember.id]);
  await server.pool.query('INSERT INTO blocks VALUES ($1, $2)', [blockedMember.id, visitor.id]);
  const listHandles = async (query) =>
    (await listAllItems(visitor, `/search?scope=people&limit=1&q=${query}`)).map(({ handle }) => handle);

  expect(await listHandles('@INES')).toEqual(['Ines', 'ines_k', 'atelier']);
  expect(await listHandles('___')).toEqual(['___']);
  await popularMember.patch('/account', { displayName: 'Renamed' }).expect(200);
  expect(await listHandles('renamed ines')).toEqual(['ines_k']);
  expect(await listHandles('popular')).toEqual([]);
});

test('people search keeps its order beyond the members that it scans', async () => {
  const { rows } = await server.pool.query(
    `INSERT INTO users (email, handle, follower_count, search_prefixes)
     SELECT number || '@example.test', CASE number WHEN 900 THEN 'zed' ELSE 'm' || 1000 + number END, (900 - number) / 7,
       CASE WHEN number % 20 = 0 OR number BETWEEN 390 AND 410 THEN ARRAY['zed'] ELSE '{}' END
     FROM generate_series(1, 900) number RETURNING handle, search_prefixes <> '{}' AS "isMatch"`,
  );
  const expectedHandles = ['zed', ...rows.flatMap(({ handle, isMatch }) => (isMatch ? handle : [])).slice(0, -1)];
  for (const limit of [7, 100]) {
    const members = await listAllItems(visitor, `/search?scope=people&q=zed&limit=${limit}`);
    expect(members.map(({ handle }) => handle)).toEqual(expectedHandles);
  }
});

test('a search with too many old matches to sort at once still pages in order', async () => {
  const contributor = await server.createMember();
  const { id } = await contributeEntry(contributor, { name: 'Plentiful', category: 'other' });
  await server.pool.query(
    `INSERT INTO archive_entries (id, sequence_number, name, category, brand, brand_key, photo_key, thumbhash, search_prefixes)
     SELECT gen_random_uuid(), copy_index * CASE WHEN copy_index > 1090 THEN 200 ELSE 32 END,
       name, category, brand, brand_key, photo_key, thumbhash, search_prefixes
     FROM archive_entries, generate_series(1, 1100) copy_index WHERE id = $1`,
    [id],
  );
  for (const query of ['q=plentiful', 'category=other']) {
    const sequenceNumbers = (await listAllItems(visitor, `/archive?${query}&limit=100`)).map(
      (entry) => entry.sequenceNumber,
    );
    expect(sequenceNumbers).toHaveLength(1101);
    expect(sequenceNumbers).toEqual([...new Set(sequenceNumbers)].sort((left, right) => right - left));
  }
});

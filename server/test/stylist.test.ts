import { afterEach, expect, test, vi } from 'vitest';
import { findNextLocalMidnight } from '../src/features/stylist/localDay.ts';
import { getSeason } from '../src/features/stylist/seasons.ts';
import { expectApiError } from './support/assertions.ts';
import { createStylistMember } from './support/stylist.ts';
import { setUpTestServer } from './support/testServer.ts';

const server = setUpTestServer();
const spyOnProvider = () => vi.spyOn(server.dependencies.aiProvider, 'generateOutfits');
const buildOutfit = (...pieces) => ({ name: 'Outfit', rationale: 'A reason.', pieceIds: pieces.map(({ id }) => id) });
afterEach(() => vi.restoreAllMocks());

test('the source holds active pieces of the closet or rotation, and the anchor', async () => {
  const { member, top, bottom, requestOutfits } = await createStylistMember(server);
  const storedTop = await member.createPiece({ category: 'top', lifecycleStatus: 'stored' });
  await member.updatePiece(top.id, { inRotation: true });

  await expectApiError(requestOutfits({ source: 'rotation' }), 'not_enough_pieces');
  await requestOutfits({ anchorPieceId: storedTop.id }).expect(404);
  for (const fields of [{}, { source: 'rotation', anchorPieceId: bottom.id }]) {
    expect((await requestOutfits(fields).expect(200)).body.outfits).toMatchObject([{ pieceIds: [top.id, bottom.id] }]);
  }
  expect((await member.get('/ai/stylist')).body).toEqual({ remainingRequestCount: 18, hasChatModel: false });
});

test.each([
  ['Pacific/Auckland', '2025-01-07T20:00:00Z', 3],
  ['America/Los_Angeles', '2025-01-07T04:00:00Z', 1],
])('days since a wear are counted from the local date in %s', async (timeZone, currentTime, expectedDayCount) => {
  const { member, top, requestOutfits } = await createStylistMember(server, { timeZone });
  await member.put(`/pieces/${top.id}/wears/2025-01-05`).expect(200);
  const providerSpy = spyOnProvider();
  vi.spyOn(Date, 'now').mockReturnValue(Date.parse(currentTime));
  await requestOutfits().expect(200);
  expect(providerSpy.mock.lastCall?.[0].pieces.map(({ daysSinceWorn }) => daysSinceWorn)).toEqual([
    null,
    expectedDayCount,
  ]);
});

test.each([' ', 'x'.repeat(81)])('the occasion "%s" is refused on its field', async (occasion) => {
  const { requestOutfits } = await createStylistMember(server);
  expect((await requestOutfits({ occasion }).expect(400)).body.error.fields).toHaveProperty('occasion');
});

test('foreign ids are dropped, and an outfit with two tops or too few pieces is discarded', async () => {
  const { member, top, bottom, requestOutfits } = await createStylistMember(server);
  const secondTop = await member.createPiece({ category: 'top' });
  const foreignShoes = await (await server.createMember()).createPiece({ category: 'shoes', visibility: 'public' });
  spyOnProvider().mockResolvedValue([
    buildOutfit(top, secondTop, bottom),
    buildOutfit(top, foreignShoes),
    buildOutfit(secondTop, bottom, foreignShoes),
  ]);
  expect((await requestOutfits().expect(200)).body.outfits).toEqual([buildOutfit(secondTop, bottom)]);
});

test('exactly 20 concurrent requests succeed; failed and empty ones are not counted', async () => {
  const { member, top, bottom, requestOutfits } = await createStylistMember(server);
  spyOnProvider().mockRejectedValueOnce(new Error('provider failure'));
  await requestOutfits().expect(503);
  expect((await requestOutfits({ excludedOutfits: [[bottom.id, top.id]] })).body).toEqual({
    outfits: [],
    remainingRequestCount: 20,
  });

  const responses = await Promise.all(Array.from({ length: 26 }, () => requestOutfits()));
  expect(responses.map(({ status }) => status).sort()).toEqual([...Array(20).fill(200), ...Array(6).fill(429)]);
  for (const timeZone of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
    await member.patch('/account', { timeZone }).expect(200);
    await expectApiError(requestOutfits(), 'stylist_limit_reached');
  }
});

test('the limit resets at local midnight, and a new time zone cannot bring the next reset forward', async () => {
  const { member, requestOutfits } = await createStylistMember(server, { timeZone: 'Asia/Tokyo' });
  const readResetTime = async () =>
    (await server.pool.query('SELECT max(quota_resets_at) FROM stylist_requests WHERE user_id = $1', [member.id]))
      .rows[0].max;
  await requestOutfits().expect(200);
  expect(await readResetTime()).toMatch(/T15:00:00/);

  await server.pool.query('UPDATE stylist_requests SET quota_resets_at = now() WHERE user_id = $1', [member.id]);
  const previousResetMs = Date.parse(await readResetTime());
  const timeZoneNearMidnight = Intl.supportedValuesOf('timeZone').find(
    (timeZone) => new Date().toLocaleTimeString('en-GB', { timeZone }) >= '22',
  );
  await member.patch('/account', { timeZone: timeZoneNearMidnight }).expect(200);
  expect((await requestOutfits()).body.remainingRequestCount).toBe(19);
  expect(Date.parse(await readResetTime()) - previousResetMs).toBeGreaterThanOrEqual(23 * 3_600_000);
});

test('local midnight follows daylight saving time and fractional offsets', () => {
  expect(findNextLocalMidnight(Date.parse('2027-03-28T00:00:00Z'), 'Europe/London')).toEqual(
    new Date('2027-03-28T23:00:00Z'),
  );
  expect(findNextLocalMidnight(Date.parse('2027-01-07T10:07:00Z'), 'Asia/Kathmandu')).toEqual(
    new Date('2027-01-07T18:15:00Z'),
  );
});

test('the season follows the hemisphere', () => {
  expect(['01', '04', '07', '10', '12'].map((month) => getSeason(`2027-${month}-07`, 'Europe/London'))).toEqual([
    'winter',
    'spring',
    'summer',
    'autumn',
    'winter',
  ]);
  expect(getSeason('2027-01-07', 'Australia/Sydney')).toBe('summer');
});

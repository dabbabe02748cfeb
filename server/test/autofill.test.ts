import { CATEGORIES, COLOURS, pieceSuggestionSchema } from '@hemlore/contract';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { GARMENT_TRAITS, GARMENT_TYPES, MATERIALS, PATTERNS } from '../src/ai/garmentTypes.ts';
import { buildPieceSuggestion } from '../src/ai/pieceSuggestion.ts';
import { runAiOperation } from '../src/ai/aiOperation.ts';
import { contributeEntry } from './support/archive.ts';
import { expectApiError } from './support/assertions.ts';
import { FAKE_DESCRIPTION } from './support/fakeVisionProvider.ts';
import { generatePhoto } from './support/photos.ts';
import { setUpTestServer, type TestMember } from './support/testServer.ts';

const server = setUpTestServer({ env: { LOG_LEVEL: 'silent' } });
afterEach(() => vi.restoreAllMocks());

async function requestAutofill(member: TestMember, colour?: string) {
  return member.post('/ai/autofill', await member.uploadPhoto(await generatePhoto({ colour })));
}

test('suggests details without saving a piece, and saving it runs no second inference', async () => {
  const embedImage = vi.spyOn(server.dependencies.aiProvider, 'embedImage');
  const member = await server.createMember();
  const { photoKey } = await member.uploadPhoto();

  await member.post('/ai/autofill', { photoKey }).expect(200, {
    name: 'Black blazer',
    category: 'outerwear',
    colours: ['black'],
    tags: ['blazer', 'formal'],
    season: ['spring', 'autumn', 'winter'],
    brand: null,
  });
  expect((await member.get('/pieces')).body.items).toEqual([]);

  await member.createPiece({ photoKey });
  await server.waitUntilJobsFinish();
  expect(embedImage).toHaveBeenCalledOnce();
});

test('only the uploader can autofill a photo, even a public one', async () => {
  const [owner, visitor] = await server.createMembers(2);
  const { photoKey } = await owner.createPiece({ visibility: 'public' });
  await expectApiError(visitor.post('/ai/autofill', { photoKey }), 'photo_not_found');
  await server.anonymous.post('/ai/autofill', { photoKey }).expect(401);
});

test('the brand comes only from a near-identical entry that the caller may see', async () => {
  const [contributor, member] = await server.createMembers(2);
  const { photoKey } = await contributor.uploadPhoto(await generatePhoto({ colour: '#0000ff' }));
  await contributeEntry(contributor, { photoKey, brand: 'Atelier Nord' });
  await server.waitUntilJobsFinish();

  expect((await requestAutofill(member, '#0505fa')).body.brand).toBe('Atelier Nord');
  expect((await requestAutofill(member, '#0070ff')).body.brand).toBeNull();
  await contributor.put(`/blocks/${member.id}`).expect(204);
  expect((await requestAutofill(member, '#0000ff')).body.brand).toBeNull();
});

test.each([false, true])('the provider receives hasAiConsent = %s from the account', async (hasAiConsent) => {
  const suggestPieceDetails = vi.spyOn(server.dependencies.aiProvider, 'suggestPieceDetails');
  await requestAutofill(await server.createMember({ hasAiConsent }));
  expect(suggestPieceDetails).toHaveBeenCalledExactlyOnceWith(expect.objectContaining({ hasAiConsent }));
});

test('a loading model, a failed inference and an invalid suggestion each give ai_unavailable', async () => {
  const { aiProvider } = server.dependencies;
  const member = await server.createMember();
  vi.spyOn(aiProvider, 'embedImage').mockRejectedValueOnce(new Error('inference failed'));
  vi.spyOn(aiProvider, 'suggestPieceDetails').mockResolvedValueOnce({
    ...buildPieceSuggestion(FAKE_DESCRIPTION),
    name: 'x'.repeat(61),
  });
  const responses = [await requestAutofill(member), await requestAutofill(member)];
  vi.spyOn(aiProvider, 'getModelStatus').mockReturnValue({ state: 'loading', progress: 0.4 });
  responses.push(await requestAutofill(member));

  for (const { status, body } of responses) expect([status, body.error.code]).toEqual([503, 'ai_unavailable']);
  await member.get('/ai/status').expect(200, { state: 'loading', progress: 0.4, pendingPhotoCount: 0 });
});

test('the timeout holds for a provider that never replies', async () => {
  await expect(runAiOperation(1, () => new Promise(() => {}))).rejects.toMatchObject({ code: 'ai_unavailable' });
});

test('every description gives a valid suggestion, and every category has a garment type', () => {
  const unitInterval = fc.double({ min: 0, max: 1, noNaN: true });
  const descriptions = fc.record({
    garmentType: fc.constantFrom(null, ...GARMENT_TYPES),
    typeConfidence: unitInterval,
    formality: unitInterval,
    warmth: unitInterval,
    pattern: fc.constantFrom(...PATTERNS),
    material: fc.constantFrom(null, ...MATERIALS),
    colours: fc.subarray([...COLOURS], { maxLength: 2 }),
  });
  fc.assert(
    fc.property(descriptions, (description) => {
      const suggestion = buildPieceSuggestion(description);
      expect(pieceSuggestionSchema.parse(suggestion)).toEqual(suggestion);
      expect(suggestion.name ?? '').not.toMatch(/\b(\w+) \1\b/i);
      expect(suggestion.season.length > 0).toBe(description.garmentType !== null);
    }),
    { seed: 7, numRuns: 500 },
  );
  expect(new Set(GARMENT_TYPES.map((type) => GARMENT_TRAITS[type].category))).toEqual(new Set(CATEGORIES));
});

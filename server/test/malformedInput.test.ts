import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';
import { endpoints, errorResponseSchema, type Endpoint, type EndpointName } from '@hemlore/contract';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { z } from 'zod';
import { createLogger } from '../src/logger.ts';
import { getTimestamp } from './support/apiClient.ts';
import { contributeEntry } from './support/archive.ts';
import { sendFollow } from './support/follows.ts';
import { mutateCursor, mutateValue, nestArrays } from './support/malformedValues.ts';
import { sendReport } from './support/moderation.ts';
import { startOpenIdProvider } from './support/openIdProvider.ts';
import { generatePhoto } from './support/photos.ts';
import { setUpTestServer } from './support/testServer.ts';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
/** Per field, this many mutations that the contract accepts are sent, and as many that it rejects. */
const SAMPLE_COUNT = Number(process.env.FUZZ_SAMPLE_COUNT ?? 2);
const REQUEST_PARTS = ['params', 'query', 'body'] as const;
const MALFORMED_BODIES = ['', '{"', 'null', '[]', '{"__proto__":{"a":1}}', nestArrays(20_000), 'a='.repeat(60_000)];

type Fields = Record<string, unknown>;
type FuzzRequest = Record<(typeof REQUEST_PARTS)[number], Fields> & { rawBody?: string | FormData; urlSuffix?: string };

const logLines: string[] = [];
const openIdProvider = await startOpenIdProvider();
const server = setUpTestServer({
  overrides: {
    signInProviders: openIdProvider.signInProviders,
    logger: createLogger('debug', { write: (line) => logLines.push(line) }),
  },
});
afterAll(openIdProvider.stop);

/** Creates two of everything, so that each list has a second page. */
async function createFixture() {
  const member = await server.createMember({ isModerator: true, defaultVisibility: 'public' });
  async function createResources(brand: string, category: 'top' | 'bottom') {
    const other = await server.createMember({ displayName: brand, defaultVisibility: 'public' });
    const fields = { brand, designer: brand, yearOrSeason: '1990', tags: ['wool'], colours: ['red' as const] };
    const piece = await member.createPiece({ ...fields, category, season: ['winter'], inRotation: true });
    const otherEntry = await contributeEntry(other, { ...fields, category });
    await sendFollow(member, other).expect(201);
    await sendFollow(other, member).expect(201);
    await member.put(`/blocks/${(await server.createMember()).id}`).expect(204);
    await member.put(`/wishlist/${otherEntry.id}`).expect(204);
    const report = await sendReport(member, 'piece', (await other.createPiece()).id);
    return { other, piece, otherEntry, report, entry: await contributeEntry(member, { ...fields, category }) };
  }
  const resources = await createResources('Tern', 'top');
  const pieceIds = [resources.piece.id, (await createResources('Tern Studio', 'bottom')).piece.id];
  const outfit = await member.createOutfit(pieceIds, { visibility: 'public' });
  await member.createOutfit(pieceIds, { visibility: 'public' });
  return { ...resources, member, pieceIds, outfit };
}
let fixture: Awaited<ReturnType<typeof createFixture>>;
beforeAll(async () => void (fixture = await createFixture()));

/** Maps each field name in the contract to a value that is valid for `path`. */
function getValidFields({ method, path }: Endpoint): Fields {
  const { member, other, piece, pieceIds, outfit, entry, otherEntry, report } = fixture;
  const idsByArea: Fields = { pieces: piece.id, outfits: outfit.id, archive: entry.id, moderation: report.id };
  return {
    id: path.includes(':id') ? idsByArea[path.split('/')[1]!] : randomUUID(),
    ...{ updatedAt: getTimestamp(), mutationId: randomUUID(), photoKey: piece.photoKey, pieceIds, date: '2025-01-07' },
    ...{ name: 'Tern', brand: 'Tern', yearOrSeason: '1990', tags: ['wool'], colours: ['red'], season: ['winter'] },
    ...{ category: method === 'GET' ? ['top', 'bottom'] : 'top', tag: 'wool', decade: '1990', limit: 1 },
    ...{ handle: member.handle, email: other.email, refreshToken: other.refreshToken, code: '123456' },
    ...{ provider: 'google', redirectUri: 'hemlore://sign-in' },
    ...{ codeChallenge: 'a'.repeat(43), codeVerifier: 'a'.repeat(43) },
    ...{ followeeId: other.id, userId: other.id, archiveEntryId: entry.id },
    ...{ targetType: 'entry', targetId: otherEntry.id, reason: 'spam' },
    ...{ occasion: 'Work', source: 'closet', excludedOutfits: [[piece.id]] },
  };
}

/** Further valid requests, for the routes that choose their SQL by a field. */
const FIELD_VARIANTS: Partial<Record<EndpointName, Fields[]>> = {
  search: ['closet', 'archive', 'people'].map((scope) => ({ scope, q: 'tern' })),
  listArchiveEntries: [{ q: 'tern' }, { sort: 'year' }],
  listBrands: [{ q: 'tern' }],
};

function listFieldNames(schema?: z.core.$ZodType): string[] {
  if (schema instanceof z.ZodObject) return Object.keys(schema.shape);
  return schema instanceof z.ZodUnion ? schema.options.flatMap(listFieldNames) : [];
}

async function createValidRequest(endpoint: Endpoint, variant?: Fields): Promise<FuzzRequest> {
  const fields = { ...getValidFields(endpoint), ...variant };
  if (endpoint.path.endsWith('/callback')) {
    const { headers } = await sendRequest(
      endpoints.startSocialSignIn,
      await createValidRequest(endpoints.startSocialSignIn),
    );
    fields.state = new URL(headers.get('location')!).searchParams.get('state');
  }
  const pickFields = (schema?: z.ZodType) =>
    Object.fromEntries(listFieldNames(schema).map((name) => [name, fields[name]]));
  const rawBody = endpoint === endpoints.uploadPhoto ? createPhotoForm(await generatePhoto()) : undefined;
  return {
    params: pickFields(endpoint.params),
    query: pickFields(endpoint.query),
    body: pickFields(endpoint.body),
    rawBody,
  };
}

function createPhotoForm(content: Uint8Array, fileName = 'photo.jpg'): FormData {
  const form = new FormData();
  form.set('photo', new Blob([new Uint8Array(content)]), fileName);
  return form;
}

function encodeForm(fields: Fields): string {
  const form = new URLSearchParams();
  for (const [name, value] of Object.entries(fields)) {
    for (const element of [value].flat()) {
      if (element !== undefined) form.append(name, typeof element === 'string' ? element : JSON.stringify(element));
    }
  }
  return form.toString();
}

/** Asserts that the response is a success or a well-formed 4xx. */
async function sendRequest(endpoint: Endpoint, request: FuzzRequest) {
  const { method, access, requestContentType = 'application/json' } = endpoint;
  const { params, query, rawBody, urlSuffix = '' } = request;
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name) => encodeForm({ '': params[name] }).slice(1));
  const body = rawBody ?? (endpoint.body && (endpoint.requestContentType ? encodeForm : JSON.stringify)(request.body));
  const headers = new Headers(typeof body === 'string' ? { 'content-type': requestContentType } : {});
  if (access !== 'anonymous') headers.set('authorization', `Bearer ${fixture.member.accessToken}`);
  const url = `${server.url}${path}${urlSuffix}?${encodeForm(query)}${urlSuffix}`;

  const response = await fetch(url, { method, headers, body, redirect: 'manual' });
  const text = await response.text();
  if (response.status >= 500) {
    const logLine = logLines.find((line) => line.includes(response.headers.get('x-request-id')!));
    expect.soft(response.status, `${inspect(request, { maxStringLength: 200 })}\n${logLine}`).toBeLessThan(500);
  }
  const errorCode = response.status >= 400 ? errorResponseSchema.parse(JSON.parse(text)).error.code : undefined;
  return { text, errorCode, headers: response.headers };
}

let sampleIndex = 0;
function sampleValues<Value>(values: Value[], maxCount = SAMPLE_COUNT): Value[] {
  const length = Math.min(values.length, maxCount);
  const subarray = fc.subarray(values, { minLength: length, maxLength: length });
  return fc.sample(subarray, { seed: SEED * 10_000 + sampleIndex++, numRuns: 1, unbiased: true })[0]!;
}

/** Reads run first, then writes, then the routes that remove what the others need, ending with `DELETE /account`. */
function getExecutionRank({ method, path }: Endpoint): number {
  if (method === 'GET') return 0;
  return method === 'DELETE' || path.startsWith('/blocks') ? 100 - path.length : 1;
}

const TEST_CASES = Object.entries<Endpoint>(endpoints)
  .sort(([, first], [, second]) => getExecutionRank(first) - getExecutionRank(second))
  .flatMap(([name, endpoint]) =>
    (FIELD_VARIANTS[name as EndpointName] ?? [{}]).map((variant) => ({ name, endpoint, variant })),
  );

test.each(TEST_CASES)('malformed input to $name $variant gives no 5xx', async ({ endpoint, variant }) => {
  const resetLimits = () => server.pool.query('DELETE FROM rate_limits; DELETE FROM stylist_requests');
  const validRequest = await createValidRequest(endpoint, variant);
  const { text, errorCode } = await sendRequest(endpoint, validRequest);
  // Both refusals come from a query, so the request has reached the database.
  expect([undefined, 'code_invalid', 'report_resolved'], `extend getValidFields: ${text}`).toContain(errorCode);

  for (const part of REQUEST_PARTS) {
    for (const [name, validValue] of Object.entries(validRequest[part])) {
      const isAccepted = (value: unknown) =>
        endpoint[part]!.safeParse({ ...validRequest[part], [name]: value }).success;
      const mutations = mutateValue(validValue);
      const values = new Set([
        ...['a\0b', 'a\ud800b'].filter(isAccepted),
        ...sampleValues(mutations.filter(isAccepted)),
        ...sampleValues(mutations.filter((value) => !isAccepted(value))),
      ]);
      if (endpoint.method !== 'GET') await resetLimits();
      for (const value of values) {
        const request = await createValidRequest(endpoint, variant);
        await sendRequest(endpoint, { ...request, [part]: { ...request[part], [name]: value } });
      }
    }
  }

  const page = 'cursor' in validRequest.query && JSON.parse(text);
  if (page && !page.deletedIds) {
    expect(page.nextCursor, 'the fixture must fill two pages').toBeTypeOf('string');
    for (const cursor of sampleValues(mutateCursor(page.nextCursor), SAMPLE_COUNT * 5)) {
      await sendRequest(endpoint, { ...validRequest, query: { ...validRequest.query, cursor } });
    }
  }
  await sendRequest(endpoint, { ...validRequest, urlSuffix: '%ED%A0%80%' });
  for (const rawBody of endpoint.body ? MALFORMED_BODIES : [])
    await sendRequest(endpoint, { ...validRequest, rawBody });

  if (endpoint !== endpoints.uploadPhoto) return;
  const photo = await generatePhoto();
  for (const offset of sampleValues([...photo.keys()], SAMPLE_COUNT * 5)) {
    for (const content of [photo.subarray(0, offset), photo.with(offset, 0xff), photo.with(offset, 0)]) {
      await sendRequest(endpoint, { ...validRequest, rawBody: createPhotoForm(content, '../\ud800.svg') });
    }
  }
});

test('the log of those requests holds request ids and no token, code or e-mail address', () => {
  const requestRecords = logLines.map((line) => JSON.parse(line)).filter(({ status }) => status);
  expect(requestRecords.length).toBeGreaterThan(TEST_CASES.length);
  expect(requestRecords.filter(({ requestId }) => !requestId)).toEqual([]);

  const { member, other } = fixture;
  const codes = ['123456', server.smtp.getLatestCode(other.email)].flatMap((code) => [`"${code}"`, `=${code}`]);
  const secrets = [member.accessToken, other.refreshToken, member.email, other.email, ...codes];
  expect(logLines.filter((line) => secrets.some((secret) => line.includes(secret)))).toEqual([]);
});

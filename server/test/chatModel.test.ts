import { once } from 'node:events';
import express from 'express';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { z } from 'zod';
import { createChatModel } from '../src/ai/chat/chatModel.ts';
import { expectApiError } from './support/assertions.ts';
import { createStylistMember } from './support/stylist.ts';
import { setUpTestServer } from './support/testServer.ts';

let receivedRequests = [];
/** `undefined` makes the chat server send its headers and then stall. */
let replyContent;

const chatServer = express()
  .post('/v1/chat/completions', express.json({ limit: '5mb' }), (request, response) => {
    receivedRequests.push(request);
    if (replyContent === undefined) response.type('json').write('{');
    else response.json({ choices: [{ message: { role: 'assistant', content: replyContent } }] });
  })
  .listen(0, '127.0.0.1');
await once(chatServer, 'listening');
const chatUrl = `http://127.0.0.1:${chatServer.address().port}/v1`;
const server = setUpTestServer({
  env: { CHAT_MODEL_URL: chatUrl, CHAT_MODEL_NAME: 'test-model', CHAT_MODEL_API_KEY: 'test-key' },
});

const formatChoice = (candidateId, name = 'Chosen', rationale = 'A fine\njumper.') =>
  JSON.stringify({ outfits: [{ candidateId, name, rationale }] });

beforeEach(() => {
  receivedRequests = [];
  replyContent = undefined;
});
afterAll(() => chatServer.close().closeAllConnections());

async function requestAutofill(member) {
  const { photoKey } = await member.uploadPhoto();
  return (await member.post('/ai/autofill', { photoKey }).expect(200)).body;
}

test('nothing reaches the chat model without consent', async () => {
  const { member, requestOutfits } = await createStylistMember(server);
  expect((await requestOutfits({ hasAiConsent: true }).expect(200)).body.outfits).toHaveLength(1);
  await requestAutofill(member);
  expect(receivedRequests).toHaveLength(0);
  expect((await member.get('/ai/stylist')).body.hasChatModel).toBe(true);
});

test('with consent, the chat model chooses from the shortlist and writes the rationale', async () => {
  const { member, top, bottom, requestOutfits } = await createStylistMember(server, { hasAiConsent: true });
  replyContent = formatChoice('c1', 'n'.repeat(50));
  expect((await requestOutfits().expect(200)).body.outfits).toEqual([
    { name: `${'n'.repeat(39)}…`, rationale: 'A fine jumper.', pieceIds: [top.id, bottom.id] },
  ]);

  const [{ headers, body }] = receivedRequests;
  expect(headers.authorization).toBe('Bearer test-key');
  expect(body).toMatchObject({ model: 'test-model', response_format: { type: 'json_schema' } });
  expect(JSON.stringify(body)).toContain('Jumper');
  for (const privateText of [member.id, member.email, 'private note'])
    expect(JSON.stringify(body)).not.toContain(privateText);
});

test('the built-in wording replaces a name or rationale that describes other pieces', async () => {
  const { member, requestOutfits } = await createStylistMember(server);
  await server.waitUntilJobsFinish();
  const expectedOutfits = (await requestOutfits().expect(200)).body.outfits;
  await member.patch('/account', { hasAiConsent: true }).expect(200);
  replyContent = formatChoice('c1', 'Purple reign', 'The blazer sharpens the jumper.');
  expect((await requestOutfits().expect(200)).body.outfits).toEqual(expectedOutfits);
  expect(receivedRequests).toHaveLength(1);
});

test.each([
  ['prose', 'Wear the jumper with the jeans.'],
  ['truncated JSON', formatChoice('c1').slice(0, 30)],
  ['only foreign ids', formatChoice('c99')],
])('a reply of %s is a retryable failure that uses no request', async (_description, content) => {
  const { member, requestOutfits } = await createStylistMember(server, { hasAiConsent: true });
  replyContent = content;
  await expectApiError(requestOutfits(), 'ai_unavailable');
  expect(receivedRequests).toHaveLength(1);
  expect((await member.get('/ai/stylist')).body.remainingRequestCount).toBe(20);
});

test.each([
  ['{"labelText": "A.P.C. Paris, size M", "brand": "A.P.C."}', 'A.P.C.'],
  ['{"labelText": "", "brand": "Guessed Brand"}', null],
  ['I cannot read images.', null],
])('autofill turns the label reply %s into the brand %s', async (content, expectedBrand) => {
  replyContent = content;
  const suggestion = await requestAutofill(await server.createMember({ hasAiConsent: true }));
  expect(suggestion).toMatchObject({ brand: expectedBrand, category: expect.any(String) });
  expect(receivedRequests[0].body.messages[1].content[0].image_url.url).toMatch(/^data:image\/jpeg;base64,\/9j\//);
});

test('the abort signal ends a request whose response body stalls', async () => {
  const chatModel = createChatModel({ chatModelUrl: chatUrl, chatModelName: 'test-model' });
  const reply = chatModel.requestJson({
    instructions: '',
    content: '',
    responseSchema: z.object({}),
    signal: AbortSignal.timeout(200),
  });
  await expect(reply).rejects.toThrow(/abort/i);
});

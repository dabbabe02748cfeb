import { sessionSchema } from '@hemlore/contract';
import { describe, expect, test } from 'vitest';
import { enqueueJob } from '../src/jobs/queue.ts';
import { createLogger } from '../src/logger.ts';
import { createApiClient } from './support/apiClient.ts';
import { expectApiError } from './support/assertions.ts';
import { generateEmail, setUpTestServer } from './support/testServer.ts';

const logLines: string[] = [];
const server = setUpTestServer({
  env: { TRUST_PROXY: '1' },
  overrides: { logger: createLogger('debug', { write: (line) => logLines.push(line) }) },
});

const requestCode = (email: string) => server.anonymous.post('/auth/code', { email });
const verifyCode = (email: string, code: string) => server.anonymous.post('/auth/verify', { email, code });
const refreshTokens = (refreshToken: string) => server.anonymous.post('/auth/refresh', { refreshToken });
const getAccount = (accessToken: string) => createApiClient(server.url, accessToken).get('/account');
const getWrongCode = (code: string) => (code === '000000' ? '000001' : '000000');

async function receiveCode(email = generateEmail()) {
  await requestCode(email).expect(204);
  const code = server.smtp.getLatestCode(email);
  return { email, code, wrongCode: getWrongCode(code) };
}

describe('sign-in codes', () => {
  test('a mailed code creates a private account, however the address and code are typed', async () => {
    const { code } = await receiveCode(' Ana.Lima@Hemlore.test ');
    expect(server.smtp.messages.at(-1)).toMatchObject({
      to: 'ana.lima@hemlore.test',
      subject: expect.stringContaining(code),
      html: expect.stringContaining(code),
    });
    const { body } = await verifyCode('ANA.LIMA@hemlore.test', ` ${code.slice(0, 3)} ${code.slice(3)}`).expect(200);
    expect(sessionSchema.parse(body).user).toMatchObject({ handle: null, defaultVisibility: 'private' });
    await getAccount(body.accessToken).expect(200, body.user);
    expect((await server.signIn('ana.lima@hemlore.test')).id).toBe(body.user.id);
  });

  test('a code works once, also under parallel requests, and only for its address', async () => {
    const { email, code } = await receiveCode();
    await expectApiError(verifyCode(generateEmail(), code), 'code_invalid');
    const responses = await Promise.all([1, 2, 3].map(() => verifyCode(email, code)));
    expect(responses.map((response) => response.status).sort()).toEqual([200, 401, 401]);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong attempts the right code gives %i', async (attemptCount, expectedStatus) => {
    const { email, code, wrongCode } = await receiveCode();
    const sendWrongCode = () => expectApiError(verifyCode(email, wrongCode), 'code_invalid');
    await Promise.all(Array.from({ length: attemptCount }, sendWrongCode));
    await verifyCode(email, code).expect(expectedStatus);
  });

  test('a code expires after 10 minutes', async () => {
    const { email, code } = await receiveCode();
    await server.pool.query(`UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'`);
    await expectApiError(verifyCode(email, code), 'code_invalid');
  });

  test('malformed input names its field', async () => {
    await expectApiError(requestCode('a@hemlore.test\nBcc: b@hemlore.test'), 'validation_failed', ['email']);
    await expectApiError(verifyCode(generateEmail(), '12345'), 'validation_failed', ['code']);
  });

  test('a sixth unused code is refused, without extending the lockout or voiding the last code', async () => {
    const { email } = await server.signIn();
    for (let index = 0; index < 5; index++) await receiveCode(email);
    for (let index = 0; index < 20; index++) {
      const { headers } = await expectApiError(requestCode(email), 'rate_limited');
      expect(Number(headers['retry-after'])).toBeLessThanOrEqual(900);
    }
    await verifyCode(email, server.smtp.getLatestCode(email)).expect(200);
    await server.pool.query('UPDATE rate_limits SET expire = expire - 900000');
    await requestCode(email).expect(204);
  });

  test('a stranger who exhausts every limit of one network does not lock the owner out', async () => {
    const email = generateEmail();
    for (let index = 0; index < 25; index++) {
      const headers = { 'X-Forwarded-For': `2001:db8:2:${index}::1` };
      await requestCode(email)
        .set(headers)
        .expect(index < 10 ? 204 : 429);
      const wrongCode = getWrongCode(server.smtp.getLatestCode(email));
      await verifyCode(email, wrongCode)
        .set(headers)
        .expect(index < 15 ? 401 : 429);
      await server.pool.query('UPDATE rate_limits SET expire = expire - 900000');
    }
    await server.signIn(email);
  });

  test('all networks together get 150 guesses a day at one address', async () => {
    const email = generateEmail();
    const guessFrom = (index: number) => verifyCode(email, '000000').set('X-Forwarded-For', `192.0.2.${index}`);
    await Promise.all(Array.from({ length: 150 }, (_, index) => guessFrom(index).expect(401)));
    await expectApiError(guessFrom(150), 'rate_limited');
  });

  test('100 people can share an IP address, whose limit does not affect other networks', async () => {
    const requestFrom = (address: string) => requestCode(generateEmail()).set('X-Forwarded-For', address);
    await Promise.all(Array.from({ length: 100 }, (_, index) => requestFrom(`2001:db8::${index}`).expect(204)));
    await server.pool.query('UPDATE rate_limits SET points = 400 WHERE points = 100');
    await expectApiError(requestFrom('2001:db8:0:0:1:2:3:4'), 'rate_limited');
    await requestFrom('2001:db8:1::1').expect(204);
  });

  test('an SMTP outage is reported, uses up no limit and keeps the previous code', async () => {
    const { email, code } = await receiveCode();
    server.smtp.setFailing(true);
    try {
      for (let index = 0; index < 6; index++) await expectApiError(requestCode(email), 'mail_unavailable');
    } finally {
      server.smtp.setFailing(false);
    }
    const { body, headers } = await verifyCode(email, code).expect(200);
    await getAccount(body.accessToken).query({ email, code }).expect(200);
    await requestCode(email).expect(204);

    const log = logLines.join('');
    expect(log).toContain(headers['x-request-id']);
    expect(log).toContain('cannot deliver to [email]');
    for (const secret of [email, `"${code}`, `=${code}`, body.accessToken, body.refreshToken]) {
      expect(log).not.toContain(secret);
    }
  });
});

describe('sessions', () => {
  test('an expired access token is replaced by refreshing', async () => {
    const member = await server.createMember();
    await server.pool.query(`UPDATE session_tokens SET access_expires_at = access_expires_at - interval '1 hour'`);
    await expectApiError(member.get('/account'), 'unauthenticated');
    await expectApiError(getAccount(member.refreshToken), 'unauthenticated');
    await expectApiError(refreshTokens(member.accessToken), 'refresh_token_invalid');
    await getAccount((await refreshTokens(member.refreshToken)).body.accessToken).expect(200);
  });

  test.each([0, 1])('after a repeated refresh, response %i continues the session alone', async (keptIndex) => {
    const { refreshToken } = await server.createMember();
    const sessions = [(await refreshTokens(refreshToken)).body, (await refreshTokens(refreshToken)).body];
    const { body } = await refreshTokens(sessions[keptIndex].refreshToken).expect(200);

    await getAccount(body.accessToken).expect(200);
    await expectApiError(refreshTokens(refreshToken), 'refresh_token_invalid');
    await expectApiError(refreshTokens(sessions[1 - keptIndex].refreshToken), 'refresh_token_invalid');
  });

  test.each(['accessToken', 'refreshToken'])('signing out by %s ends only that session', async (tokenName) => {
    const phone = await server.createMember();
    const tablet = await server.signIn(phone.email);
    if (tokenName === 'accessToken') await phone.post('/auth/sign-out').expect(204);
    else await server.anonymous.post('/auth/sign-out', { refreshToken: phone.refreshToken }).expect(204);

    await expectApiError(phone.get('/account'), 'unauthenticated');
    await expectApiError(refreshTokens(phone.refreshToken), 'refresh_token_invalid');
    await tablet.get('/account').expect(200);
  });

  test('an idle session expires, and the cleanup job deletes only expired rows', async () => {
    const [idleMember, activeMember] = await server.createMembers(2);
    const { email, code } = await receiveCode();
    await server.pool.query('UPDATE sessions SET expires_at = now() WHERE user_id = $1', [idleMember.id]);
    await expectApiError(refreshTokens(idleMember.refreshToken), 'refresh_token_invalid');

    await enqueueJob(server.pool, 'deleteExpiredRows', {});
    await server.waitUntilJobsFinish();
    expect((await server.pool.query('SELECT FROM sessions WHERE user_id = $1', [idleMember.id])).rowCount).toBe(0);
    await activeMember.get('/account').expect(200);
    await verifyCode(email, code).expect(200);
  });
});

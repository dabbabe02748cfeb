import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { jwtVerify } from 'jose';
import { calculatePKCECodeChallenge, randomPKCECodeVerifier } from 'openid-client';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { loadConfig } from '../src/config.ts';
import { deleteExpiredAuthorizations } from '../src/features/socialSignIn/repository.ts';
import { startOpenIdProvider } from './support/openIdProvider.ts';
import { setUpTestServer } from './support/testServer.ts';

const APP_REDIRECT_URI = 'hemlore://sign-in';

const openIdProvider = await startOpenIdProvider();
const server = setUpTestServer({ overrides: { signInProviders: openIdProvider.signInProviders } });
afterAll(() => openIdProvider.stop());

function createClaims(overrides = {}) {
  return { sub: randomUUID(), email: `${randomUUID()}@gmail.com`, email_verified: true, ...overrides };
}

async function startSignIn(provider: string, { redirectUri = APP_REDIRECT_URI, client = server.anonymous } = {}) {
  const codeVerifier = randomPKCECodeVerifier();
  const codeChallenge = await calculatePKCECodeChallenge(codeVerifier);
  const response = await client.get(`/auth/${provider}/start`).query({ redirectUri, codeChallenge });
  return { response, codeVerifier, parameters: new URLSearchParams(response.headers.location?.split('?')[1]) };
}

function sendCallback(provider: string, parameters: object) {
  return provider === 'apple'
    ? server.anonymous.post('/auth/apple/callback').type('form').send(parameters)
    : server.anonymous.get(`/auth/${provider}/callback`).query(parameters);
}

async function approveSignIn(provider: string, claims = createClaims()) {
  const { parameters, codeVerifier } = await startSignIn(provider);
  const responseUrl = await openIdProvider.authorize(parameters, claims);
  expect(responseUrl.origin + responseUrl.pathname).toBe(`${server.url}/auth/${provider}/callback`);
  return { codeVerifier, callbackParameters: Object.fromEntries(responseUrl.searchParams) };
}

async function completeCallback(provider: string, claims = createClaims(), extraParameters = {}) {
  const { codeVerifier, callbackParameters } = await approveSignIn(provider, claims);
  const response = await sendCallback(provider, { ...callbackParameters, ...extraParameters }).expect(303);
  const location = response.headers.location!;
  return { location, exchangeBody: { code: new URL(location).searchParams.get('code'), codeVerifier } };
}

async function signInWith(provider: string, claims = createClaims(), extraParameters = {}) {
  const { exchangeBody } = await completeCallback(provider, claims, extraParameters);
  return (await server.anonymous.post('/auth/exchange', exchangeBody).expect(200)).body;
}

function captureTokenRequest() {
  return new Promise<Record<string, string>>((resolve) =>
    openIdProvider.service.once('beforeResponse', (_response, request) => resolve(request.body)),
  );
}

describe('signing in', () => {
  test('Google creates an account, which its subject finds again after the address changes', async () => {
    const claims = createClaims({ name: '  Ana   Lima ' });
    const tokenRequest = captureTokenRequest();
    const session = await signInWith('google', claims);
    expect(await tokenRequest).toMatchObject({ client_secret: 'secret', code_verifier: expect.any(String) });
    expect(session.user).toMatchObject({ email: claims.email, handle: null, displayName: 'Ana Lima' });
    await server.anonymous.get('/account').auth(session.accessToken, { type: 'bearer' }).expect(200, session.user);

    const nextSession = await signInWith('google', createClaims({ sub: claims.sub, name: 'Another Name' }));
    expect(nextSession.user).toEqual(session.user);
  });

  test('Apple uses form_post, a signed client secret and the name in the form', async () => {
    const tokenRequest = captureTokenRequest();
    const claims = createClaims({ email: 'X7Q@privaterelay.appleid.com', email_verified: 'true' });
    const user = JSON.stringify({ name: { firstName: 'Zoë', lastName: 'Ito' }, email: 'unsigned@example.com' });
    const session = await signInWith('apple', claims, { user });
    expect(session.user).toMatchObject({ email: 'x7q@privaterelay.appleid.com', displayName: 'Zoë Ito' });

    const { protectedHeader } = await jwtVerify((await tokenRequest).client_secret!, openIdProvider.applePublicKey, {
      issuer: 'TEAM',
      subject: 'apple',
      audience: openIdProvider.issuer,
      requiredClaims: ['iat', 'exp'],
    });
    expect(protectedHeader).toEqual({ alg: 'ES256', kid: 'KEY' });
  });

  test.each(['{', JSON.stringify({ name: { firstName: 'A\u0000' } })])(
    'the invalid name %s is ignored',
    async (user) => {
      expect((await signInWith('apple', createClaims(), { user })).user.displayName).toBe('');
    },
  );

  test('a verified address links to the existing account', async () => {
    const { id, email } = await server.createMember();
    const googleSession = await signInWith('google', createClaims({ email: email.toUpperCase(), hd: 'hemlore.test' }));
    const appleSession = await signInWith('apple', createClaims({ email }));
    expect([googleSession.user.id, appleSession.user.id]).toEqual([id, id]);
  });

  test.each([
    ['google', { email_verified: false, hd: 'hemlore.test' }],
    ['google', { email_verified: true, hd: undefined }],
    ['apple', { email_verified: 'false' }],
    ['apple', { email: undefined }],
  ])('%s with %o neither links nor creates an account', async (provider, overrides) => {
    const claims = createClaims({ email: (await server.createMember()).email, ...overrides });
    expect((await completeCallback(provider, claims)).location).toBe(`${APP_REDIRECT_URI}?error=email_unverified`);
    expect((await server.pool.query('SELECT FROM provider_identities WHERE subject = $1', [claims.sub])).rowCount).toBe(
      0,
    );
  });

  test('deleting the account revokes the provider token and frees the identity', async () => {
    const claims = createClaims();
    const session = await signInWith('apple', claims);
    const onRevoke = vi.fn();
    openIdProvider.service.on('beforeRevoke', onRevoke);
    await server.anonymous.delete('/account').auth(session.accessToken, { type: 'bearer' }).expect(204);
    await server.waitUntilJobsFinish();
    expect(onRevoke).toHaveBeenCalledOnce();
    expect((await signInWith('apple', claims)).user.id).not.toBe(session.user.id);
  });
});

describe('refusals', () => {
  test.each(['other://sign-in', `${APP_REDIRECT_URI}/x`, `${APP_REDIRECT_URI}?x=1`, ''])(
    'the unlisted redirect URI "%s" is refused',
    async (redirectUri) => {
      const { response } = await startSignIn('google', { redirectUri });
      expect([response.status, response.headers.location]).toEqual([400, undefined]);
    },
  );

  test('a state is accepted once, and only from its own provider', async () => {
    const { callbackParameters } = await approveSignIn('google');
    await sendCallback('google', { ...callbackParameters, state: 'unknown' }).expect(400);
    await sendCallback('apple', callbackParameters).expect(400);
    await sendCallback('google', callbackParameters).expect('location', /\?code=/);
    await sendCallback('google', callbackParameters).expect(400);
  });

  test.each([{ nonce: 'other' }, { aud: 'other' }, { iss: 'other' }, { exp: 1 }])(
    'an ID token with %o is rejected',
    async (overrides) => {
      const { location } = await completeCallback('google', createClaims(overrides));
      expect(location).toBe(`${APP_REDIRECT_URI}?error=provider_failed`);
    },
  );

  test.each([
    ['google', 'access_denied', 'cancelled'],
    ['apple', 'user_cancelled_authorize', 'cancelled'],
    ['google', 'server_error', 'provider_failed'],
  ])('%s error %s returns to the app as %s', async (provider, error, expectedError) => {
    const state = (await startSignIn(provider)).parameters.get('state');
    await sendCallback(provider, { state, error }).expect('location', `${APP_REDIRECT_URI}?error=${expectedError}`);
  });

  test('the redirect holds only an exchange code, which works once and only with its verifier', async () => {
    const { location, exchangeBody } = await completeCallback('google');
    expect(location).toBe(`${APP_REDIRECT_URI}?code=${exchangeBody.code}`);
    await server.anonymous.get('/account').auth(exchangeBody.code!, { type: 'bearer' }).expect(401);
    await server.anonymous
      .post('/auth/exchange', { ...exchangeBody, codeVerifier: randomPKCECodeVerifier() })
      .expect(401);
    const responses = await Promise.all([1, 2, 3].map(() => server.anonymous.post('/auth/exchange', exchangeBody)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  test('authorization requests and exchange codes expire, and are then deleted', async () => {
    const { exchangeBody } = await completeCallback('google');
    const { callbackParameters } = await approveSignIn('google');
    await startSignIn('apple');
    await server.pool.query(`UPDATE exchange_codes SET expires_at = now() - interval '1 second'`);
    await server.pool.query(`UPDATE authorization_requests SET expires_at = now() - interval '2 days'`);
    await server.anonymous.post('/auth/exchange', exchangeBody).expect(401);
    await sendCallback('google', callbackParameters).expect('location', `${APP_REDIRECT_URI}?error=expired`);

    await deleteExpiredAuthorizations(server.pool);
    const { rowCount } = await server.pool.query(
      'SELECT FROM exchange_codes UNION ALL SELECT FROM authorization_requests',
    );
    expect(rowCount).toBe(0);
  });
});

describe('settings', () => {
  const applePem = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({
    type: 'pkcs8',
    format: 'pem',
  });
  const appleServer = setUpTestServer({
    env: {
      APPLE_CLIENT_ID: 'app.hemlore.signin',
      APPLE_TEAM_ID: 'TEAM',
      APPLE_KEY_ID: 'KEY',
      APPLE_PRIVATE_KEY: String(applePem).replaceAll('\n', '\\n'),
    },
  });

  // supertest does not follow redirects, so no request leaves this machine.
  test('only configured providers are listed and can be started', async () => {
    const client = appleServer.anonymous;
    await server.anonymous.get('/auth/providers').expect(200, { providers: ['apple', 'google'] });
    await client.get('/auth/providers').expect(200, { providers: ['apple'] });
    expect((await startSignIn('google', { client })).response.status).toBe(404);
    const { response, parameters } = await startSignIn('apple', { client });
    expect(response.headers.location).toMatch('https://appleid.apple.com/auth/authorize?scope=name%20email&');
    expect(Object.fromEntries(parameters)).toMatchObject({
      client_id: 'app.hemlore.signin',
      response_mode: 'form_post',
    });
  });

  test.each([
    [{ GOOGLE_CLIENT_ID: 'id' }, 'GOOGLE_CLIENT_SECRET: is required'],
    [{ APPLE_TEAM_ID: 'TEAM' }, 'APPLE_PRIVATE_KEY: is required'],
    [{ APPLE_PRIVATE_KEY: 'AuthKey.p8' }, 'APPLE_PRIVATE_KEY: must be the text of a .p8 file'],
    [{ APP_REDIRECT_URIS: 'sign-in' }, 'APP_REDIRECT_URIS: must be a comma-separated list of URLs'],
  ])('%o stops the server with "%s"', (env, expectedMessage) => {
    expect(() => loadConfig({ ...server.env, ...env })).toThrow(expectedMessage);
  });
});

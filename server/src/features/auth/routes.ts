import { endpoints } from '@hemlore/contract';
import type { Request } from 'express';
import type { Dependencies } from '../../dependencies.ts';
import { getClientNetwork } from '../../http/clientAddress.ts';
import type { EndpointRouter } from '../../http/endpointRouter.ts';
import type { RateLimit } from '../../http/rateLimiter.ts';
import { getBearerToken } from '../../http/viewer.ts';
import type { SignInRequester } from './emailRateLimits.ts';
import { refreshSession, sendSignInCode, signInWithCode } from './service.ts';
import { deleteSession } from './sessionRepository.ts';

// Sized for 100 people who sign in together behind one IP address.
const CODE_RATE_LIMIT: RateLimit = { name: 'codePerNetwork', maxCount: 400, windowSeconds: 15 * 60 };
const VERIFY_RATE_LIMIT: RateLimit = { name: 'verifyPerNetwork', maxCount: 1000, windowSeconds: 15 * 60 };
const REFRESH_RATE_LIMIT: RateLimit = { name: 'refreshPerNetwork', maxCount: 3000, windowSeconds: 15 * 60 };

/** A subscriber can hold a whole /48, whose subnets must not each get a share of one address's limits. */
function identifyRequester(request: Request, email: string): SignInRequester {
  return { email, network: getClientNetwork(request, 48) };
}

export function registerAuthRoutes(router: EndpointRouter, dependencies: Dependencies): void {
  const { pool, rateLimiter } = dependencies;

  router.handle(endpoints.requestSignInCode, async ({ body, request }) => {
    await rateLimiter.consume(CODE_RATE_LIMIT, getClientNetwork(request));
    await sendSignInCode(dependencies, identifyRequester(request, body.email));
  });

  router.handle(endpoints.verifySignInCode, async ({ body, request }) => {
    await rateLimiter.consume(VERIFY_RATE_LIMIT, getClientNetwork(request));
    return signInWithCode(dependencies, identifyRequester(request, body.email), body.code);
  });

  router.handle(endpoints.refreshSession, async ({ body, request }) => {
    await rateLimiter.consume(REFRESH_RATE_LIMIT, getClientNetwork(request));
    return refreshSession(dependencies, body.refreshToken);
  });

  router.handle(endpoints.signOut, ({ body, request }) =>
    deleteSession(pool, { accessToken: getBearerToken(request), refreshToken: body.refreshToken }),
  );
}

import type { Endpoint, EndpointRequest, EndpointResponse } from '@hemlore/contract';
import { urlencoded, type IRouter, type Request, type Response } from 'express';
import type { z } from 'zod';
import { ApiError, createValidationError } from './apiError.ts';
import { SerializedJson } from './listSerializer.ts';
import { getBearerToken, type Viewer } from './viewer.ts';

export type EndpointContext<Definition extends Endpoint> = EndpointRequest<Definition> & {
  viewer: Definition extends { access: 'anonymous' } ? undefined : Viewer;
  request: Request;
  response: Response;
};

export type EndpointHandler<Definition extends Endpoint> = (
  context: EndpointContext<Definition>,
) => Definition extends { response: z.ZodType }
  ? EndpointResponse<Definition> | Promise<EndpointResponse<Definition> | SerializedJson<EndpointResponse<Definition>>>
  : unknown;

export interface EndpointRouter {
  /** Registers `handler` behind the authentication and validation that `endpoint` declares. */
  handle<Definition extends Endpoint>(endpoint: Definition, handler: EndpointHandler<Definition>): void;
}

type FindViewer = (accessToken: string) => Promise<Viewer | undefined>;

const ROUTER_METHODS = { GET: 'get', POST: 'post', PUT: 'put', PATCH: 'patch', DELETE: 'delete' } as const;

async function authenticateRequest(request: Request, endpoint: Endpoint, findViewer: FindViewer): Promise<Viewer> {
  const accessToken = getBearerToken(request);
  const viewer = accessToken === undefined ? undefined : await findViewer(accessToken);
  if (!viewer) throw new ApiError('unauthenticated', 'bearer token is missing, invalid or expired');
  if (endpoint.access === 'moderator' && !viewer.isModerator) {
    throw new ApiError('forbidden', 'route requires a moderator account');
  }
  return viewer;
}

/** Without this check, a body of another type would validate as `{}` and be ignored. */
function requireJsonContentType(request: Request, endpoint: Endpoint): void {
  const expectsJson = endpoint.body !== undefined && endpoint.requestContentType === undefined;
  if (expectsJson && request.is('json') === false && request.headers['content-length'] !== '0') {
    throw new ApiError('validation_failed', 'Content-Type must be application/json');
  }
}

function parseRequestPart(request: Request, endpoint: Endpoint, part: 'params' | 'query' | 'body'): unknown {
  const result = endpoint[part]?.safeParse(request[part] ?? {});
  if (!result?.error) return result?.data;
  const fields: Record<string, string> = {};
  for (const issue of result.error.issues) fields[String(issue.path[0] ?? part)] ??= issue.message;
  throw createValidationError(fields);
}

export function createEndpointRouter(expressRouter: IRouter, findViewer: FindViewer): EndpointRouter {
  return {
    handle<Definition extends Endpoint>(endpoint: Definition, handler: EndpointHandler<Definition>) {
      const routerMethod: Lowercase<Endpoint['method']> = ROUTER_METHODS[endpoint.method];
      const route = expressRouter.route(endpoint.path);
      if (endpoint.requestContentType === 'application/x-www-form-urlencoded') route[routerMethod](urlencoded());
      route[routerMethod](async (request: Request, response: Response) => {
        requireJsonContentType(request, endpoint);
        const isAnonymous = endpoint.access === 'anonymous';
        const context: object = {
          viewer: isAnonymous ? undefined : await authenticateRequest(request, endpoint, findViewer),
          params: parseRequestPart(request, endpoint, 'params'),
          query: parseRequestPart(request, endpoint, 'query'),
          body: parseRequestPart(request, endpoint, 'body'),
          request,
          response,
        };
        const result = await handler(context as EndpointContext<Definition>);
        if (endpoint.responseContentType || response.headersSent) return;
        response.status(endpoint.response ? (endpoint.successStatus ?? 200) : 204);
        if (result instanceof SerializedJson) response.type('json').send(result.content);
        else if (endpoint.response) response.json(result);
        else response.end();
      });
    },
  };
}

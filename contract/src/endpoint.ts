import type { z } from 'zod';

/** One HTTP route. The server's router, the app's client and the OpenAPI file all derive from these definitions. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** An Express path whose `:name` segments are the keys of `params`. */
  path: string;
  summary: string;
  /** Defaults to `member`, which requires a bearer token. */
  access?: 'anonymous' | 'member' | 'moderator';
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The schema of a JSON response. Without it or `responseContentType`, the response is an empty 204. */
  response?: z.ZodType;
  /** Set when the request body is not JSON. */
  requestContentType?: string;
  /** Set when the response body is not JSON; the handler then writes the response. */
  responseContentType?: string;
  successStatus?: number;
}

export type EndpointTable = Record<string, Endpoint>;

type RequestPart = 'params' | 'query' | 'body';

/** The request as a client supplies it. */
export type EndpointInput<Definition extends Endpoint> = {
  [Part in RequestPart & keyof Definition]: z.input<Definition[Part]>;
};

/** The request after validation. */
export type EndpointRequest<Definition extends Endpoint> = {
  [Part in RequestPart & keyof Definition]: z.output<Definition[Part]>;
};

export type EndpointResponse<Definition extends Endpoint> = Definition extends { response: z.ZodType }
  ? z.output<Definition['response']>
  : undefined;

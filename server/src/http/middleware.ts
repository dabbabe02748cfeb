import { randomUUID } from 'node:crypto';
import { SERVER_TIME_HEADER } from '@hemlore/contract';
import compression from 'compression';
import cors from 'cors';
import express, { type Request, type RequestHandler, type Response } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { serializeError } from '../logger.ts';

const REQUEST_ID_HEADER = 'x-request-id';
const MAX_JSON_BODY_BYTES = 64 * 1024;
const PREFLIGHT_MAX_AGE_SECONDS = 86_400;

/** Logs the route pattern instead of the URL and no headers, since both can hold tokens, codes and addresses. */
function createRequestLogger(logger: Logger): RequestHandler {
  const describeRequest = (request: Request, response: Response, { responseTime }: { responseTime: number }) => ({
    method: request.method,
    route: request.route?.path,
    status: response.statusCode,
    durationMs: responseTime,
  });
  return pinoHttp<Request, Response>({
    logger,
    genReqId: () => randomUUID(),
    quietReqLogger: true,
    quietResLogger: true,
    wrapSerializers: false,
    serializers: { err: serializeError, req: () => undefined },
    customAttributeKeys: { reqId: 'requestId' },
    customLogLevel: (_request, response) => (response.err || response.statusCode >= 500 ? 'error' : 'info'),
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, err, timing) => ({ ...describeRequest(request, response, timing), err }),
  });
}

const setCommonHeaders: RequestHandler = (request, response, next) => {
  response.setHeader(REQUEST_ID_HEADER, String(request.id));
  response.setHeader(SERVER_TIME_HEADER, Date.now());
  response.setHeader('Cache-Control', 'no-store');
  next();
};

export function createMiddleware(logger: Logger): RequestHandler[] {
  return [
    createRequestLogger(logger),
    helmet(),
    // Any origin is safe because requests are authorized by bearer token, never by cookie.
    cors({
      exposedHeaders: [SERVER_TIME_HEADER, REQUEST_ID_HEADER, 'Retry-After', 'Content-Disposition'],
      maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    }),
    setCommonHeaders,
    compression(),
    express.json({ limit: MAX_JSON_BODY_BYTES }),
  ];
}

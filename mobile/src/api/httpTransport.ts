import { SERVER_TIME_HEADER, type ErrorResponse } from '@hemlore/contract';
import axios, { AxiosError, isAxiosError, isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { ApiError, type ApiErrorCode } from './apiError';
import type { ServerClock } from './serverClock';

/** Applies when the body is not the API's JSON error: a proxy's page, or the reply to a binary download. */
const FALLBACK_CODE_BY_STATUS: Partial<Record<number, ApiErrorCode>> = {
  401: 'unauthenticated',
  413: 'body_too_large',
  429: 'rate_limited',
};

function createResponseError({ status, headers, data }: AxiosResponse<Partial<ErrorResponse> | undefined>): ApiError {
  const code = data?.error?.code ?? FALLBACK_CODE_BY_STATUS[status] ?? 'service_unavailable';
  return new ApiError(code, data?.error?.message ?? `request failed with status ${status}`, {
    status,
    fields: data?.error?.fields,
    retryAfterMs: Number(headers['retry-after']) * 1000 || undefined,
  });
}

function createNetworkError(cause: unknown, elapsedMs: number, timeoutMs = Infinity): ApiError {
  // React Native on Android reports an expired timeout as a network error.
  const isTimeout = elapsedMs >= timeoutMs || (isAxiosError(cause) && cause.code === AxiosError.ETIMEDOUT);
  return new ApiError(isTimeout ? 'timeout' : 'offline', 'request received no response', { cause });
}

interface HttpTransportOptions {
  baseUrl: string;
  clock: ServerClock;
  /** Called after each request that was not cancelled. */
  onSettled(hasResponse: boolean): void;
}

/** Sends requests, calibrates `clock` from the responses and converts every failure to an `ApiError`. */
export function createHttpTransport({ baseUrl, clock, onSettled }: HttpTransportOptions) {
  const client = axios.create({
    baseURL: baseUrl,
    validateStatus: null,
    paramsSerializer: { indexes: null },
    transitional: { clarifyTimeoutError: true },
  });

  async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    const sentAt = clock.getDeviceTime();
    const response = await client.request(config).catch((cause: unknown) => {
      if (isCancel(cause)) throw new ApiError('cancelled', 'request was cancelled', { cause });
      onSettled(false);
      throw createNetworkError(cause, clock.getDeviceTime() - sentAt, config.timeout);
    });

    // A captive portal answers every request with its own page, which must not acknowledge a write.
    const isSuccess = response.status < 300;
    const isIntercepted = isSuccess && String(response.headers['content-type']).startsWith('text/html');
    const serverTime = Number(response.headers[SERVER_TIME_HEADER]);
    if (serverTime > 0) clock.recordSample(serverTime, sentAt);
    onSettled(!isIntercepted);

    if (isIntercepted) throw new ApiError('offline', 'response has content type text/html');
    if (!isSuccess) throw createResponseError(response);
    return response.status === 204 ? (undefined as Body) : response.data;
  }

  return { baseUrl, sendRequest };
}
export type HttpTransport = ReturnType<typeof createHttpTransport>;

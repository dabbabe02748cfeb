import {
  endpoints,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
  type UploadedPhoto,
} from '@hemlore/contract';
import type { AxiosRequestConfig } from 'axios';
import type { TokenManager } from '../auth/tokenManager';
import type { LocalPhoto, PlatformServices } from '../platform/platformServices';
import { resolveLocalUri } from '../sync/photoPaths';
import { ApiError, hasErrorCode } from './apiError';
import type { HttpTransport } from './httpTransport';

const DEFAULT_TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 180_000;

export interface RequestOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

type RequestArguments<Definition extends Endpoint> = keyof EndpointInput<Definition> extends never
  ? [input?: EndpointInput<Definition>, options?: RequestOptions]
  : [input: EndpointInput<Definition>, options?: RequestOptions];

interface RequestInput {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

export function buildPath(endpoint: Endpoint, params: Record<string, string> = {}): string {
  return endpoint.path.replace(/:(\w+)/g, (_segment, name: string) => encodeURIComponent(String(params[name])));
}

/** The HTTP client, typed from the contract's `endpoints`. Every method rejects with an `ApiError`. */
export function createApiClient(transport: HttpTransport, tokens: TokenManager, platformServices: PlatformServices) {
  async function sendAuthorizedRequest<Body>(config: AxiosRequestConfig, signal?: AbortSignal): Promise<Body> {
    const sendRequest = () =>
      transport.sendRequest<Body>({ ...config, signal, headers: { ...config.headers, ...tokens.getHeaders() } });
    const sentTokens = tokens.getTokens();
    if (!sentTokens) throw new ApiError('unauthenticated', `${config.url} requires a signed-in user`);
    try {
      return await sendRequest();
    } catch (error) {
      if (!hasErrorCode(error, 'unauthenticated')) throw error;
      await tokens.refreshTokens(sentTokens);
      // One user's request is never repeated with the token of the next.
      if (tokens.getTokens()?.userId !== sentTokens.userId) throw error;
      return sendRequest();
    }
  }

  function request<Definition extends Endpoint>(
    endpoint: Definition,
    ...[input, options]: RequestArguments<Definition>
  ): Promise<EndpointResponse<Definition>> {
    const { params, query, body } = (input ?? {}) as RequestInput;
    const config = {
      method: endpoint.method,
      url: buildPath(endpoint, params),
      params: query,
      data: body,
      timeout: options?.timeoutMs ?? DEFAULT_TIMEOUT_MS,
    };
    return endpoint.access === 'anonymous'
      ? transport.sendRequest({ ...config, signal: options?.signal })
      : sendAuthorizedRequest(config, options?.signal);
  }

  let tokenCheck: Promise<unknown> | undefined;

  /** Refreshes an expired access token on behalf of a native module that sends its own request. */
  async function ensureValidToken(): Promise<void> {
    tokenCheck ??= request(endpoints.getAccount).finally(() => (tokenCheck = undefined));
    await tokenCheck;
  }

  return {
    baseUrl: transport.baseUrl,
    request,
    ensureValidToken,
    getAuthorizationHeaders: tokens.getHeaders,

    async uploadPhoto(photo: LocalPhoto, options: RequestOptions = {}): Promise<UploadedPhoto> {
      // React Native reports a missing file as a network error, which the queue would retry forever.
      const uri = await resolveLocalUri(platformServices.fileStore, photo.uri);
      if (!uri) throw new ApiError('photo_missing', 'photo.uri names a file that does not exist');
      const data = await platformServices.createPhotoForm('photo', { ...photo, uri });
      const { method, path } = endpoints.uploadPhoto;
      const timeout = options.timeoutMs ?? UPLOAD_TIMEOUT_MS;
      return sendAuthorizedRequest({ method, url: path, data, timeout }, options.signal);
    },

    async downloadThumbnail(photoKey: string, signal: AbortSignal): Promise<Uint8Array<ArrayBuffer>> {
      const url = buildPath(endpoints.getThumbnail, { photoKey });
      // The caller stores the file. A copy in the platform's HTTP cache would outlive the sign-out.
      const headers = { 'Cache-Control': 'no-store' };
      const config = { url, headers, responseType: 'arraybuffer', timeout: DEFAULT_TIMEOUT_MS } as const;
      return new Uint8Array(await sendAuthorizedRequest<ArrayBuffer>(config, signal));
    },

    async shareDownload(endpoint: Endpoint & { responseContentType: string }, fileName: string): Promise<void> {
      await ensureValidToken();
      await platformServices.shareDownload({
        url: transport.baseUrl + buildPath(endpoint),
        headers: tokens.getHeaders(),
        fileName,
        mimeType: endpoint.responseContentType,
      });
    },
  };
}
export type ApiClient = ReturnType<typeof createApiClient>;

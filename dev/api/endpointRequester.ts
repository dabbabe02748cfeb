import type { Endpoint, EndpointInput, EndpointResponse } from '@hemlore/contract';
import type { ApiClient } from '../../server/test/support/apiClient.ts';

interface RequestParts {
  params?: Record<string, string>;
  query?: object;
  body?: object;
}

/** Returns a function that calls an endpoint of the contract, and rejects on any response outside 2xx. */
export function createEndpointRequester(client: ApiClient) {
  return async <Definition extends Endpoint>(
    endpoint: Definition,
    input: Partial<EndpointInput<Definition>> = {},
  ): Promise<EndpointResponse<Definition>> => {
    const { params, query = {}, body } = input as RequestParts;
    const path = endpoint.path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(String(params?.[name])));
    const method = endpoint.method.toLowerCase() as Lowercase<Endpoint['method']>;
    const response = await client[method](path, body).query(query);
    if (!response.ok) throw new Error(`${endpoint.method} ${path} returned ${response.status}: ${response.text}`);
    return endpoint.response && response.body;
  };
}

import {
  PROTOCOL_VERSION,
  PROTOCOL_VERSION_HEADER,
  type ErrorResponse,
} from '@planner/core/protocol/http';
import { ApiError, NetworkError } from './errors';

const DEFAULT_TIMEOUT_MS = 10_000;

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  token?: string;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  timeoutMs?: number;
}

export interface HttpClient {
  /** Resolves to the JSON body. Rejects with `ApiError` or `NetworkError`. */
  sendRequest<ResponseBody = void>(request: HttpRequest): Promise<ResponseBody>;
}

export interface HttpClientOptions {
  serverUrl: string;
  fetch: typeof globalThis.fetch;
}

export function createHttpClient({ serverUrl, fetch }: HttpClientOptions): HttpClient {
  async function fetchJson(request: HttpRequest): Promise<{ status: number; body: unknown }> {
    const { method, path, token, query, body, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
    const abortController = new AbortController();
    const timer = setTimeout(() => abortController.abort(), timeoutMs);
    try {
      const response = await fetch(`${serverUrl}${path}${formatQuery(query)}`, {
        method,
        headers: {
          [PROTOCOL_VERSION_HEADER]: String(PROTOCOL_VERSION),
          ...(token !== undefined && { authorization: `Bearer ${token}` }),
          ...(body !== undefined && { 'content-type': 'application/json' }),
        },
        body: body === undefined ? undefined : JSON.stringify(body),
        signal: abortController.signal,
      });
      // A body that is not JSON comes from a proxy or a captive portal, not from the server.
      return {
        status: response.status,
        body: response.status === 204 ? undefined : await response.json(),
      };
    } catch (cause) {
      throw new NetworkError(`${method} ${path} got no JSON response within ${timeoutMs} ms`, {
        cause,
      });
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async sendRequest<ResponseBody>(request: HttpRequest): Promise<ResponseBody> {
      const { status, body } = await fetchJson(request);
      if (status >= 400) throw new ApiError(status, body as ErrorResponse);
      return body as ResponseBody;
    },
  };
}

function formatQuery(query: HttpRequest['query'] = {}): string {
  const parameters = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return parameters.length > 0 ? `?${parameters.join('&')}` : '';
}

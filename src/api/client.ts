import createClient, { type Client } from 'openapi-fetch';

import { AppError } from './appError';
import type { paths } from './schema';
import type { ErrorBody } from './types';

export const REQUEST_TIMEOUT_MS = 15_000;
export const PHOTO_TIMEOUT_MS = 90_000;

export interface ServerConnection {
  apiUrl: string;
  fetch: (request: Request) => Promise<Response>;
}

interface ApiClientOptions {
  token?: string;
  /** Called after every request, with null for a success. */
  onSettled?: (error: AppError | null) => void;
}

type FetchResult<Data> =
  | { data: Data; error?: never; response: Response }
  | { data?: never; error: ErrorBody; response: Response };

type SendRequest<Data> = (http: Client<paths>) => Promise<FetchResult<Data>>;

export interface ApiClient {
  /** Resolves with the response body, or rejects with an `AppError`. */
  request<Data>(send: SendRequest<Data>, timeoutMs?: number): Promise<Data>;
}

export function createApiClient(
  { apiUrl, fetch }: ServerConnection,
  { token, onSettled }: ApiClientOptions = {},
): ApiClient {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};

  async function sendWithTimeout<Data>(send: SendRequest<Data>, timeoutMs: number) {
    // The timer also covers reading the body, which happens after `fetch` resolves.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const { signal } = controller;
      return await send(
        createClient<paths>({ baseUrl: `${apiUrl}/api/v1`, fetch, headers, signal }),
      );
    } catch (cause) {
      const error = new AppError(controller.signal.aborted ? 'timeout' : 'network', { cause });
      onSettled?.(error);
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async request<Data>(send: SendRequest<Data>, timeoutMs = REQUEST_TIMEOUT_MS) {
      const result = await sendWithTimeout(send, timeoutMs);
      const error = result.response.ok ? null : readError(result.response, result.error);
      onSettled?.(error);
      if (error) throw error;
      return result.data as Data;
    },
  };
}

function readError({ status, headers }: Response, body: ErrorBody | undefined): AppError {
  const retryAfterMs = Number(headers.get('Retry-After')) * 1000 || undefined;
  if (body?.code) {
    return new AppError(body.code, { status, field: body.field ?? undefined, retryAfterMs });
  }
  // Without an error code the response came from a proxy, and the server never saw the request.
  if (status === 413) return new AppError('payload_too_large', { status });
  return new AppError('network', { status, retryAfterMs });
}

/** Treats 404 as success, for a request whose resource is already gone. */
export async function ignoreNotFound<Data>(request: Promise<Data>): Promise<Data | null> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof AppError && error.code === 'not_found') return null;
    throw error;
  }
}

import createClient, {type Client} from 'openapi-fetch';

import type {NetworkService} from '../services/NetworkService';
import {createResponseError, RequestError} from './RequestError';
import type {paths} from './schema';

const REQUEST_TIMEOUT_MS = 30_000;
const MIN_UPLOAD_BYTES_PER_SECOND = 10_000;

type RequestOptions = {
  network: NetworkService;
  baseUrl: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  timeoutMs?: number;
};

/** One typed request, such as `client => client.GET('/health')`. */
export type Operation<Data> = (
  client: Client<paths>,
) => Promise<{data?: Data; error?: unknown; response: Response}>;

export function createBearerHeaders(token: string): Record<string, string> {
  return {Authorization: `Bearer ${token}`};
}

/** An upload gets extra time for its size. */
export function calculateUploadTimeoutMs(byteCount: number): number {
  return REQUEST_TIMEOUT_MS + Math.floor(byteCount / MIN_UPLOAD_BYTES_PER_SECOND) * 1_000;
}

/** Runs `send` with a signal that aborts after `timeoutMs`, or when `cancelSignal` does. */
export async function runWithTimeout<Result>(
  timeoutMs: number,
  cancelSignal: AbortSignal | undefined,
  send: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  if (cancelSignal?.aborted) {
    throw new RequestError('cancelled');
  }
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  cancelSignal?.addEventListener('abort', abortRequest);
  try {
    return await send(controller.signal);
  } catch (error) {
    if (controller.signal.aborted) {
      throw new RequestError(cancelSignal?.aborted ? 'cancelled' : 'timeout');
    }
    throw error;
  } finally {
    clearTimeout(timer);
    cancelSignal?.removeEventListener('abort', abortRequest);
  }
}

/** Settles as `promise` does, or rejects as `cancelled` as soon as `signal` aborts. */
export function waitUnlessCancelled<Result>(
  promise: Promise<Result>,
  signal: AbortSignal | undefined,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectAsCancelled = () => reject(new RequestError('cancelled'));
    if (signal?.aborted) {
      rejectAsCancelled();
    }
    signal?.addEventListener('abort', rejectAsCancelled);
    promise
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', rejectAsCancelled));
  });
}

/** Returns the response body, or rejects with `RequestError`. */
export async function sendRequest<Data>(
  {network, baseUrl, headers, signal: cancelSignal, timeoutMs = REQUEST_TIMEOUT_MS}: RequestOptions,
  operation: Operation<Data>,
): Promise<Data> {
  const {data, error, response} = await runWithTimeout(timeoutMs, cancelSignal, signal => {
    const fetch = (request: Request) => network.fetch(request);
    return operation(createClient<paths>({baseUrl, headers, signal, fetch})).catch(cause => {
      throw new RequestError(cause.name === 'SyntaxError' ? 'invalid_response' : 'network');
    });
  });

  if (!response.ok) {
    throw createResponseError(response.status, error);
  }
  const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
  if (response.status !== 204 && !(isJson && data)) {
    throw new RequestError('invalid_response', response.status);
  }
  return data as Data;
}

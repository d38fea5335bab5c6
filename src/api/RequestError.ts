import type {ApiError} from './types';

/** `invalid_response` is an answer that did not come from the API, such as a captive portal's. */
export type RequestErrorCode =
  ApiError['code'] | 'network' | 'timeout' | 'cancelled' | 'invalid_response' | 'size_mismatch';

/** A proxy answers with one of these when it cannot reach the server. */
const GATEWAY_STATUS_CODES = [502, 503, 504];

/** A failed request, download or upload. */
export class RequestError extends Error {
  readonly code: RequestErrorCode;
  readonly statusCode: number | null;
  /** The API's error body. Its message can quote submitted values, so it is never reported. */
  readonly apiError: ApiError | null;

  constructor(
    code: RequestErrorCode,
    statusCode: number | null = null,
    apiError: ApiError | null = null,
  ) {
    super(`Request failed with code=${code}, statusCode=${statusCode}`);
    this.name = 'RequestError';
    this.code = code;
    this.statusCode = statusCode;
    this.apiError = apiError;
  }
}

export function hasErrorCode(error: unknown, code: RequestErrorCode): boolean {
  return error instanceof RequestError && error.code === code;
}

function isApiError(body: unknown): body is ApiError {
  return typeof body === 'object' && body !== null && 'code' in body && 'details' in body;
}

/** Converts a response with an error status. A body that is not the API's came from a proxy. */
export function createResponseError(statusCode: number, body: unknown): RequestError {
  if (isApiError(body)) {
    return new RequestError(body.code, statusCode, body);
  }
  if (statusCode === 413) {
    const code = 'limit_exceeded';
    return new RequestError(code, statusCode, {code, message: 'Request too large', details: {}});
  }
  if (GATEWAY_STATUS_CODES.includes(statusCode)) {
    return new RequestError('network', statusCode);
  }
  return new RequestError(statusCode === 500 ? 'internal_error' : 'invalid_response', statusCode);
}

/** Returns the reason if the server refused the request's content, which a retry cannot change. */
export function getRefusal(error: unknown): ApiError | null {
  const isRefusal = error instanceof RequestError && [413, 422].includes(error.statusCode ?? 0);
  return isRefusal ? error.apiError : null;
}

import {TransferError, type DownloadRequest, type FileService} from '../services/FileService';
import type {ApiSession} from './ApiSession';
import {calculateUploadTimeoutMs, createBearerHeaders, runWithTimeout} from './http';
import {createResponseError, RequestError} from './RequestError';
import type {Quotation} from './types';

export type TransferContext = {api: ApiSession; services: {files: FileService}};

function throwAsRequestError(error: unknown): never {
  if (!(error instanceof TransferError)) {
    throw error;
  }
  if (error.reason !== 'httpStatus') {
    throw new RequestError(error.reason === 'sizeMismatch' ? 'size_mismatch' : error.reason);
  }
  // A failed download has no body, so its status stands in for the error code.
  switch (error.statusCode) {
    case 401:
      throw new RequestError('unauthorized', 401);
    case 404:
      throw new RequestError('not_found', 404);
    default:
      throw createResponseError(error.statusCode ?? 0, null);
  }
}

function parseBody(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Downloads a server-relative `url` with authorization. The file at `path` is replaced only by a
 * complete download of `expectedByteCount` bytes. A failed transfer rejects with `RequestError`.
 */
export function downloadFile(
  {api, services}: TransferContext,
  request: Omit<DownloadRequest, 'headers'>,
  headers: DownloadRequest['headers'] = {},
): Promise<void> {
  return api.runAuthorized(
    accessToken =>
      services.files
        .download({
          ...request,
          url: api.getBaseUrl() + request.url,
          headers: {...headers, ...createBearerHeaders(accessToken)},
        })
        .catch(throwAsRequestError),
    request.signal,
  );
}

/** Uploads the signed PDF at `path` and returns the stored quotation. */
export async function uploadQuotationPdf(
  {api, services: {files}}: TransferContext,
  {quotationId, path, byteCount}: {quotationId: string; path: string; byteCount: number},
  cancelSignal: AbortSignal,
): Promise<Quotation> {
  const timeoutMs = calculateUploadTimeoutMs(byteCount);
  return api.runAuthorized(async accessToken => {
    const url = `${api.getBaseUrl()}/quotations/${quotationId}/pdf`;
    const headers = {...createBearerHeaders(accessToken), 'Content-Type': 'application/pdf'};
    const {statusCode, body} = await runWithTimeout(timeoutMs, cancelSignal, signal =>
      files.upload({url, path, headers, signal}).catch(throwAsRequestError),
    );
    if (statusCode !== 200) {
      throw createResponseError(statusCode, parseBody(body));
    }
    const quotation = parseBody(body) as Quotation | null;
    if (quotation?.id !== quotationId) {
      throw new RequestError('invalid_response', statusCode);
    }
    return quotation;
  }, cancelSignal);
}

import type {Fetch} from '../../dev/standIns/FakeNetwork';
import {HttpError} from './HttpError';

function dropConnection(): never {
  throw new TypeError('Network request failed');
}

function createHtmlResponse(status: number) {
  return new Response('<!doctype html><title>Wi-Fi</title>', {
    status,
    headers: {'Content-Type': 'text/html'},
  });
}

/** What the network or the server can do to a request. `send` delivers it to the server. */
export const FAULTS = {
  dropRequest: async () => dropConnection(),
  async dropResponse(request, send) {
    await send(request);
    return dropConnection();
  },
  async repeatRequest(request, send) {
    await send(request.clone());
    return send(request);
  },
  async truncateResponse(request, send) {
    const response = await send(request);
    const body = await response.arrayBuffer();
    return new Response(body.byteLength > 0 ? body.slice(0, -1) : null, response);
  },
  /** Needs fake timers, or the test waits for the real timeout. */
  neverRespond: () => new Promise(() => {}),
  internalError: async () => new HttpError(500, 'internal_error').toResponse(),
  validationError: async () => new HttpError(422, 'validation_failed').toResponse(),
  rateLimit: async () => new HttpError(429, 'rate_limited').toResponse(),
  badGateway: async () => createHtmlResponse(502),
  captivePortal: async () => createHtmlResponse(200),
  proxyLogin: async () => createHtmlResponse(401),
} satisfies Record<string, (request: Request, send: Fetch) => Promise<Response>>;

export type FaultName = keyof typeof FAULTS;

/** Returns the method and path, such as `POST /quotations`. */
export function getRoute(request: Request) {
  return `${request.method} ${new URL(request.url).pathname}`;
}

import type {ApiError} from '../../src/api/types';

/** Thrown by a route to answer with an error. */
export class HttpError extends Error {
  readonly statusCode: number;
  readonly body: ApiError;

  constructor(statusCode: number, code: ApiError['code'], message: string = code) {
    super(message);
    this.statusCode = statusCode;
    this.body = {code, message, details: {}};
  }

  toResponse() {
    return Response.json(this.body, {status: this.statusCode});
  }
}

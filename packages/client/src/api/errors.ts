import type { ErrorResponse } from '@planner/core/protocol/http';

/** The server answered with a status of 400 or more. `message` is the server's own. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly field: string | undefined;

  constructor(status: number, response: ErrorResponse) {
    super(response.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = response.code;
    this.field = response.field;
  }
}

/** No answer arrived from the server. It may still have processed the request. */
export class NetworkError extends Error {
  constructor(message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'NetworkError';
  }
}

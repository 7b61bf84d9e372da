/** Increment when a released app can no longer talk to the server. */
export const PROTOCOL_VERSION = 1;

/** Every app request carries this header. An unsupported version gets 426. */
export const PROTOCOL_VERSION_HEADER = 'x-protocol-version';

/** The body of every response with a status of 400 or more. */
export interface ErrorResponse {
  code: string;
  /** Written for the user if a form can cause the error, otherwise for a developer. */
  message: string;
  /** The path of the request field that caused the error. */
  field?: string;
}

import type {
  Account,
  SetPasswordRequest,
  UpdateAccountRequest,
} from '@planner/core/protocol/account';
import type { HttpClient } from './http-client';

/** Long enough to delete several lists of the maximum size. */
const DELETION_TIMEOUT_MS = 60_000;

/** Every method rejects with `ApiError` or `NetworkError`. */
export interface AccountApi {
  getAccount(token: string): Promise<Account>;
  updateAccount(token: string, request: UpdateAccountRequest): Promise<Account>;
  /** Ends every other session of the user. */
  setPassword(token: string, request: SetPasswordRequest): Promise<Account>;
  deleteAccount(token: string): Promise<void>;
}

export function createAccountApi({ sendRequest }: HttpClient): AccountApi {
  return {
    getAccount: (token) => sendRequest({ method: 'GET', path: '/account', token }),
    updateAccount: (token, body) => sendRequest({ method: 'PATCH', path: '/account', token, body }),
    setPassword: (token, body) =>
      sendRequest({ method: 'PUT', path: '/account/password', token, body }),
    deleteAccount: (token) =>
      sendRequest({ method: 'DELETE', path: '/account', token, timeoutMs: DELETION_TIMEOUT_MS }),
  };
}

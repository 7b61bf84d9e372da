import type {
  AuthAttempt,
  LoginRequest,
  Session,
  SignUpRequest,
  VerifyRequest,
} from '@planner/core/protocol/auth';
import type { HttpClient } from './http-client';

/** Every method rejects with `ApiError` or `NetworkError`. */
export interface AuthClient {
  signUp(request: SignUpRequest): Promise<AuthAttempt>;
  logIn(request: LoginRequest): Promise<Session>;
  requestMagicLink(email: string): Promise<AuthAttempt>;
  /** Completes a sign-up or a magic-link sign-in. */
  verifyAttempt(request: VerifyRequest): Promise<Session>;
  logOut(token: string): Promise<void>;
}

export function createAuthClient({ sendRequest }: HttpClient): AuthClient {
  return {
    signUp: (body) => sendRequest({ method: 'POST', path: '/auth/signup', body }),
    logIn: (body) => sendRequest({ method: 'POST', path: '/auth/login', body }),
    requestMagicLink: (email) =>
      sendRequest({ method: 'POST', path: '/auth/magic-link', body: { email } }),
    verifyAttempt: (body) => sendRequest({ method: 'POST', path: '/auth/verify', body }),
    logOut: (token) => sendRequest({ method: 'POST', path: '/auth/logout', token }),
  };
}

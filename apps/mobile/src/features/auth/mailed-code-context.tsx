import type { AuthAttempt } from '@planner/core/protocol/auth';
import { createContext, use, useState, type PropsWithChildren, type ReactNode } from 'react';

export interface CodeRequest {
  purpose: 'signUp' | 'signIn';
  email: string;
  sendRequest: () => Promise<AuthAttempt>;
}

export type MailedCode = CodeRequest & AuthAttempt;

interface MailedCodeContextValue {
  /** The latest request that the server accepted. */
  mailedCode: MailedCode | null;
  /** Rejects with `ApiError` or `NetworkError`. */
  requestCode: (request: CodeRequest) => Promise<void>;
}

const MailedCodeContext = createContext<MailedCodeContextValue | null>(null);

/** Passes the attempt to the code screen in memory, which keeps its secret out of the route's URL. */
export function MailedCodeProvider({ children }: PropsWithChildren): ReactNode {
  const [mailedCode, setMailedCode] = useState<MailedCode | null>(null);

  async function requestCode(request: CodeRequest): Promise<void> {
    const { attemptSecret } = await request.sendRequest();
    setMailedCode({ ...request, attemptSecret });
  }

  return <MailedCodeContext value={{ mailedCode, requestCode }}>{children}</MailedCodeContext>;
}

export function useMailedCode(): MailedCodeContextValue {
  const value = use(MailedCodeContext);
  if (!value) throw new Error('useMailedCode requires a MailedCodeProvider');
  return value;
}

import type { PlannerClient } from '@planner/client/types';
import type { Session } from '@planner/core/protocol/auth';
import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import type { OpenAccount } from './open-account';

const AccountContext = createContext<OpenAccount | null>(null);
const SessionContext = createContext<Session | null>(null);

type AccountProviderProps = PropsWithChildren<{ account: OpenAccount; session: Session }>;

/** Wraps the signed-in routes. Below it, `useQueryClient` and `useMutation` use the server cache. */
export function AccountProvider({ account, session, children }: AccountProviderProps): ReactNode {
  return (
    <AccountContext value={account}>
      <SessionContext value={session}>
        <QueryClientProvider client={account.serverQueryClient}>{children}</QueryClientProvider>
      </SessionContext>
    </AccountContext>
  );
}

export function useAccount(): OpenAccount {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires an AccountProvider');
  return account;
}

export function useClient(): PlannerClient {
  return useAccount().client;
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires an AccountProvider');
  return session;
}

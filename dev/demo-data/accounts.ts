export const DEMO_PASSWORD = 'nested-demo';

export const DEMO_ACCOUNTS = {
  sam: { email: 'sam@example.com', displayName: 'Sam' },
  jo: { email: 'jo@example.com', displayName: 'Jo' },
} as const;

export type DemoAccountName = keyof typeof DEMO_ACCOUNTS;

/** Has a pending invite and no account. Signing up with it activates the invite. */
export const INVITED_EMAIL = 'lee@example.com';

export function describeDemoAccounts(): string {
  const emails = Object.values(DEMO_ACCOUNTS).map((account) => account.email);
  return `Sign in as  ${emails.join(' or ')}, password ${DEMO_PASSWORD}`;
}

import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { MailedCodeProvider } from './mailed-code-context';

export function AuthLayout(): ReactNode {
  return (
    <MailedCodeProvider>
      <Stack screenOptions={{ headerShown: false }} />
    </MailedCodeProvider>
  );
}

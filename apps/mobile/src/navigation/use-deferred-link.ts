import { usePathname, useRouter } from 'expo-router';
import { useEffect, useRef } from 'react';
import { Linking } from 'react-native';
import type { SessionState } from '../session/session-store';

/** The paths that a link can usefully open, wherever they start in a URL. */
const LINKABLE_PATH_PATTERN = /\/(items|groups)\/[\w-]+/;

/** Opens, after sign-in, the deep link that the signed-out app had to refuse. */
export function useDeferredLink(status: SessionState['status']): void {
  const router = useRouter();
  const launchPathname = usePathname();
  const deferredPathRef = useRef(getLinkablePath(launchPathname));
  const wasSignedOutRef = useRef(false);

  useEffect(() => {
    if (status !== 'signedOut') return;
    wasSignedOutRef.current = true;
    const subscription = Linking.addEventListener('url', ({ url }) => {
      deferredPathRef.current = getLinkablePath(url) ?? deferredPathRef.current;
    });
    return () => subscription.remove();
  }, [status]);

  useEffect(() => {
    if (status !== 'signedIn') return;
    const path = deferredPathRef.current;
    deferredPathRef.current = undefined;
    // With a stored session, the router has opened the launch link itself.
    if (path && wasSignedOutRef.current) router.navigate(path, { withAnchor: true });
  }, [router, status]);
}

function getLinkablePath(url: string): string | undefined {
  return LINKABLE_PATH_PATTERN.exec(url)?.[0];
}

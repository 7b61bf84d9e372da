import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useConnection } from '../data/use-sync-status';
import { Banner } from '../ui/banner';

/** For a form that only the server can save. `action` is a phrase such as "Changing your name". */
export function NeedsConnectionBanner({ action }: { action: string }): ReactNode {
  if (useConnection() !== 'offline') return null;
  return (
    <Banner
      icon={CloudOff}
      message={`You're offline. ${action} needs a connection.`}
      testID="needs-connection"
    />
  );
}

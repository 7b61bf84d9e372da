import { useRouter } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { Card, CardRow } from '../../ui/card';
import { ExportAllRow } from '../import-export/export-all-row';
import { AccountCard } from './account-card';
import { AppearanceCard, CrashReportsCard } from './device-cards';
import { FormPage } from '../../navigation/form-page';
import { SignOutRow } from './sign-out-row';
import { SyncCard } from './sync-card';

export function SettingsScreen(): ReactNode {
  const router = useRouter();
  return (
    <FormPage title="Settings" backLabel="Lists" testID="settings">
      <AccountCard />
      <SyncCard />
      <AppearanceCard />
      <Card title="Your data">
        <CardRow
          icon={Trash}
          title="Trash"
          hasChevron
          onPress={() => router.navigate('/trash')}
          testID="settings.trash"
        />
        <ExportAllRow />
      </Card>
      <CrashReportsCard />
      <Card>
        <SignOutRow />
        <CardRow
          icon={UserX}
          title="Delete account"
          titleColor="danger"
          onPress={() => router.navigate('/settings/delete-account')}
          testID="settings.delete-account"
        />
      </Card>
    </FormPage>
  );
}

import { useRouter } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSession } from '../../session/account-context';
import { Avatar } from '../../ui/avatar';
import { Card, CardRow } from '../../ui/card';
import { COMPACT_FONT_SCALE, spacing } from '../../ui/tokens';
import { useAccountQuery } from './use-account-query';

export function AccountCard(): ReactNode {
  const router = useRouter();
  const { user } = useSession();
  const { data: account } = useAccountQuery();
  // With large text, the address needs the avatar's width.
  const showsAvatar = useWindowDimensions().fontScale <= COMPACT_FONT_SCALE;
  return (
    <Card>
      <CardRow
        leading={
          showsAvatar && (
            <View style={styles.avatar}>
              <Avatar name={user.displayName} size={48} />
            </View>
          )
        }
        title={user.displayName}
        subtitle={user.email}
        hasChevron
        onPress={() => router.navigate('/sheets/display-name')}
        testID="settings.display-name"
      />
      <CardRow
        icon={KeyRound}
        title={account?.hasPassword === false ? 'Set a password' : 'Change password'}
        hasChevron
        onPress={() => router.navigate('/sheets/password')}
        testID="settings.password"
      />
    </Card>
  );
}

const styles = StyleSheet.create({ avatar: { paddingVertical: spacing.md } });

import { useRouter } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Import from 'lucide-react-native/icons/import';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { size, spacing } from '../../ui/tokens';

export function HomeShortcuts(): ReactNode {
  return (
    <View style={styles.shortcuts}>
      <Shortcut icon={Import} label="Import" href="/sheets/import" testID="home.import" />
      <Shortcut icon={Trash} label="Trash" href="/trash" testID="home.trash" />
    </View>
  );
}

interface ShortcutProps {
  icon: LucideIcon;
  label: string;
  href: string;
  testID: string;
}

function Shortcut({ icon: Icon, label, href, testID }: ShortcutProps): ReactNode {
  const { colors } = useTheme();
  const router = useRouter();
  return (
    <Pressable
      label={label}
      onPress={() => router.navigate(href)}
      style={styles.shortcut}
      testID={testID}
    >
      <Icon size={18} color={colors.secondaryText} />
      <Text variant="label" weight="medium" color="secondaryText">
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  shortcuts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    paddingTop: spacing.md,
  },
  shortcut: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
  },
});

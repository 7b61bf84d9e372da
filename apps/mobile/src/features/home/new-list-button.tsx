import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Pressable } from '../../ui/pressable';
import { useTheme } from '../../ui/theme';
import { radius, shadow, spacing } from '../../ui/tokens';

export const NEW_LIST_BUTTON_SIZE = 58;

export function NewListButton(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const router = useRouter();
  return (
    <Pressable
      label="New list"
      onPress={() => router.navigate('/sheets/new-list')}
      style={[styles.button, { bottom: insets.bottom + spacing.lg, backgroundColor: colors.tint }]}
      testID="home.new-list"
    >
      <Plus size={28} strokeWidth={2.25} color={colors.textOnTint} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.page,
    width: NEW_LIST_BUTTON_SIZE,
    height: NEW_LIST_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    boxShadow: shadow.floating,
  },
});

import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from './tokens';

/** A virtualized list below a search field. Its last row scrolls clear of the keyboard. */
export function KeyboardAwareList<Row>(listProps: FlashListProps<Row>): ReactNode {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingBottom: Math.max(keyboardHeight, insets.bottom) + spacing.lg,
      }}
      {...listProps}
    />
  );
}

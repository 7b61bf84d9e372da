import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../ui/empty-state';
import { FormScrollView } from '../../ui/form-scroll-view';
import { Screen } from '../../ui/screen';

/** A whole screen that holds one message and its buttons. */
export function MessageScreen(props: ComponentProps<typeof EmptyState>): ReactNode {
  return (
    <Screen>
      <FormScrollView contentStyle={styles.content}>
        <EmptyState {...props} />
      </FormScrollView>
    </Screen>
  );
}

// EmptyState has its own margins.
const styles = StyleSheet.create({ content: { paddingHorizontal: 0 } });

import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormScrollView } from '../ui/form-scroll-view';
import { Screen, ScreenTitle, TopBar } from '../ui/screen';
import { spacing } from '../ui/tokens';
import { useCollapsingTitle } from '../ui/use-collapsing-title';
import { useAppNavigation } from './use-app-navigation';

type FormPageProps = PropsWithChildren<{ title: string; backLabel?: string; testID: string }>;

/** A pushed screen of cards under a large title, which moves into the top bar on scroll. */
export function FormPage({ title, backLabel, children, testID }: FormPageProps): ReactNode {
  const { goBack } = useAppNavigation();
  const { isCollapsed, onScroll } = useCollapsingTitle();
  return (
    <Screen isGrouped testID={testID}>
      <TopBar onBack={goBack} backLabel={backLabel} title={isCollapsed ? title : undefined} />
      <FormScrollView onScroll={onScroll} testID={`${testID}.scroll`}>
        <View style={styles.title}>
          <ScreenTitle>{title}</ScreenTitle>
        </View>
        {children}
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // ScreenTitle has its own margins, so this cancels the scroll view's padding and gap.
  title: { marginHorizontal: -spacing.lg, marginBottom: -spacing.lg },
});

import type { PropsWithChildren, ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { FormScrollView } from '../../ui/form-scroll-view';
import { Screen, ScreenTitle, TopBar } from '../../ui/screen';

type SettingsPageProps = PropsWithChildren<{ title: string; backLabel?: string; testID: string }>;

export function SettingsPage({
  title,
  backLabel = 'Settings',
  children,
  testID,
}: SettingsPageProps): ReactNode {
  const { goBack } = useAppNavigation();
  return (
    <Screen isGrouped testID={testID}>
      <TopBar onBack={goBack} backLabel={backLabel} />
      <ScreenTitle>{title}</ScreenTitle>
      <FormScrollView testID={`${testID}.scroll`}>{children}</FormScrollView>
    </Screen>
  );
}

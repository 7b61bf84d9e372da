import type { PropsWithChildren, ReactNode } from 'react';
import { useAppNavigation } from './use-app-navigation';
import { FormScrollView } from '../ui/form-scroll-view';
import { Screen, ScreenTitle, TopBar } from '../ui/screen';

type FormPageProps = PropsWithChildren<{ title: string; backLabel?: string; testID: string }>;

/** A pushed screen of cards under a large title. */
export function FormPage({ title, backLabel, children, testID }: FormPageProps): ReactNode {
  const { goBack } = useAppNavigation();
  return (
    <Screen isGrouped testID={testID}>
      <TopBar onBack={goBack} backLabel={backLabel} />
      <ScreenTitle>{title}</ScreenTitle>
      <FormScrollView testID={`${testID}.scroll`}>{children}</FormScrollView>
    </Screen>
  );
}

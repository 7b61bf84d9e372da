import { formatCount } from '@planner/core/text/format-count';
import { useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { useUnsyncedTexts } from './use-unsynced-texts';

/** Leads to the text of rejected operations, which the rejection's toast does not mention. */
export function UnsyncedTextsBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { locale } = useServices();
  const router = useRouter();
  const textCount = useUnsyncedTexts().data?.length ?? 0;
  if (textCount === 0) return null;
  return (
    <Banner
      icon={CircleAlert}
      message={`${formatCount(textCount, 'change', locale.languageTag)} couldn't sync.`}
      action={{ label: 'View', onPress: () => router.navigate('/settings/unsynced') }}
      style={style}
      testID="unsynced-banner"
    />
  );
}

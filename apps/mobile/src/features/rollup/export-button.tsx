import { useRouter } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Chip } from '../../ui/chip';
import { IconButton } from '../../ui/icon-button';

/** On a narrower screen the label does not fit beside the view switch. */
const MIN_LABELLED_WIDTH = 360;

export function ExportButton({
  itemId,
  buildCount,
}: {
  itemId: string;
  buildCount: number;
}): ReactNode {
  const router = useRouter();
  const { width, fontScale } = useWindowDimensions();
  const Control = width / fontScale < MIN_LABELLED_WIDTH ? IconButton : Chip;
  const params = { itemId, format: 'totals', buildCount };
  return (
    <Control
      label="Export"
      icon={Share}
      onPress={() => router.navigate({ pathname: '/sheets/export/[itemId]', params })}
      testID="totals.export"
    />
  );
}

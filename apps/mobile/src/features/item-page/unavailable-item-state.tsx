import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state';

interface UnavailableItemStateProps {
  isOffline?: boolean;
  children?: ReactNode;
  testID: string;
}

/** The content of a page or a sheet whose item is not on this device. */
export function UnavailableItemState({
  isOffline = false,
  ...props
}: UnavailableItemStateProps): ReactNode {
  return (
    <EmptyState
      icon={isOffline ? CloudOff : SearchX}
      title="This item isn't available"
      message={
        isOffline
          ? "It isn't on this phone yet. Try again when you're back online."
          : 'It was deleted, or its list is not shared with you.'
      }
      {...props}
    />
  );
}

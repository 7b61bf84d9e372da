import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state';

interface UnavailableItemStateProps {
  message?: string;
  children?: ReactNode;
  testID: string;
}

/** The content of a page or a sheet whose item is not on this device. */
export function UnavailableItemState({
  message = 'It was deleted, or its list is not shared with you.',
  ...props
}: UnavailableItemStateProps): ReactNode {
  return (
    <EmptyState icon={SearchX} title="This item isn't available" message={message} {...props} />
  );
}

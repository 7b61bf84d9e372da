import { NetworkError } from '@planner/client/api/errors';
import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { useTheme } from '../ui/theme';
import { getRequestErrorMessage } from './request-error';

interface ServerQueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'refetch'>;
  /** Completes "Couldn't load …", such as "your groups". */
  subject: string;
  testID: string;
}

/** Stands in for the content of a server query that has no cached data. */
export function ServerQueryFallback({
  query,
  subject,
  testID,
}: ServerQueryFallbackProps): ReactNode {
  const { colors } = useTheme();
  if (!query.error) {
    return (
      <ActivityIndicator
        aria-label={`Loading ${subject}`}
        color={colors.secondaryText}
        style={styles.spinner}
        testID={`${testID}.loading`}
      />
    );
  }
  const isOffline = query.error instanceof NetworkError;
  return (
    <EmptyState
      icon={isOffline ? CloudOff : CircleAlert}
      title={`Couldn't load ${subject}`}
      message={
        isOffline
          ? 'This needs a connection. Your lists still work without one.'
          : getRequestErrorMessage(query.error)
      }
      testID={`${testID}.load-error`}
    >
      <Button label="Try again" onPress={() => void query.refetch()} testID={`${testID}.retry`} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });

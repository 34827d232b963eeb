import { ActivityIndicator } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePalette } from '@/context/palette';

/** Shows that a call to the backend is under way or has failed. */
export function RemoteStatus({ error, loading, onRetry }) {
  const { accent } = usePalette();
  if (loading) return <ActivityIndicator aria-label="Loading" color={accent} />;
  if (!error) return null;
  return (
    <EmptyState
      icon={error.offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={error.offline ? error.message : error.status >= 500 ? 'Server error' : 'Not available'}
      text={error.offline ? 'Community needs a connection. Tracking still works.' : error.message}
      action={{ title: 'Retry', onPress: onRetry }}
    />
  );
}

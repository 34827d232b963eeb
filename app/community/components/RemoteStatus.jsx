import { ActivityIndicator } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';

export function RemoteStatus({ remote: { data, error, reload } }) {
  if (!error) return data ? null : <ActivityIndicator aria-label="Loading" />;
  return (
    <EmptyState
      icon={error.offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={error.offline ? error.message : 'Not available'}
      text={error.offline ? 'Community needs a connection. Tracking still works.' : error.message}
      action={{ title: 'Retry', onPress: reload }}
    />
  );
}

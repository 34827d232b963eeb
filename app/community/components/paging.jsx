import { RemoteStatus } from '@/components/RemoteStatus';
import { Button } from '@/components/ui/Button';

export function FirstPageStatus({ query }) {
  const error = query.isFetchNextPageError ? null : query.error;
  return <RemoteStatus error={error} loading={query.isLoading} onRetry={query.refetch} />;
}

export function NextPage({ query, title }) {
  const { error, isFetchingNextPage, fetchNextPage } = query;
  if (isFetchingNextPage || query.isFetchNextPageError) {
    return <RemoteStatus error={error} loading={isFetchingNextPage} onRetry={fetchNextPage} />;
  }
  return query.hasNextPage ? <Button title={title} onPress={fetchNextPage} /> : null;
}

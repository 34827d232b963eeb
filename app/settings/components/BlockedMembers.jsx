import { useQuery } from '@tanstack/react-query';
import { RemoteStatus } from '@/components/RemoteStatus';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAttempt } from '@/hooks/useAttempt';
import { fetchBlocks, unblockMember } from '@/src/services/community/api';

export function BlockedMembers({ onClose }) {
  const attempt = useAttempt();
  const blocks = useQuery({ queryKey: ['blocks'], queryFn: fetchBlocks, gcTime: 0 });
  const members = blocks.data?.members;

  return (
    <Sheet title="Blocked members" onClose={onClose}>
      <RemoteStatus error={blocks.error} loading={blocks.isLoading} onRetry={blocks.refetch} />
      {members?.length === 0 ? <Text tone="muted">You have not blocked anyone.</Text> : null}
      {members?.map(({ id, displayName }) => (
        <ListRow key={id} title={displayName}>
          <Button
            title="Unblock"
            label={`Unblock ${displayName}`}
            onPress={() => attempt(() => unblockMember(id).then(() => blocks.refetch()))}
          />
        </ListRow>
      ))}
    </Sheet>
  );
}

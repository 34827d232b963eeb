import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { deleteAccount, signOut } from '@/src/services/community/account';
import { useAttempt } from '../community/useAttempt';
import { useSession } from '../community/useSession';

const DELETION = {
  title: 'Delete your account?',
  message: 'Your posts, comments, reactions and photos are erased. Records on this device stay.',
  action: 'Delete my account',
};

export function AccountCard() {
  const session = useSession();
  const attempt = useAttempt();
  if (!session) return null;
  return (
    <Card title="Community account">
      <Text tone="muted">{`Signed in as ${session.user.displayName}`}</Text>
      <Button title="Sign out" icon="log-out-outline" onPress={signOut} />
      <Button
        title="Delete account"
        kind="danger"
        onPress={() => attempt(deleteAccount, DELETION)}
      />
    </Card>
  );
}

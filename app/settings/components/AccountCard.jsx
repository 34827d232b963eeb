import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { CommunityProvider, useSession } from '@/context/community';
import { useToast } from '@/context/toast';
import { useAttempt } from '@/hooks/useAttempt';
import { deleteAccount, signOut } from '@/src/services/community/account';
import { isBlank, loadDraft } from '@/src/services/community/drafts';
import { BlockedMembers } from './BlockedMembers';

const DELETION = {
  title: 'Delete your account?',
  message: 'Your posts, comments, reactions and photos are erased. Records on this device stay.',
  action: 'Delete my account',
  failure: 'Could not delete your account',
};

const UNSENT_POST = {
  title: 'Discard your unsent post?',
  message: 'Signing out removes it from this device.',
  action: 'Discard and sign out',
};

export function AccountCard() {
  const session = useSession();
  const attempt = useAttempt();
  const toast = useToast();
  const [showBlocks, setShowBlocks] = useState(false);
  if (!session) return null;

  async function leave() {
    await attempt(signOut, !isBlank(await loadDraft(session.user.id)) && UNSENT_POST);
  }

  async function erase() {
    await deleteAccount();
    toast({ text: 'Your account was deleted' });
  }

  return (
    <Card title="Community account">
      <Text tone="muted">{`Signed in as ${session.user.displayName}`}</Text>
      <Button title="Blocked members" icon="ban-outline" onPress={() => setShowBlocks(true)} />
      <Button title="Sign out" icon="log-out-outline" onPress={leave} />
      <Button
        title="Delete account"
        icon="person-remove-outline"
        kind="danger"
        onPress={() => attempt(erase, DELETION)}
      />
      {showBlocks ? (
        <CommunityProvider>
          <BlockedMembers onClose={() => setShowBlocks(false)} />
        </CommunityProvider>
      ) : null}
    </Card>
  );
}

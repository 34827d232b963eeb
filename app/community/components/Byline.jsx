import { ListRow } from '@/components/ui/ListRow';
import { MenuButton } from '@/components/ui/MenuButton';
import { useSession } from '@/context/community';
import { useToast } from '@/context/toast';
import { useAttempt } from '@/hooks/useAttempt';
import { writeMoment } from '@/src/lib/time/write';
import { capitalise } from '@/src/lib/words';
import { blockMember, deleteComment, deletePost, report } from '@/src/services/community/api';
import { refreshCommunity } from '../queries';

const DELETE = { post: deletePost, comment: deleteComment };

/** Who wrote a post or a comment (`kind`), and its menu. `onGone` follows a deletion or a block. */
export function Byline({ kind, item: { id, authorId, authorName, createdAt }, onGone }) {
  const own = useSession()?.user.id === authorId;
  const attempt = useAttempt();
  const toast = useToast();

  function removal(icon, remove, question) {
    async function task() {
      await remove();
      onGone?.();
      refreshCommunity();
    }
    return { title: question.action, icon, tone: 'alarm', onPress: () => attempt(task, question) };
  }

  async function sendReport() {
    await report({ [`${kind}Id`]: id });
    toast({ text: 'Reported to the moderators' });
  }

  const actions = [
    own &&
      removal('trash-outline', () => DELETE[kind](id), {
        title: `Delete this ${kind}?`,
        message: 'This cannot be undone.',
        action: 'Delete',
      }),
    !own && { title: 'Report', icon: 'flag-outline', onPress: () => attempt(sendReport) },
    !own &&
      removal('ban-outline', () => blockMember(authorId), {
        title: `Block ${authorName}?`,
        message: 'Neither of you will see what the other writes. You can undo this in Settings.',
        action: 'Block',
      }),
  ];

  return (
    <ListRow title={authorName} detail={capitalise(writeMoment(Date.parse(createdAt), Date.now()))}>
      <MenuButton title={`${authorName}'s ${kind}`} kind="quiet" actions={actions} />
    </ListRow>
  );
}

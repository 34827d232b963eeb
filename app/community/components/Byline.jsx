import { ListRow } from '@/components/ui/ListRow';
import { MenuButton } from '@/components/ui/MenuButton';
import { useToast } from '@/context/toast';
import { writeMoment } from '@/src/lib/time/write';
import { blockMember, deleteComment, deletePost, report } from '@/src/services/community/api';
import { useAttempt } from '../useAttempt';
import { useSession } from '../useSession';

const DELETE = { post: deletePost, comment: deleteComment };

/** Who wrote a post or a comment (`kind`), and its menu. `onGone` follows a deletion or a block. */
export function Byline({ kind, item: { id, authorId, authorName, createdAt }, onGone }) {
  const own = useSession()?.user.id === authorId;
  const attempt = useAttempt();
  const toast = useToast();

  const removal = (action, icon, task, title, message) => ({
    title: action,
    icon,
    tone: 'alarm',
    onPress: () => attempt(() => task().then(onGone), { title, message, action }),
  });
  async function sendReport() {
    await report({ [`${kind}Id`]: id });
    toast({ text: 'Reported' });
  }
  const actions = own
    ? [
        removal(
          'Delete',
          'trash-outline',
          () => DELETE[kind](id),
          `Delete this ${kind}?`,
          'This cannot be undone.',
        ),
      ]
    : [
        { title: 'Report', icon: 'flag-outline', onPress: () => attempt(sendReport) },
        removal(
          'Block',
          'ban-outline',
          () => blockMember(authorId),
          `Block ${authorName}?`,
          'You will no longer see what they write.',
        ),
      ];

  return (
    <ListRow title={authorName} detail={writeMoment(Date.parse(createdAt), Date.now())}>
      <MenuButton title={`${authorName}'s ${kind}`} kind="quiet" actions={actions} />
    </ListRow>
  );
}

import { Notice } from '@/components/ui/Notice';
import { summariseReplies } from '@/src/lib/community/replies';
import { useReplies } from '../queries';

/** One line for each of the member's posts that has replies they have not opened. */
export const Replies = ({ onOpen }) =>
  summariseReplies(useReplies()).map(({ postId, text }) => (
    <Notice key={postId} tone="accent" text={text} onPress={() => onOpen(postId)} />
  ));

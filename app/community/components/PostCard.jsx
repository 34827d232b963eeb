import { useMemo } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Text } from '@/components/ui/Text';
import { useAttempt } from '@/hooks/useAttempt';
import { setReaction } from '@/src/services/community/api';
import { photoSource } from '@/src/services/community/client';
import { showReactions } from '../queries';
import { Byline } from './Byline';
import { Photo } from './Photo';

const REACTIONS = { like: 'Like', support: 'Support', insight: 'Insight' };

export function PostCard({ post, onGone, onOpen }) {
  const attempt = useAttempt();
  const { id, photoPath, myReaction } = post;
  const source = useMemo(() => photoPath && photoSource(photoPath), [photoPath]);
  const options = Object.entries(REACTIONS).map(([value, name]) => ({
    value,
    label: `${name} ${post.reactions[value]}`,
  }));
  const react = (kind) =>
    attempt(() => setReaction(id, kind === myReaction ? null : kind).then(showReactions));

  return (
    <Card>
      <Byline kind="post" item={post} onGone={onGone} />
      {post.text ? <Text numberOfLines={onOpen && 8}>{post.text}</Text> : null}
      {source ? <Photo source={source} label={`Photo by ${post.authorName}`} /> : null}
      <Chips label="Reaction" fill options={options} value={myReaction} onChange={react} />
      {onOpen ? (
        <Button
          title={`Comments (${post.commentCount})`}
          icon="chatbubble-outline"
          kind="quiet"
          onPress={onOpen}
        />
      ) : null}
    </Card>
  );
}

import { randomUUID } from 'expo-crypto';
import { useCallback, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { MAX_COMMENT } from '@/src/lib/community/forms';
import { createComment, fetchPost } from '@/src/services/community/api';
import { Byline } from './components/Byline';
import { PostCard } from './components/PostCard';
import { RemoteStatus } from './components/RemoteStatus';
import { membersOnly } from './membersOnly';
import { useRemote } from './useRemote';

const commentOf = (text = '') => ({ id: randomUUID(), text });

function CommentForm({ postId, onSent }) {
  const [comment, setComment] = useState(commentOf);
  const [error, setError] = useState(null);

  async function send() {
    if (!comment.text.trim()) return setError('Write something first.');
    setError(null);
    try {
      await createComment(postId, comment);
    } catch ({ message }) {
      return setError(message);
    }
    setComment((typed) => (typed === comment ? commentOf() : typed));
    return onSent();
  }

  return (
    <>
      <TextField
        label="Comment"
        maxLength={MAX_COMMENT}
        value={comment.text}
        error={error}
        onChange={(text) => setComment(commentOf(text))}
      />
      <Button title="Send comment" kind="primary" onPress={send} />
    </>
  );
}

export const PostScreen = membersOnly(function Post({ route, navigation }) {
  const { postId } = route.params;
  const remote = useRemote(useCallback(() => fetchPost(postId), [postId]));
  const post = remote.data;
  const list = {
    data: post?.comments,
    renderItem: ({ item }) => (
      <Card>
        <Byline kind="comment" item={item} onGone={remote.reload} />
        <Text>{item.text}</Text>
      </Card>
    ),
  };

  return (
    <Screen
      title="Post"
      list={list}
      footer={post && <CommentForm postId={postId} onSent={remote.reload} />}
    >
      <RemoteStatus remote={remote} />
      {post ? (
        <PostCard
          post={post}
          onChange={(changed) => remote.update((old) => ({ ...old, ...changed }))}
          onGone={() => navigation.goBack()}
        />
      ) : null}
    </Screen>
  );
});

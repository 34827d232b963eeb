import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListScreen } from '@/components/ui/ListScreen';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Byline } from './components/Byline';
import { CommentForm } from './components/CommentForm';
import { FirstPageStatus, NextPage } from './components/paging';
import { PostCard } from './components/PostCard';
import { membersOnly } from './membersOnly';
import { confirmReplies, useReplies, useThread } from './queries';
import { useScrollToComment } from './useScrollToComment';

const renderComment = ({ item }) => (
  <Card>
    <Byline kind="comment" item={item} />
    <Text>{item.text}</Text>
  </Card>
);

export const PostScreen = membersOnly(function Post({ route, navigation, user }) {
  const { postId } = route.params;
  const thread = useThread(postId);
  const { data: post, error } = thread;
  const { reveal, listProps } = useScrollToComment(post?.comments);
  const unread = useReplies().some((reply) => reply.postId === postId);
  const isSeen = useIsFocused() && thread.isSuccess && !thread.isFetching;

  useEffect(() => {
    if (unread && isSeen) confirmReplies(postId);
  }, [unread, isSeen, postId]);

  // The backend turns down an id that it could never have given out.
  if ([400, 404].includes(error?.status)) {
    return (
      <Screen title="Post">
        <EmptyState
          icon="chatbubble-outline"
          title="This post is not here"
          text="It may have been deleted."
          action={{ title: 'Go to the feed', onPress: () => navigation.popTo('Community') }}
        />
      </Screen>
    );
  }

  return (
    <ListScreen
      title="Post"
      list={{ data: post?.comments, renderItem: renderComment, ...listProps }}
      footer={post && <CommentForm postId={postId} authorId={user.id} onSent={reveal} />}
    >
      <FirstPageStatus query={thread} />
      {post ? (
        <>
          <PostCard post={post} onGone={navigation.goBack} />
          <Text variant="heading" level={2}>
            {post.comments.length ? 'Comments' : 'No comments yet'}
          </Text>
          <NextPage query={thread} title="Show earlier comments" />
        </>
      ) : null}
    </ListScreen>
  );
});

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { fetchFeed } from '@/src/services/community/api';
import { Composer } from './components/Composer';
import { PostCard } from './components/PostCard';
import { RemoteStatus } from './components/RemoteStatus';
import { membersOnly } from './membersOnly';
import { useAttempt } from './useAttempt';
import { useRemote } from './useRemote';

export const FeedScreen = membersOnly(function Feed({ user, navigation }) {
  const feed = useRemote(fetchFeed);
  const attempt = useAttempt();
  const { posts, nextCursor } = feed.data ?? {};

  async function showOlder() {
    const page = await fetchFeed(nextCursor);
    feed.update((old) =>
      old.nextCursor === nextCursor ? { ...page, posts: [...old.posts, ...page.posts] } : old,
    );
  }
  const replace = (post) =>
    feed.update((old) => ({
      ...old,
      posts: old.posts.map((each) => (each.id === post.id ? post : each)),
    }));

  const list = {
    data: posts,
    renderItem: ({ item }) => (
      <PostCard
        post={item}
        onChange={replace}
        onGone={feed.reload}
        onOpen={() => navigation.push('Post', { postId: item.id })}
      />
    ),
    ListFooterComponent: nextCursor ? (
      <Button title="Show older posts" onPress={() => attempt(showOlder)} />
    ) : null,
  };

  return (
    <Screen
      title="Community"
      list={list}
      action={<Button icon="refresh" label="Refresh" kind="quiet" onPress={feed.reload} />}
    >
      <Composer user={user} onPosted={feed.reload} />
      <RemoteStatus remote={feed} />
      {posts?.length === 0 ? (
        <EmptyState icon="people-outline" title="No posts yet" text="Write the first one above." />
      ) : null}
    </Screen>
  );
});

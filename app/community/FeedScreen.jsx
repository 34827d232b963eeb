import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListScreen } from '@/components/ui/ListScreen';
import { Composer } from './components/Composer';
import { FirstPageStatus, NextPage } from './components/paging';
import { PostCard } from './components/PostCard';
import { Replies } from './components/Replies';
import { membersOnly } from './membersOnly';
import { useFeed } from './queries';

export const FeedScreen = membersOnly(function Feed({ user, navigation }) {
  const feed = useFeed();
  const open = (postId) => navigation.push('Post', { postId });

  const list = {
    data: feed.data,
    renderItem: ({ item }) => <PostCard post={item} onOpen={() => open(item.id)} />,
    ListFooterComponent: <NextPage query={feed} title="Show older posts" />,
    onEndReached: () => feed.hasNextPage && !feed.isFetching && !feed.error && feed.fetchNextPage(),
    onRefresh: feed.refetch,
    refreshing: false,
  };

  return (
    <ListScreen
      title="Community"
      list={list}
      action={
        <Button
          icon="refresh"
          label="Refresh"
          kind="quiet"
          disabled={feed.isFetching}
          onPress={feed.refetch}
        />
      }
    >
      <Replies onOpen={open} />
      <Composer user={user} posts={feed.data} />
      <FirstPageStatus query={feed} />
      {feed.isSuccess && feed.data.length === 0 ? (
        <EmptyState icon="people-outline" title="No posts yet" text="Write the first one above." />
      ) : null}
    </ListScreen>
  );
});

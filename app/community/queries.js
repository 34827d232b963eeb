import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { communityCache } from '@/context/community';
import { confirmPushes, fetchFeed, fetchPost } from '@/src/services/community/api';
import { fetchReplies } from '@/src/services/community/replies';

const FEED = ['posts', 'feed'];
const REPLIES = ['replies'];
const NONE = [];
const threadKey = (postId) => ['posts', 'thread', postId];

export const useFeed = () =>
  useInfiniteQuery({
    queryKey: FEED,
    queryFn: ({ pageParam }) => fetchFeed(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.posts),
  });

export const useThread = (postId) =>
  useInfiniteQuery({
    queryKey: threadKey(postId),
    queryFn: ({ pageParam }) => fetchPost(postId, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.earlierCursor,
    select: ({ pages }) => ({
      ...pages[0],
      comments: [...pages].reverse().flatMap((page) => page.comments),
    }),
  });

/** The pushes whose post the member has not opened yet, newest first. */
export const useReplies = (options) =>
  useQuery({ queryKey: REPLIES, queryFn: fetchReplies, ...options }).data ?? NONE;

export const refreshPosts = () => communityCache().invalidateQueries({ queryKey: ['posts'] });

/** A block or a deletion takes waiting replies with it, so they are fetched again too. */
export const refreshCommunity = () =>
  Promise.all([refreshPosts(), communityCache().invalidateQueries({ queryKey: REPLIES })]);

/** Shows a post's reactions as the backend last sent them, wherever it is on screen. */
export function showReactions({ id, reactions, myReaction }) {
  const update = (post) => (post.id === id ? { ...post, reactions, myReaction } : post);
  const updatePages = (key, updatePage) =>
    communityCache().setQueryData(
      key,
      (old) => old && { ...old, pages: old.pages.map(updatePage) },
    );
  updatePages(threadKey(id), update);
  updatePages(FEED, (page) => ({ ...page, posts: page.posts.map(update) }));
}

/** Tells the backend that a post's replies were seen. If it does not hear, it sends them again. */
export async function confirmReplies(postId) {
  const cache = communityCache();
  const replies = cache.getQueryData(REPLIES) ?? NONE;
  const ids = replies.filter((reply) => reply.postId === postId).map(({ id }) => id);
  if (ids.length === 0) return;
  const unlist = () =>
    cache.setQueryData(REPLIES, (old) => old?.filter(({ id }) => !ids.includes(id)));
  unlist();
  await confirmPushes(ids).catch(() => {});
  // A fetch that began before the backend heard would bring them back.
  await cache.cancelQueries({ queryKey: REPLIES });
  unlist();
}

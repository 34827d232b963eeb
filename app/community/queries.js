import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { communityCache } from '@/context/community';
import { fetchFeed, fetchPost } from '@/src/services/community/api';

const FEED = ['posts', 'feed'];
const REPLIES = ['replies'];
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
export const useReplies = () =>
  useQuery({ queryKey: REPLIES, queryFn: () => [], enabled: false }).data ?? [];

/** Keeps the feed, open posts and waiting replies in step with what has happened. */
export function useCommunityCache() {
  const cache = communityCache();
  return useMemo(() => {
    cache.setQueryDefaults(REPLIES, { gcTime: Infinity });
    const refresh = () => cache.invalidateQueries({ queryKey: ['posts'] });
    const updatePages = (key, update) =>
      cache.setQueryData(key, (old) => old && { ...old, pages: old.pages.map(update) });
    return {
      refresh,
      /** Shows a post's reactions as the backend last sent them, wherever it is on screen. */
      showReactions({ id, reactions, myReaction }) {
        const update = (post) => (post.id === id ? { ...post, reactions, myReaction } : post);
        updatePages(threadKey(id), update);
        updatePages(FEED, (page) => ({ ...page, posts: page.posts.map(update) }));
      },
      addReplies(pushes) {
        cache.setQueryData(REPLIES, (old = []) => [...[...pushes].reverse(), ...old]);
        refresh();
      },
      clearReplies: (postId) =>
        cache.setQueryData(REPLIES, (old) => old?.filter((reply) => reply.postId !== postId)),
    };
  }, [cache]);
}

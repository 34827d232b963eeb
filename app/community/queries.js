import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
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
  useQuery({ queryKey: threadKey(postId), queryFn: () => fetchPost(postId) });

/** The pushes whose post the member has not opened yet, newest first. */
export const useReplies = () =>
  useQuery({ queryKey: REPLIES, queryFn: () => [], enabled: false }).data ?? [];

/** Keeps the feed, open posts and waiting replies in step with what has happened. */
export function useCommunityCache() {
  const cache = useQueryClient();
  return useMemo(() => {
    cache.setQueryDefaults(REPLIES, { gcTime: Infinity });
    const refresh = () => cache.invalidateQueries({ queryKey: ['posts'] });
    return {
      refresh,
      /** Shows a post as the backend last sent it, wherever it is on screen. */
      replacePost(post) {
        const replace = (old) => (old.id === post.id ? post : old);
        cache.setQueryData(threadKey(post.id), post);
        cache.setQueryData(FEED, (feed) => {
          const pages = feed?.pages.map((page) => ({ ...page, posts: page.posts.map(replace) }));
          return feed && { ...feed, pages };
        });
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

import { useCallback, useEffect, useRef } from 'react';

// A comment that is whole on screen also counts, however short it is.
const IN_VIEW = { viewAreaCoveragePercentThreshold: 50 };

/**
 * Gives the props of a list of comments, and `reveal(id)` for the one about to join its end. The
 * list draws only what is near, so it is followed as it grows until that comment is in view.
 */
export function useScrollToComment(comments) {
  const ref = useRef(null);
  const awaitedId = useRef(null);

  const onViewableItemsChanged = useCallback(({ viewableItems }) => {
    if (viewableItems.some(({ item }) => item.id === awaitedId.current)) awaitedId.current = null;
  }, []);

  function follow() {
    if (awaitedId.current) ref.current?.getScrollResponder().scrollToEnd({ animated: false });
  }

  // A comment that joins beyond what is drawn does not change the list's size.
  useEffect(follow, [comments]);

  return {
    reveal: (id) => (awaitedId.current = id),
    listProps: {
      ref,
      viewabilityConfig: IN_VIEW,
      onViewableItemsChanged,
      onScrollBeginDrag: () => (awaitedId.current = null),
      onContentSizeChange: follow,
    },
  };
}

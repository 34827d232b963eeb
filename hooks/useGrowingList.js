import { useState } from 'react';

/** FlatList props that read `newest(count)` a little at a time, as the user scrolls. */
export function useGrowingList(newest, step = 50) {
  const [count, setCount] = useState(step);
  const data = newest(count);
  return {
    data,
    onEndReachedThreshold: 2,
    onEndReached: () => data.length === count && setCount(count + step),
  };
}

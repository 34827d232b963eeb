import { useState } from 'react';

const STEP = 50;

/** FlatList props that read `newest(count)` a little at a time, as the user scrolls. */
export function useGrowingList(newest) {
  const [count, setCount] = useState(STEP);
  const data = newest(count);
  return {
    data,
    onEndReachedThreshold: 2,
    onEndReached: () => data.length === count && setCount(count + STEP),
  };
}

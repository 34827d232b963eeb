import { useState } from 'react';

/** Gives [unfolded, toggle] for a part that opens on request, and that `forceOpen` holds open. */
export function useUnfolded(forceOpen) {
  const [unfolded, setUnfolded] = useState(false);
  if (forceOpen && !unfolded) setUnfolded(true);
  return [unfolded, () => setUnfolded(!unfolded)];
}

import { useEffect, useState } from 'react';
import { describeMissingColumn, planImport } from '@/src/lib/transfer/plan';

// The screen is given a turn after about a frame's worth of reading.
const SLICE_MS = 16;

/**
 * Plans an import a slice at a time. It gives the latest `plan`, which is that of earlier answers
 * until `isCurrent`, and the `share` of the file that has been read.
 */
export function useImportPlan({ state, sheet, match, answers, isPaused }) {
  const [share, setShare] = useState(0);
  const [latest, setLatest] = useState({});

  useEffect(() => {
    if (isPaused || describeMissingColumn(match)) return undefined;
    const steps = planImport({ state, sheet, match, answers, now: Date.now() });
    let timer = setTimeout(function readSlice() {
      const until = performance.now() + SLICE_MS;
      let step = steps.next();
      while (!step.done && step.value < 1 && performance.now() < until) step = steps.next();
      if (step.done) return setLatest({ plan: step.value, match, answers });
      timer = setTimeout(readSlice);
      return setShare(step.value);
    });
    return () => clearTimeout(timer);
  }, [state, sheet, match, answers, isPaused]);

  const isCurrent = latest.match === match && latest.answers === answers;
  return { plan: latest.plan, isCurrent, share };
}

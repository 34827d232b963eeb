import { useEffect, useState } from 'react';
import { useStore } from '@/context/data';
import { onOtherTabWrite } from '@/src/services/other-tabs';

// Checking years of history can wait until the first screen has drawn.
const VERIFY_AFTER_MS = 400;

/** Opens the saved data and follows other tabs. It answers {opened, failure, retry}. */
export function useOpenStore() {
  const store = useStore();
  const [outcome, setOutcome] = useState({ opened: false, failure: null });
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let timer;
    const fail = (failure) => setOutcome({ opened: false, failure });
    store.open().then(() => {
      setOutcome({ opened: true, failure: null });
      timer = setTimeout(() => store.verify().catch(fail), VERIFY_AFTER_MS);
    }, fail);
    const stopFollowing = onOtherTabWrite(() => store.refresh().catch(fail));
    return () => {
      clearTimeout(timer);
      stopFollowing();
    };
  }, [store, attempt]);

  function retry() {
    setOutcome({ opened: false, failure: null });
    setAttempt((count) => count + 1);
  }

  return { ...outcome, retry };
}

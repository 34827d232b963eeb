// Another tab sees a write to localStorage only a moment later, so a claim outlasts its write.
const CLAIM_HOLD_MS = 5000;
const RETRY_MS = 25;

const wait = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** Runs `write` and answers true, unless another tab has claimed this revision of the data. */
export function claimRevision(revision, write) {
  // Browsers offer locks only on HTTPS and localhost.
  if (!navigator.locks) return write().then(() => true);
  return new Promise((resolve, reject) => {
    const whileClaimed = async (lock) => {
      if (!lock) return resolve(wait(RETRY_MS).then(() => false));
      await write();
      resolve(true);
      return wait(CLAIM_HOLD_MS);
    };
    navigator.locks
      .request(`tracker-revision-${revision}`, { ifAvailable: true }, whileClaimed)
      .catch(reject);
  });
}

export function onOtherTabWrite(listener) {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

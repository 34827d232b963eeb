// Another tab sees a write to localStorage only a moment later, so a claim outlasts its write.
const CLAIM_HOLD_MS = 5000;
const RETRY_MS = 25;
const CLAIMS_KEPT = 100;

const wait = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

function underLock(revision, write) {
  return new Promise((resolve, reject) => {
    const whileClaimed = async (lock) => {
      resolve(Boolean(lock) && (await write()));
      if (lock) await wait(CLAIM_HOLD_MS);
    };
    navigator.locks
      .request(`tracker-revision-${revision}`, { ifAvailable: true }, whileClaimed)
      .catch(reject);
  });
}

const outcomeOf = (request) =>
  new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

/** Browsers run one IndexedDB write at a time across tabs, so only one tab finds a claim free. */
async function underLease(revision, write) {
  const opening = indexedDB.open('tracker-claims');
  opening.onupgradeneeded = () => opening.result.createObjectStore('claims');
  const database = await outcomeOf(opening);
  const claims = () => database.transaction('claims', 'readwrite').objectStore('claims');
  try {
    const store = claims();
    const claimedAt = await outcomeOf(store.get(revision));
    if (Math.abs(Date.now() - claimedAt) < CLAIM_HOLD_MS) return false;
    store.delete(IDBKeyRange.upperBound(revision - CLAIMS_KEPT));
    await outcomeOf(store.put(Date.now(), revision));
    return await write().catch((error) => {
      claims().delete(revision);
      throw error;
    });
  } finally {
    database.close();
  }
}

/** Answers as `write` does, or false if another tab has claimed this revision of the data. */
export async function claimRevision(revision, write) {
  // Browsers offer locks only on HTTPS and localhost.
  const written = await (navigator.locks ? underLock : underLease)(revision, write);
  if (!written) await wait(RETRY_MS);
  return written;
}

export function onOtherTabWrite(listener) {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

import { FailedSave, isStorageFull } from '../errors';
import { TABLE_NAMES } from '../schema';
import { isBlank } from '../state';
import { KEY_PREFIX, parseKey, RESERVE_KEY, ROOT_KEY } from './keys';
import { isUpgraded, pageKeysOf } from './root';

// A commit needs room for the old pages and the new ones at once, even when it deletes a record.
// This much is held back, and lent to a commit when storage is full.
const RESERVE_LENGTH = 60_000;

// Keys are not counted, and a revision in them can gain a digit.
const KEY_ALLOWANCE = 100;

const ignore = () => {};

const holdBack = (storage, extra = 0) =>
  storage.setItem(RESERVE_KEY, ' '.repeat(RESERVE_LENGTH + extra));

export const ownKeys = async (storage) =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));

/**
 * Removes pages that the root no longer lists, or that an interrupted commit left, and refills the
 * reserve.
 */
async function sweep(storage, { state, root, pageKeys = pageKeysOf(root) }) {
  const keys = await ownKeys(storage);
  const kept = new Set([...pageKeys, ...(root.setAside ?? [])]);
  // A later revision may be another tab's commit in progress.
  const dead = keys.filter((key) => !kept.has(key) && parseKey(key)?.revision <= root.revision);
  const [hasReserve, needsReserve] = [keys.includes(RESERVE_KEY), !isBlank(state)];
  if (hasReserve && !needsReserve) dead.push(RESERVE_KEY);
  if (dead.length) await storage.multiRemove(dead);
  if (needsReserve && !hasReserve) await holdBack(storage);
}

/**
 * Clears up after a snapshot: only the `replaced` keys, if those are known to be all that is left.
 * It answers whether that worked. If not, the commit stands, and the next one or start tidies again.
 */
export async function tidy(storage, snapshot, replaced) {
  try {
    if (!replaced) await sweep(storage, snapshot);
    else if (replaced.length) await storage.multiRemove(replaced);
    return true;
  } catch {
    return false;
  }
}

/**
 * Writes the pages, then the root. After an error nothing is read back to see what landed, because
 * iOS answers from memory with the value that it failed to write. The old root is put back instead.
 */
async function writeOnce(storage, before, { after, writes }) {
  // An earlier try at this revision may have died and left other pages, which take up room.
  const isOfRevision = (key) => parseKey(key)?.revision === after.root.revision;
  const dropPages = async () => storage.multiRemove((await ownKeys(storage)).filter(isOfRevision));
  const putRootBack = () =>
    before.rootText === null
      ? storage.multiRemove([ROOT_KEY])
      : storage.setItem(ROOT_KEY, before.rootText);
  let isRootTouched = false;
  try {
    if (writes.length) await storage.multiSet(writes);
    isRootTouched = true;
    await storage.setItem(ROOT_KEY, after.rootText);
  } catch (error) {
    // The new pages stay unless the old root is surely the one in storage.
    await (isRootTouched ? putRootBack() : Promise.resolve())
      .then(() => writes.length && dropPages())
      .catch(ignore);
    throw error;
  }
}

function sizeOf({ root, rootText }) {
  const entries = Object.values(root.tables).flatMap(Object.values);
  return entries.reduce((size, [, , length]) => size + length, rootText?.length ?? 0);
}

/** The room that a commit must find beside the reserve. A deletion or a repair needs none. */
function growthOf(before, { after, isRepair }) {
  const deletes = TABLE_NAMES.some((name) => after.state[name].size < before.state[name].size);
  return deletes || isRepair ? 0 : sizeOf(after) - sizeOf(before);
}

async function writeWithReserve(storage, before, plan, growth) {
  // What a commit adds must fit beside the reserve, or the next deletion would find none.
  if (growth > 0) await holdBack(storage, growth + KEY_ALLOWANCE);
  await storage.multiRemove([RESERVE_KEY]);
  await writeOnce(storage, before, plan).catch(async (error) => {
    await holdBack(storage).catch(ignore);
    throw error;
  });
}

/**
 * Makes a planned commit take effect, and answers whether it borrowed the reserve. Otherwise it
 * throws FailedSave, with storage as it was.
 */
export async function writeCommit(storage, before, plan) {
  async function borrow(error) {
    const growth = growthOf(before, plan);
    if (!isStorageFull(error) || growth > RESERVE_LENGTH) throw error;
    await writeWithReserve(storage, before, plan, growth);
    return true;
  }
  try {
    return await writeOnce(storage, before, plan).then(() => false, borrow);
  } catch (error) {
    const replacesAll =
      !isUpgraded(before.root) ||
      TABLE_NAMES.every((name) => before.state[name] !== plan.after.state[name]);
    throw new FailedSave(error, { replacesAll });
  }
}

import { parseKey, RESERVE_KEY, ROOT_KEY } from './disk/keys';
import { isUpgraded } from './disk/root';
import { blankSnapshot, planCommit, readSnapshot } from './disk/snapshot';
import { ownKeys, tidy, writeCommit } from './disk/write';
import { DamagedData } from './errors';
import { movePages, movesIn, planListing } from './rescue/move-pages';
import { planRepair, survey } from './rescue/repair';
import { salvage } from './rescue/salvage';
import { TABLE_NAMES } from './schema';
import { checkChanges } from './write-checks';

const ignore = () => {};

/**
 * The saved data. `storage` is AsyncStorage. `claimRevision(n, write)` answers as `write`
 * does, or false without running it if another browser tab is writing that revision.
 */
export function createStore({ storage, claimRevision, clock = () => Date.now() }) {
  // No text in storage equals this one, so nothing is written before storage has been read.
  let current = { ...blankSnapshot(), rootText: undefined };
  // Whether storage is known to hold its reserve, and no page that the root does not list.
  let isTidy = false;
  let queue = Promise.resolve();
  const listeners = new Set();

  function inTurn(task) {
    const outcome = queue.then(task);
    queue = outcome.catch(ignore);
    return outcome;
  }

  function show(snapshot) {
    current = snapshot;
    listeners.forEach((listener) => listener());
  }

  const readRoot = async () => (await storage.getItem(ROOT_KEY)) ?? null;

  async function dump() {
    const keys = (await ownKeys(storage)).filter((key) => key !== RESERVE_KEY);
    return Object.fromEntries(await storage.multiGet(keys));
  }

  async function load(rootText) {
    if (rootText !== null) return readSnapshot(storage, rootText);
    // Only the very first commit can leave pages without a root.
    const keys = await ownKeys(storage);
    if (keys.some((key) => parseKey(key)?.revision > 1)) throw new DamagedData();
    return blankSnapshot();
  }

  async function refresh() {
    const rootText = await readRoot();
    if (rootText === current.rootText) return;
    try {
      show(await load(rootText));
    } catch (error) {
      // Another tab may have replaced the pages in the middle of the read.
      if ((await readRoot()) === rootText) throw error;
      await refresh();
    }
  }

  /** Answers false, having written nothing, if another tab has saved since `before` was read. */
  const write = (before, plan) =>
    claimRevision(plan.after.root.revision, async () => {
      if ((await readRoot()) !== before.rootText) return false;
      const wasTidy = isTidy;
      isTidy = false;
      const hasBorrowed = await writeCommit(storage, before, plan);
      if (isUpgraded(plan.after.root)) show(plan.after);
      isTidy = await tidy(storage, plan.after, wasTidy && !hasBorrowed ? plan.replaced : null);
      return true;
    });

  async function commit(action, input) {
    await refresh();
    const before = current;
    const { result, ...changes } = action(before.state, input, clock());
    const isSame = Object.keys(changes).every((name) => changes[name] === before.state[name]);
    if (isSame) return { result, undo: null };

    const state = { ...before.state, ...changes };
    checkChanges(before.state, state);
    if (!(await write(before, planCommit(before, state)))) return commit(action, input);
    return { result, undo: { before: before.state, after: state } };
  }

  async function repair() {
    const found = survey(await dump());
    // A repair that was cut short may have left the pages that it replaced.
    if (found.root?.isUpgrading) await tidy(storage, found);
    const { before, plan } = planListing(found) ?? planRepair(found, clock());
    const isWritten = await write(before, plan).catch(async (error) => {
      const moves = error.lacksRoom ? movesIn(found) : [];
      if (!moves.length) throw error;
      await movePages(found, moves, write);
    });
    if (!isWritten || !isUpgraded(plan.after.root)) await repair();
  }

  async function settle() {
    isTidy = await tidy(storage, current);
    if (isUpgraded(current.root)) return;
    // A repair loses nothing of a whole store, and it can make room as it goes.
    await write(current, planCommit(current, current.state)).catch((error) =>
      error.lacksRoom ? repair() : Promise.reject(error),
    );
  }

  async function open() {
    await refresh();
    // If an upgrade cannot be written now, the old store is still whole and the next commit tries.
    inTurn(settle).catch(ignore);
  }

  return {
    open: () => inTurn(open),
    /** Picks up what another tab saved. */
    refresh: () => inTurn(refresh),
    /**
     * Saves the changes from `action(state, input, now)` as a whole. It answers the action's
     * `result`, and the `undo` that `undoChange` takes, which is null if nothing changed.
     */
    commit: (action, input) => inTurn(() => commit(action, input)),
    /** The same, where only the result matters. */
    run: async (action, input) => (await inTurn(() => commit(action, input))).result,
    getState: () => current.state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /**
     * Fails with DamagedData if any page fails its checksum. A page is also checked before its first
     * use, so this can wait until the first screen has drawn.
     */
    async verify() {
      for (const name of TABLE_NAMES) current.state[name].pages.forEach((page) => page.verify());
    },
    /** What `repair` would give up. It changes nothing. */
    findLosses: () => inTurn(async () => salvage(await dump()).losses),
    /** Sets what is damaged aside, and carries on with the rest. */
    repair: () => inTurn(repair),
    hasSetAside: () => Boolean(current.root.setAside?.length),
    /** Everything in storage exactly as it lies, for the rescue file. */
    dump: () => inTurn(dump),
  };
}

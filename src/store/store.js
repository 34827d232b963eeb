import { FailedSave, UnreadableData } from './errors';
import { checkChanges } from './integrity';
import {
  blankSnapshot,
  KEY_PREFIX,
  planCommit,
  readSnapshot,
  revisionOfKey,
  ROOT_KEY,
} from './snapshot';

const ignore = () => {};

/**
 * The saved data. `storage` is AsyncStorage. `claimRevision(n, write)` answers as `write`
 * does, or false without running it if another browser tab is writing that revision.
 */
export function createStore({ storage, claimRevision, clock = () => Date.now() }) {
  let current = blankSnapshot();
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

  const ownKeys = async () => (await storage.getAllKeys()).filter((k) => k.startsWith(KEY_PREFIX));
  const readRoot = async () => (await storage.getItem(ROOT_KEY)) ?? null;

  async function refresh() {
    const rootText = await readRoot();
    if (rootText === current.rootText) return;
    try {
      show(rootText === null ? blankSnapshot() : await readSnapshot(storage, rootText));
    } catch (error) {
      // Another tab may have replaced the pages in the middle of the read.
      if ((await readRoot()) === rootText) throw error;
      await refresh();
    }
  }

  /** Removes pages that the root no longer lists, or that an interrupted commit left behind. */
  async function sweep(upToRevision) {
    const keys = await ownKeys();
    if (keys.length === current.pageKeys.length + 1 && current.rootText) return;
    const live = new Set(current.pageKeys);
    const dead = keys.filter((k) => !live.has(k) && revisionOfKey(k) <= upToRevision);
    if (dead.length) await storage.multiRemove(dead);
  }

  /** Answers false, having written nothing, if another tab has saved since `before` was read. */
  async function write(before, { after, writes }) {
    if ((await readRoot()) !== before.rootText) return false;
    // The outcome stands whether or not this works: the next commit or start sweeps again.
    const tidy = () => sweep(after.root.revision).catch(ignore);
    try {
      if (writes.length) await storage.multiSet(writes);
      await storage.setItem(ROOT_KEY, after.rootText);
      show(after);
      await tidy();
    } catch (error) {
      // Storage has the last word on whether the root landed, and so on which pages are dead.
      await refresh().then(tidy, ignore);
      if (current.rootText !== after.rootText) throw new FailedSave(error);
    }
    return true;
  }

  async function commit(action, input) {
    await refresh();
    const before = current;
    const { result, ...changes } = action(before.state, input, clock());
    const isSame = Object.keys(changes).every((name) => changes[name] === before.state[name]);
    if (isSame) return { result, undo: null };

    const state = { ...before.state, ...changes };
    checkChanges(before.state, state);
    const plan = planCommit(before, state);
    const committed = await claimRevision(plan.after.root.revision, () => write(before, plan));
    if (!committed) return commit(action, input);
    return { result, undo: { before: before.state, after: plan.after.state } };
  }

  async function open() {
    await refresh();
    // Only the very first commit can leave pages without a root.
    const rootLost = !current.rootText && (await ownKeys()).some((k) => revisionOfKey(k) > 1);
    if (rootLost) throw new UnreadableData();
    inTurn(() => sweep(current.root.revision)).catch(ignore);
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
    /** Everything in storage exactly as it lies, for when it cannot be read. */
    dump: async () => Object.fromEntries(await storage.multiGet(await ownKeys())),
  };
}

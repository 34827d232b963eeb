import { layOut, parseKey, ROOT_KEY } from '../disk/keys';
import { planCommit } from '../disk/snapshot';
import { byTable, FORMAT_VERSION } from '../schema';
import { withRemindersRebuilt } from './reminders';
import { salvage } from './salvage';

const entryOf = ({ entry: [revision, pieces], page }) => [
  revision,
  pieces,
  page.text.length,
  ...page.facts,
];

/**
 * All that `salvage` finds, with what the next root follows on from: the `rootText`, the last
 * `revision` in use, the `rootCopy` to write of a damaged root, and the keys to `setAside` so
 * that they are not swept up.
 */
export function survey(values) {
  const found = salvage(values);
  const { root, pages } = found;
  const rootText = values[ROOT_KEY] ?? null;
  const pageKeys = Object.keys(values).filter(parseKey);
  const isRootChecked = root?.version === FORMAT_VERSION;
  // After a checked root, a later revision is a commit that died, and the next one clears it away.
  const unlisted = isRootChecked ? [] : pageKeys.map((key) => parseKey(key).revision);
  const revision = Math.max(root?.revision ?? 0, ...unlisted);

  const keysWhere = (test) => new Set(pages.filter(test).flatMap(({ keys }) => keys));
  const [damaged, whole] = [keysWhere((p) => p.isDamaged), keysWhere((p) => !p.isDamaged)];
  // Without a checked root to tell a dead page from a live one, all that was not used is kept too.
  const isKept = (key) =>
    isRootChecked ? damaged.has(key) || root.setAside?.includes(key) : !whole.has(key);
  const rootCopy = !root && rootText ? layOut('root', 'damaged', revision + 1, rootText).pairs : [];
  const setAside = [...pageKeys.filter(isKept), ...rootCopy.map(([key]) => key)];
  return { ...found, rootText, revision, rootCopy, setAside };
}

/**
 * The commit that carries on with what a `survey` found. Whole pages stay where they are, and so do
 * damaged ones, which the new root lists as set aside.
 */
export function planRepair(found, now) {
  const { state, stored, losses, rootText, revision, rootCopy, setAside, pages } = found;
  const tables = byTable((table) => {
    const intact = pages.filter((found) => found.table === table && found.page);
    return Object.fromEntries(intact.map((found) => [found.name, entryOf(found)]));
  });
  const before = {
    state: stored,
    rootText,
    root: { version: FORMAT_VERSION, revision, tables, setAside },
  };
  const { after, writes } = planCommit(before, withRemindersRebuilt(state, losses, now));
  return { before, plan: { after, writes: [...rootCopy, ...writes], isRepair: true } };
}

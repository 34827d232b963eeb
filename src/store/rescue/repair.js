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
 * The commit that carries on with what `salvage` can read. Whole pages stay where they are, and so
 * do damaged ones: the new root lists those as set aside, which keeps them from being swept up.
 */
export function planRepair(values, now) {
  const { state, stored, losses, root, pages } = salvage(values);
  const rootText = values[ROOT_KEY] ?? null;
  const pageKeys = Object.keys(values).filter(parseKey);
  const revision = Math.max(root?.revision ?? 0, ...pageKeys.map((key) => parseKey(key).revision));

  const keysWhere = (test) => new Set(pages.filter(test).flatMap(({ keys }) => keys));
  const [damaged, whole] = [keysWhere((p) => p.isDamaged), keysWhere((p) => !p.isDamaged)];
  // Without a checked root to tell a dead page from a live one, all that was not used is kept too.
  const isRootChecked = root?.version === FORMAT_VERSION;
  const isKept = (key) =>
    isRootChecked ? damaged.has(key) || root.setAside?.includes(key) : !whole.has(key);
  const rootCopy = !root && rootText ? layOut('root', 'damaged', revision + 1, rootText).pairs : [];
  const setAside = [...pageKeys.filter(isKept), ...rootCopy.map(([key]) => key)];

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
  return { before, plan: { after, writes: [...rootCopy, ...writes] } };
}

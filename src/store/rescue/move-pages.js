import { layOut } from '../disk/keys';
import { snapshotOf } from '../disk/snapshot';
import { byTable, FORMAT_VERSION } from '../schema';

/*
 * A version 1 store that storage cannot hold twice is upgraded a few pages at a time. Each step is
 * a commit that swaps pages for ones with the same records, so the store is whole between any two.
 */

const idsOf = (records) => String(records.map(({ id }) => id).sort());

const isOld = ({ page, records }) => records && !page;

/** The listed old pages that a page of the state can replace, from the one that frees most room. */
export const movesIn = ({ root, pages, state }) =>
  (root ? pages : [])
    .filter((found) => isOld(found) && !found.isDamaged)
    .map((old) => ({ ...old, page: state[old.table].pages.get(old.name) }))
    .filter(({ page, records }) => page && idsOf(page.records) === idsOf(records))
    .map((move) => ({ ...move, growth: move.page.text.length - move.text.length }))
    .sort((a, b) => a.growth - b.growth);

const halfway = (state, root) =>
  snapshotOf(state, {
    version: FORMAT_VERSION,
    settings: state.settings,
    ...root,
    isUpgrading: true,
  });

/**
 * Old pages with no checked root get one that lists them as they lie, before anything else is written.
 * Otherwise the copies left by a repair that was cut short could not be told from them, and would
 * take up the room for good. Null for any other store.
 */
export function planListing({ state, root, rootText, rootCopy, revision, setAside, pages }) {
  if (root?.version === FORMAT_VERSION || !pages.some(isOld)) return null;
  const entryOf = ({ name, entry, text }) => [name, root ? entry : [...entry, text.length]];
  const tables = byTable((name) =>
    Object.fromEntries(pages.filter(({ table }) => table === name).map(entryOf)),
  );
  const after = halfway(state, { revision: revision + 1, tables, setAside });
  const before = { state, rootText, root: { revision, tables } };
  return { before, plan: { after, writes: rootCopy, isRepair: true } };
}

function planStep({ state, root }, moves) {
  const revision = root.revision + 1;
  const tables = { ...root.tables };
  const writes = moves.flatMap(({ table, name, page }) => {
    const { entry, pairs } = layOut(table, name, revision, page.text);
    tables[table] = { ...tables[table], [name]: entry };
    return pairs;
  });
  const after = halfway(state, { revision, tables, setAside: root.setAside });
  return { after, writes, isRepair: true };
}

/** Makes these moves in what a `survey` found. It stops if another tab has saved meanwhile. */
export async function movePages(found, moves, write) {
  const { state, root, rootText, revision, setAside } = found;
  let before = { state, rootText, root: { ...root, revision, setAside } };
  let [done, count] = [0, moves.length];
  while (done < moves.length) {
    const plan = planStep(before, moves.slice(done, done + count));
    try {
      if (!(await write(before, plan))) return;
      done += count;
      before = plan.after;
    } catch (error) {
      if (count === 1 || !error.lacksRoom) throw error;
      count = Math.ceil(count / 2);
    }
  }
}

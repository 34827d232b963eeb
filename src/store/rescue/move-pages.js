import { layOut } from '../disk/keys';
import { snapshotOf } from '../disk/snapshot';
import { byTable, FORMAT_VERSION } from '../schema';

/*
 * A version 1 store that storage cannot hold twice is upgraded a few pages at a time. Each step is
 * a commit that swaps pages for ones with the same records, so the store is whole between any two.
 */

const idsOf = (records) => String(records.map(({ id }) => id).sort());

/** The old pages that a page of the state can replace, from the one that frees most room. */
export const movesIn = ({ pages, state }) =>
  pages
    .filter(({ page, records, isDamaged }) => records && !page && !isDamaged)
    .map((old) => ({ ...old, page: state[old.table].pages.get(old.name) }))
    .filter(({ page, records }) => page && idsOf(page.records) === idsOf(records))
    .map((move) => ({ ...move, growth: move.page.text.length - move.text.length }))
    .sort((a, b) => a.growth - b.growth);

/** The pages that were found, as the root that is lost would have listed them. */
const listOf = (pages) =>
  byTable((table) =>
    Object.fromEntries(
      pages
        .filter((found) => found.table === table)
        .map(({ name, entry, text }) => [name, [...entry, text.length]]),
    ),
  );

function planStep({ state, root, rootCopy = [] }, moves) {
  const revision = root.revision + 1;
  const tables = { ...root.tables };
  const writes = moves.flatMap(({ table, name, page }) => {
    const { entry, pairs } = layOut(table, name, revision, page.text);
    tables[table] = { ...tables[table], [name]: entry };
    return pairs;
  });
  const { settings } = state;
  const next = { version: FORMAT_VERSION, revision, settings, tables, setAside: root.setAside };
  const after = snapshotOf(state, { ...next, isUpgrading: true });
  return { after, writes: [...rootCopy, ...writes], isRepair: true };
}

/** Makes these moves in what a `survey` found. It stops if another tab has saved meanwhile. */
export async function movePages(found, moves, write) {
  const { state, root, rootText, rootCopy, revision, setAside, pages } = found;
  const tables = root?.tables ?? listOf(pages);
  let before = { state, rootText, rootCopy, root: { ...root, tables, revision, setAside } };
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

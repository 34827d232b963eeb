import { finderIn } from '../integrity';
import { byTable, REFERENCES, TABLE_NAMES, TABLES } from '../schema';
import { withoutLostParts } from './lost-parts';

// Here `tables` holds a plain list of records under the name of each table.

function withoutRepeats(records, key) {
  const seen = new Set();
  return records.filter((record) => !seen.has(record[key]) && seen.add(record[key]));
}

/** A stand-in for each peptide that is lost, so that its doses, vials and protocols are not. */
function withStandIns(tables) {
  const known = new Set(tables.peptides.map(({ id }) => id));
  const wanted = REFERENCES.filter(([, , target]) => target === 'peptides').flatMap(
    ([name, column]) => tables[name].map((record) => record[column]),
  );
  const standIns = [...new Set(wanted)]
    .filter((id) => id && !known.has(id))
    .map((id, index) => TABLES.peptides.pick({ id, name: `Unknown peptide ${index + 1}` }));
  return { ...tables, peptides: [...tables.peptides, ...standIns] };
}

/** A table's records, with no link to a record that is gone. */
function withLinksCut(tables, name) {
  const find = finderIn(tables);
  const links = REFERENCES.filter(([table]) => table === name);
  return tables[name].map((record) =>
    links.reduce(
      (next, [, column, target]) =>
        next[column] && !find(target, next[column]) ? { ...next, [column]: null } : next,
      record,
    ),
  );
}

/**
 * Makes what was read from a damaged or an older store into `tables` that keep every rule. A record
 * that needs no change stays the same object. One that cannot be kept is in `dropped`, by table.
 * The records with `oldIds` are upgraded, and the protocols in `halted` have lost their blend.
 */
export function mendTables(read, oldIds) {
  const dropped = byTable(() => []);
  const keepWhatFits = (name, records, task) =>
    records.flatMap((record) => {
      try {
        return task(record) ?? [];
      } catch {
        // A garbled value can break a rule in any way, and it costs only its own record.
        dropped[name].push(record);
        return [];
      }
    });

  const distinct = byTable((name, { unique }) =>
    ['id', ...unique].reduce(withoutRepeats, read[name]),
  );
  const withPeptides = withStandIns(distinct);
  let tables = byTable((name) => withLinksCut(withPeptides, name));

  if (oldIds.size) {
    const source = { tables, find: finderIn(tables) };
    tables = byTable((name, { upgrade, pick }) =>
      keepWhatFits(name, source.tables[name], (record) => {
        if (!oldIds.has(record.id)) return record;
        const upgraded = upgrade(record, source);
        return upgraded && pick(upgraded);
      }),
    );
  }

  function keepChecked(name) {
    const find = finderIn(tables);
    tables[name] = keepWhatFits(name, withLinksCut(tables, name), (record) => {
      TABLES[name].check(record);
      TABLES[name].checkLinks(record, find);
      return record;
    });
  }

  keepChecked('peptides');
  const lost = ({ id }) => dropped.peptides.some((peptide) => peptide.id === id);
  const knownIds = new Set(distinct.peptides.filter((each) => !lost(each)).map(({ id }) => id));
  const { halted, ...withoutParts } = withoutLostParts(withStandIns(tables), knownIds);
  tables = withoutParts;
  TABLE_NAMES.filter((name) => name !== 'peptides').forEach(keepChecked);
  return { tables, dropped, halted };
}

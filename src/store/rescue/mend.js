import { finderIn } from '../integrity';
import { byTable, REFERENCES, TABLE_NAMES, TABLES } from '../schema';

// Here `tables` holds a plain list of records under the name of each table.

function withoutRepeats(records, key) {
  const seen = new Set();
  return records.filter((record) => !seen.has(record[key]) && seen.add(record[key]));
}

// A stand-in has no parts, so a dose of one part keeps that fact in its note. A protocol of one
// part cannot stay, because its draws would be wrong.
const asWhole = (dose) => ({
  ...dose,
  part: null,
  note: `The amount is of part ${dose.part + 1} of a blend. ${dose.note}`.trim(),
});

/** A stand-in for each peptide that is lost, so that its doses, vials and protocols are not. */
function withStandIns(tables) {
  const known = new Set(tables.peptides.map(({ id }) => id));
  const wanted = REFERENCES.filter(([, , target]) => target === 'peptides').flatMap(
    ([name, column]) => tables[name].map((record) => record[column]),
  );
  const standIns = [...new Set(wanted)]
    .filter((id) => id && !known.has(id))
    .map((id, index) => TABLES.peptides.pick({ id, name: `Unknown peptide ${index + 1}` }));
  const isOfLostPart = ({ peptideId, part }) => part !== null && !known.has(peptideId);
  return {
    ...tables,
    peptides: [...tables.peptides, ...standIns],
    doseLogs: tables.doseLogs.map((dose) => (isOfLostPart(dose) ? asWhole(dose) : dose)),
  };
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
 */
export function mendTables(read, { mustUpgrade }) {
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

  if (mustUpgrade) {
    const source = { tables, find: finderIn(tables) };
    tables = byTable((name, { upgrade, pick }) =>
      keepWhatFits(name, source.tables[name], (record) => {
        const upgraded = upgrade(record, source);
        return upgraded && pick(upgraded);
      }),
    );
  }

  for (const name of TABLE_NAMES) {
    const find = finderIn(tables);
    tables[name] = keepWhatFits(name, withLinksCut(tables, name), (record) => {
      TABLES[name].check(record);
      TABLES[name].checkLinks(record, find);
      return record;
    });
    if (name === 'peptides') tables = withStandIns(tables);
  }
  return { tables, dropped };
}

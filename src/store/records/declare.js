import { toNumber } from '@/src/lib/numbers/exact';
import { checkObject, isExactText, Misfit, textOfNumber, within } from './kinds';
import { isLongAmount, shorten } from './long-amounts';

const same = (value) => value;

/** The exact text for a number in a file. It is null if that number has been changed by hand. */
function refine(exactText, number) {
  if (!isLongAmount(exactText)) {
    return isExactText(exactText) && toNumber(exactText) === number ? exactText : null;
  }
  // Version 1 wrote null or 0 for a fraction whose parts were too long for a float.
  const short = shorten(exactText);
  return !number || Math.abs(toNumber(short) / number - 1) < 1e-12 ? short : null;
}

/**
 * The kind of an object with these `fields`. An amount that no JSON number holds, such as 10/3, is
 * also written to the file as text under `exact`.
 */
export function record(fields) {
  const declared = Object.entries(fields).map(([key, field]) => ({ key, field }));

  function check(value) {
    for (const key in checkObject(value)) {
      if (!(key in fields)) throw new Misfit(`has an undeclared ${key}`);
    }
    for (const { key, field } of declared) {
      if (value[key] != null || !field.isOptional) within(key, field.check, value[key]);
    }
    return value;
  }

  function read(source) {
    checkObject(source);
    const result = {};
    for (const { key, field } of declared) {
      if (source[key] === undefined && field.isOptional) continue;
      const refined = field.isAmount && source.exact && refine(source.exact[key], source[key]);
      const value = refined
        ? within(key, field.check, refined)
        : within(key, field.read, source[key]);
      if (value !== undefined) result[key] = value;
    }
    return result;
  }

  function write(source, now) {
    const result = {};
    for (const { key, field } of declared) {
      const value = source[key];
      result[key] = value == null ? value : field.write(value, now);
      if (field.isAmount && value != null && textOfNumber(result[key]) !== value) {
        result.exact = { ...result.exact, [key]: value };
      }
    }
    return result;
  }

  return { fields, check, read, write };
}

function fileKind(fields, { omit = [], fields: own = {}, read = same, write = same } = {}) {
  const shared = Object.entries(fields).filter(([key]) => !omit.includes(key));
  const kind = record({ ...Object.fromEntries(shared), ...own });
  return {
    read: (value) => read(kind.read(value)),
    write: (value, now) => kind.write(write(value, now)),
  };
}

/**
 * Declares a table. The store's columns, the backup's fields, the links between tables and the
 * checks on every write all come from here.
 *
 * - `fields`: the kind of each field. Their order does not matter.
 * - `orderBy`: the field that records sort by. `pageOf(that value, record)` names a record's page.
 * - `summarise`, `tally`: kept for each page in the root, to be read without the page.
 * - `unique`: fields besides `id` that no two records share.
 * - `check(record)`: rules between fields. `checkLinks(record, find)` is for rules between
 *   records, where `find(table, id)` gives one. Both complain with `demand`.
 * - `file`: where the backup differs. It can `omit` fields and have `fields` of its own, which
 *   `write(record, now)` fills and `read(record)` turns back.
 * - `upgrade(record, {tables, find})`: runs on each record of a version 1 store and of every backup
 *   file, after `file.read`. A field that the source lacks is undefined. It answers the record as
 *   the app holds it now, or null to drop it. The other tables are seen as they came.
 */
export function table({ fields, file, check = same, ...rest }) {
  const { check: checkFields } = record(fields);
  const columns = Object.fromEntries(
    Object.entries(fields).map(([key, { fallback = null }]) => [key, fallback]),
  );
  return {
    unique: [],
    upgrade: same,
    checkLinks: same,
    ...rest,
    fields,
    columns,
    file: fileKind(fields, file),
    check: (value) => check(checkFields(value)),
    /** The declared fields of an object, whose gaps take their defaults. */
    pick(source) {
      const picked = { ...columns };
      for (const key in columns) picked[key] = source[key] ?? columns[key];
      return picked;
    },
  };
}

import { Page } from './page';

const compare = (a, b) => Number(a > b) - Number(a < b);

/** An unchanging, sorted set of records. A change gives a new table that shares untouched pages. */
export class Table {
  constructor(schema, pages = new Map(), names = [...pages.keys()].sort()) {
    this.schema = schema;
    this.pages = pages;
    this.names = names;
  }

  get size() {
    return this.names.reduce((size, name) => size + this.pages.get(name).count, 0);
  }

  page(name) {
    return this.pages.get(name)?.records ?? [];
  }

  all() {
    return this.names.flatMap((name) => this.page(name));
  }

  /** The last `count` records, newest first. It reads no more pages than it must. */
  newest(count, { inPage = () => true, matches = () => true } = {}) {
    const found = [];
    for (let index = this.names.length - 1; index >= 0 && found.length < count; index--) {
      const page = this.pages.get(this.names[index]);
      if (inPage(page)) found.push(...page.records.filter(matches).reverse());
    }
    return found.slice(0, count);
  }

  /** Maps each page from one sort value to another: `whole(page)`, or at an edge `part(records)`. */
  span(from, to, { whole, part }) {
    const { orderBy, pageOf } = this.schema;
    const [first, last] = [pageOf(from), pageOf(to)];
    const isInside = (record) => record[orderBy] >= from && record[orderBy] <= to;
    // Most questions are about recent days, so the search starts from the newest page.
    let start = this.names.length;
    while (this.names[start - 1] >= first) start--;
    return this.names
      .slice(start)
      .filter((name) => name <= last)
      .map((name) =>
        name === first || name === last
          ? part(this.page(name).filter(isInside))
          : whole(this.pages.get(name)),
      );
  }

  /** The records whose sort value lies between the two, both included. */
  between(from, to) {
    return [].concat(
      ...this.span(from, to, { whole: (page) => page.records, part: (records) => records }),
    );
  }

  /** The schema's tally of those same records, page by page. */
  talliesBetween(from, to) {
    return this.span(from, to, { whole: (page) => page.tally, part: this.schema.tally });
  }

  /** The records with this value in this column, newest first. */
  where(column, value, count = Infinity) {
    if (value == null) return [];
    // A page leaves defaults out of its text, so any page may hold one.
    const isDefault = value === this.schema.columns[column];
    return this.newest(count, {
      inPage: (page) => isDefault || page.mayHold(value),
      matches: (record) => record[column] === value,
    });
  }

  latest(column, value) {
    return this.where(column, value, 1)[0] ?? null;
  }

  get(id) {
    return this.latest('id', id);
  }

  /** Takes out the `remove` records and puts in the `add` ones, whose gaps take their defaults. */
  change({ remove = [], add = [] }) {
    if (!remove.length && !add.length) return this;
    const { orderBy, pageOf, pick, columns } = this.schema;
    const touched = new Map();
    const recordsBeside = (record) => {
      const name = pageOf(record[orderBy], record);
      if (!touched.has(name)) touched.set(name, new Map(this.page(name).map((r) => [r.id, r])));
      return touched.get(name);
    };
    // Emptied, not deleted, so that a replaced record keeps its place among equals.
    for (const record of remove) recordsBeside(record).set(record.id, null);
    for (const partial of add) {
      for (const key in partial) {
        // Dropping the value instead would lose a forgotten field without a word.
        if (!(key in columns))
          throw new Error(`The field “${key}” is not declared for this table.`);
      }
      const record = pick(partial);
      recordsBeside(record).set(record.id, record);
    }

    const pages = new Map(this.pages);
    for (const [name, byId] of touched) {
      const records = [...byId.values()].filter(Boolean);
      records.sort((a, b) => compare(a[orderBy], b[orderBy]));
      if (records.length) pages.set(name, new Page(this.schema, { records }));
      else pages.delete(name);
    }
    const isSameShape = [...touched.keys()].every(
      (name) => pages.has(name) === this.pages.has(name),
    );
    return new Table(this.schema, pages, isSameShape ? this.names : undefined);
  }

  add(...records) {
    return this.change({ add: records });
  }

  remove(...records) {
    return this.change({ remove: records });
  }

  /** Sets some fields on a record of this table, or on each of a list. */
  update(records, fields) {
    const remove = [records].flat();
    return this.change({ remove, add: remove.map((record) => ({ ...record, ...fields })) });
  }
}

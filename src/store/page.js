import { isIntact, seal, unseal } from './disk/checksum';
import { DamagedData, NewerData } from './errors';

const isDefault = (value, fallback) =>
  value === fallback || (Array.isArray(fallback) && value.length === 0);

/** The columns that some record uses, the most used first, so that rows can end early. */
function columnsInUse(records, columns) {
  const counted = Object.keys(columns).map((name) => {
    const fallback = columns[name];
    let uses = 0;
    for (let at = 0; at < records.length; at++) if (!isDefault(records[at][name], fallback)) uses++;
    return { name, fallback, uses };
  });
  return counted.filter(({ uses }) => uses).sort((a, b) => b.uses - a.uses);
}

/** The names of the columns, then a row for each record, less any defaults at its end. */
function encode(records, columns) {
  const used = columnsInUse(records, columns);
  const rows = records.map((record) => {
    let length = used.length;
    while (isDefault(record[used[length - 1].name], used[length - 1].fallback)) length--;
    const row = [];
    for (let at = 0; at < length; at++) row.push(record[used[at].name]);
    return row;
  });
  return seal([used.map(({ name }) => name), ...rows]);
}

export function recordsFromRows(rows, names, columns) {
  return rows.map((row) => {
    const record = { ...columns };
    for (let index = 0; index < row.length; index++) record[names[index]] = row[index];
    return record;
  });
}

function decode(text, columns) {
  const [names, ...rows] = unseal(text);
  // Saving this page again would drop the columns that this version does not know.
  if (names.some((name) => !(name in columns))) throw new NewerData();
  return recordsFromRows(rows, names, columns);
}

/**
 * Records that are saved together, and never change. A page read from storage stays as text until
 * its records are asked for, which is why years of history cost next to nothing at start.
 */
export class Page {
  constructor(schema, { records, text, count, summary, tally }) {
    this.schema = schema;
    this.decoded = records;
    this.encoded = text;
    this.isVerified = Boolean(records);
    this.count = count ?? this.records.length;
    this.summary = summary ?? schema.summarise?.(this.records);
    this.tallied = tally;
    this.mentions = null;
  }

  get records() {
    this.verify();
    return (this.decoded ??= decode(this.encoded, this.schema.columns));
  }

  get text() {
    return (this.encoded ??= encode(this.decoded, this.schema.columns));
  }

  get tally() {
    return (this.tallied ??= this.schema.tally?.(this.records));
  }

  /** What the root keeps about this page, to be read without decoding it. */
  get facts() {
    return this.summary ? [this.count, this.summary, this.tally] : [this.count];
  }

  verify() {
    this.isVerified ||= isIntact(this.encoded);
    if (!this.isVerified) throw new DamagedData();
  }

  /** False only when no record can hold this value. It never decodes the page. */
  mayHold(value) {
    if (this.decoded) return true;
    this.mentions ??= new Map();
    if (!this.mentions.has(value)) {
      this.mentions.set(value, this.encoded.includes(JSON.stringify(value)));
    }
    return this.mentions.get(value);
  }
}

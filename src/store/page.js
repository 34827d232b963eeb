import { NewerData, UnreadableData } from './errors';

const isDefault = (value, fallback) =>
  value === fallback || (Array.isArray(fallback) && value.length === 0);

/** The names of the columns in use, then a row for each record, less any defaults at its end. */
function encode(records, columns) {
  const uses = (name) => records.filter((each) => !isDefault(each[name], columns[name])).length;
  const counts = Object.keys(columns).map((name) => [name, uses(name)]);
  const names = counts
    .filter(([, count]) => count)
    .sort((a, b) => b[1] - a[1])
    .map(([name]) => name);
  const rows = records.map((record) => {
    const last = names.findLastIndex((name) => !isDefault(record[name], columns[name]));
    return names.slice(0, last + 1).map((name) => record[name]);
  });
  return JSON.stringify([names, ...rows]);
}

function parseRows(text) {
  try {
    return JSON.parse(text);
  } catch {
    throw new UnreadableData();
  }
}

function decode(text, columns) {
  const [names, ...rows] = parseRows(text);
  // Saving this page again would drop the columns that this version does not know.
  if (names.some((name) => !(name in columns))) throw new NewerData();
  return rows.map((row) => {
    const record = { ...columns };
    for (let index = 0; index < row.length; index++) record[names[index]] = row[index];
    return record;
  });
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
    this.count = count ?? records.length;
    this.summary = records ? schema.summarise?.(records) : summary;
    this.tallied = tally;
    this.mentions = null;
  }

  get records() {
    return (this.decoded ??= decode(this.encoded, this.schema.columns));
  }

  get text() {
    return (this.encoded ??= encode(this.decoded, this.schema.columns));
  }

  /** Worked out from the records where the root has none saved. */
  get tally() {
    return (this.tallied ??= this.schema.tally?.(this.records));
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

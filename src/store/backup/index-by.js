export function indexBy(records, key = 'id') {
  const index = new Map();
  for (const record of records) index.set(record[key], record);
  return index;
}

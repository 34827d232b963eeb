export const isSameValue = (a, b) => a === b || JSON.stringify(a) === JSON.stringify(b);

// After another tab has saved, every page is a new object, though most hold the same text.
const isSamePage = (a, b) => a === b || a?.text === b?.text;

const rowsApartFrom = (table, other) =>
  table.names
    .filter((name) => !isSamePage(table.pages.get(name), other.pages.get(name)))
    .flatMap((name) => table.page(name));

/** The rows that differ between two versions of a table, as a map from id to {before, after}. */
export function rowChanges(before, after) {
  const changes = new Map(rowsApartFrom(before, after).map((row) => [row.id, { before: row }]));
  for (const row of rowsApartFrom(after, before)) {
    const earlier = changes.get(row.id)?.before;
    if (isSameValue(earlier, row)) changes.delete(row.id);
    else changes.set(row.id, { before: earlier, after: row });
  }
  return changes;
}

/** Lists of the items that share a key, in the order that each key first appears. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return [...groups.values()];
}

/** Equal for vials of one product: the same amount of one peptide, and a liquid's strength. */
export const productOf = ({ peptideId, form, unit, total, concentration }) =>
  `${peptideId} ${total} ${unit} ${form === 'liquid' ? concentration : form}`;

const batchOf = (vial) =>
  [
    productOf(vial),
    vial.expiresAt,
    vial.iuPerMg,
    vial.price,
    vial.lot,
    vial.source,
    vial.note,
  ].join('\n');

/** The sealed vials among these, in groups that nothing on their labels tells apart. */
export const sealedGroups = (vials) =>
  groupBy(
    vials.filter(({ state }) => state === 'on_hand'),
    batchOf,
  );

/** A sealed vial and then all that are like it. Any other vial stands alone. */
export function groupOf({ vials }, vial) {
  if (vial.state !== 'on_hand') return [vial];
  const batch = batchOf(vial);
  const isLike = (each) =>
    each.state === 'on_hand' && each.id !== vial.id && batchOf(each) === batch;
  return [vial, ...vials.page('open').filter(isLike)];
}

/** Open vials as the rows of a list: each in use by itself, then the groups of sealed ones. */
export const shelfRows = (vials) => [
  ...vials.filter(({ state }) => state === 'in_use').map((vial) => [vial]),
  ...sealedGroups(vials),
];

const ROWS_AT_FIRST = 4;

/** The rows that a long list starts with. The latest purchase is among them, to show a restock. */
export function firstRows(rows) {
  const first = rows.slice(0, ROWS_AT_FIRST);
  const newest = [...rows].sort((a, b) => a.at(-1).createdAt - b.at(-1).createdAt).at(-1);
  return !newest || first.includes(newest) ? first : [...first.slice(0, -1), newest];
}

/** "a", "a and b", "a, b and c". */
export const listOf = (items, conjunction = 'and') =>
  items.length > 1 ? `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}` : items[0];

/** Joins the facts that apply into one line. */
export const factLine = (...facts) => facts.filter(Boolean).join(' · ');

export const capitalise = (text) => text.charAt(0).toUpperCase() + text.slice(1);

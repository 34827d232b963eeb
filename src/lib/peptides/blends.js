import { shareOfBlend } from '../draw/amounts';
import { writeTyped } from '../numbers/write';
import { listOf } from '../words';

export const sameName = (a, b) => a.trim().toLowerCase() === b.trim().toLowerCase();

/** Where a blend has the part with this name, or -1. */
export const indexOfPart = (parts, name) => parts.findIndex((part) => sameName(part.name, name));

const isWithin = (parts, others) =>
  parts.every(({ name }, index) => {
    const at = indexOfPart(others, name);
    return at >= 0 && shareOfBlend(parts, index).equals(shareOfBlend(others, at));
  });

/** Two blends are the same if their parts' names and proportions are, in any order. */
export const isSameBlend = (a, b) =>
  a.length > 0 && a.length === b?.length && isWithin(a, b) && isWithin(b, a);

/** "50 mg of A and 10 mg of B". */
export const writeParts = ({ parts }) =>
  listOf(parts.map(({ name, amount }) => `${writeTyped(amount, 'mg')} of ${name}`));

/** Whether a dose or a protocol is of a part that its peptide does not have. */
export const lacksPart = ({ parts }, { part }) => part != null && !parts?.[part];

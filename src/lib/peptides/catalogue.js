import library from '@/src/data/library.json';
import { writeTyped } from '../numbers/write';
import { search } from '../search';
import { listOf } from '../words';

export const LIBRARY = library;

export const libraryEntry = (id) => LIBRARY.find((entry) => entry.id === id) ?? null;

export const sameName = (a, b) => a.trim().toLowerCase() === b.trim().toLowerCase();

/** The user's peptides, then the bundled ones not yet used, as {name, aliases, peptide?, entry?}. */
export function findPeptides(state, query) {
  const own = state.peptides.all();
  const unused = LIBRARY.filter(
    (entry) => !own.some((p) => p.libraryEntryId === entry.id || sameName(p.name, entry.name)),
  );
  const choices = [
    ...own.map((peptide) => ({
      name: peptide.name,
      aliases: libraryEntry(peptide.libraryEntryId)?.aliases ?? peptide.parts.map((p) => p.name),
      peptide,
    })),
    ...unused.map((entry) => ({ name: entry.name, aliases: entry.aliases, entry })),
  ];
  return search(choices, query, ['name', 'aliases']);
}

/** "50 mg of A and 10 mg of B". */
export const writeParts = ({ parts }) =>
  listOf(parts.map(({ name, amount }) => `${writeTyped(amount, 'mg')} of ${name}`));

/** True once anything refers to the peptide, after which its parts can no longer change. */
export const isInUse = (state, peptideId) =>
  [state.vials, state.doseLogs, state.protocols].some((table) =>
    table.latest('peptideId', peptideId),
  );

/** Whether a dose or a protocol is of a part that its peptide does not have. */
export const lacksPart = ({ parts }, { part }) => part != null && !parts?.[part];

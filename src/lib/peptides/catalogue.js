import library from '@/src/data/library.json';
import { search } from '../search';
import { sameName } from './blends';

export const LIBRARY = library;

export const libraryEntry = (id) => LIBRARY.find((entry) => entry.id === id) ?? null;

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

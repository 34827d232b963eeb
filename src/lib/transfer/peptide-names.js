import { LIBRARY, libraryEntry } from '../peptides/catalogue';

/*
 * A peptide of an import is {key, name, parts}, with the `id` of one of the user's own, or the
 * `libraryEntryId` of a bundled one, or neither for a new custom one.
 */

/** A name less what people spell differently: "BPC 157" and "bpc-157®" are one. */
const nameKey = (name) => name.toLowerCase().replace(/[\s_\-‐‑–®™©\uFFFD]/g, '');

const ownPeptide = ({ id, name, parts }) => ({ key: id, id, name, parts });

export const newPeptide = (name, parts = []) => ({ key: `new:${nameKey(name)}`, name, parts });

/** The user's peptides, then the bundled ones that they do not use yet, each with its `aliases`. */
export function knownPeptides({ peptides }) {
  const own = peptides.all();
  const entryOf = (peptide) =>
    libraryEntry(peptide.libraryEntryId) ??
    LIBRARY.find(({ name }) => nameKey(name) === nameKey(peptide.name));
  const used = own.map(entryOf);
  return [
    ...own.map((peptide, index) => ({
      ...ownPeptide(peptide),
      aliases: used[index] ? [used[index].name, ...used[index].aliases] : [],
    })),
    ...LIBRARY.filter((entry) => !used.includes(entry)).map(({ id, name, aliases }) => ({
      key: `library:${id}`,
      libraryEntryId: id,
      name,
      parts: [],
      aliases,
    })),
  ];
}

/** Gives a function from a name in a file to the known peptide that it means, if any. */
export function peptideFinder(known) {
  // Later entries replace earlier ones, so a name beats an alias and the user's own beats ours.
  const ownLast = [...known].reverse();
  const byKey = new Map([
    ...ownLast.flatMap((peptide) => peptide.aliases.map((alias) => [nameKey(alias), peptide])),
    ...ownLast.map((peptide) => [nameKey(peptide.name), peptide]),
  ]);
  const byName = new Map(ownLast.map((peptide) => [peptide.name.toLowerCase(), peptide]));
  const find = (name) => byName.get(name.toLowerCase()) ?? byKey.get(nameKey(name));

  return (name) => {
    // "Mounjaro (tirzepatide)" names one peptide twice.
    const [, first, second] = name.match(/^(.+?) ?\((.+)\)$/) ?? [];
    return find(name) ?? (first && find(first) === find(second) ? find(first) : undefined);
  };
}

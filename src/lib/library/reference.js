import glossary from '@/src/data/glossary.json';
import { writeTyped } from '../numbers/write';
import { LIBRARY } from '../peptides/catalogue';
import { search } from '../search';

const byName = (items) => [...items].sort((a, b) => a.name.localeCompare(b.name));

export const findEntries = (query) => search(byName(LIBRARY), query, ['name', 'aliases']);

export const findTerms = (query) => search(byName(glossary), query, ['name', 'aliases']);

export const termsOf = (entry) =>
  entry.glossaryTermIds.map((id) => glossary.find((term) => term.id === id));

/** In the unit that suits its length, and no finer than the sources give it. */
export function writeHalfLife(hours) {
  if (hours == null) return 'not available';
  const about = (count, unit) => `about ${writeTyped(Math.round(count * 10) / 10, unit)}`;
  if (hours < 1) return about(hours * 60, 'minutes');
  return hours < 48 ? about(hours, 'hours') : about(hours / 24, 'days');
}

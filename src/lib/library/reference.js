import glossary from '../../data/glossary.json';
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
  const inUnit = (count, unit) => `about ${count} ${unit}${count === 1 ? '' : 's'}`;
  const toTenths = (value) => Math.round(value * 10) / 10;
  if (hours < 1) return inUnit(toTenths(hours * 60), 'minute');
  return hours < 48 ? inUnit(toTenths(hours), 'hour') : inUnit(toTenths(hours / 24), 'day');
}

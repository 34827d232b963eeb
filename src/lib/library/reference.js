import glossary from '@/src/data/glossary.json';
import { writeTyped } from '../numbers/write';
import { LIBRARY } from '../peptides/catalogue';
import { mentions, search, searchAsSpelt } from '../search';

const byName = (items) => [...items].sort((a, b) => a.name.localeCompare(b.name));

const NAMES = ['name', 'aliases'];

const SECTIONS = [
  { section: 'Peptides', items: byName(LIBRARY), textKey: 'summary' },
  { section: 'Glossary', items: byName(glossary), textKey: 'definition' },
];

const asSpelt = (query) => [
  ({ items }) => searchAsSpelt(items, query, NAMES),
  ({ items, textKey }) => items.filter((item) => mentions(item[textKey], query)),
];

/** The ways to read a query, likeliest first. Each has its ways to match a section, best first. */
const readingsOf = (query) => [
  asSpelt(query),
  asSpelt(query.trim().replace(/(\w{2})s$/i, '$1')),
  [({ items }) => search(items, query, NAMES)],
];

const findsAny = (match) => SECTIONS.some((section) => match(section).length);

/** Answers each section's matches, best first, and the sections that hold the best of all. */
export function searchLibrary(query) {
  const readings = query.trim() ? readingsOf(query) : [[({ items }) => items]];
  // A plural or a typo is assumed only where nothing matches as it is spelt.
  const matchers = readings.find((reading) => reading.some(findsAny)) ?? [];
  const bestMatcher = matchers.find(findsAny);
  const listed = (section) => [...new Set(matchers.flatMap((match) => match(section)))];
  return {
    found: Object.fromEntries(SECTIONS.map((each) => [each.section, listed(each)])),
    best: SECTIONS.filter((each) => bestMatcher?.(each).length).map(({ section }) => section),
  };
}

export const termsOf = (entry) =>
  entry.glossaryTermIds.map((id) => glossary.find((term) => term.id === id));

/** In the unit that suits its length, and no finer than the sources give it. */
export function writeHalfLife(hours) {
  if (hours == null) return 'not available';
  const about = (count, unit) => `about ${writeTyped(Math.round(count * 10) / 10, unit)}`;
  if (hours < 1) return about(hours * 60, 'minutes');
  return hours < 48 ? about(hours, 'hours') : about(hours / 24, 'days');
}

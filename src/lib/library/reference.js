import glossary from '@/src/data/glossary.json';
import { writeTyped } from '../numbers/write';
import { LIBRARY } from '../peptides/catalogue';
import { mentions, search, searchAsSpelt } from '../search';

const byName = (items) => [...items].sort((a, b) => a.name.localeCompare(b.name));

const NAMES = ['name', 'aliases'];

/** A section's matches in three grades: by name, by what is said of them, and by a name misspelt. */
function gradedMatches(unsorted, textKey, query) {
  const items = byName(unsorted);
  return [
    searchAsSpelt(items, query, NAMES),
    items.filter((item) => mentions(item[textKey], query)),
    search(items, query, NAMES),
  ];
}

/** Answers each section's matches, best first, and the sections that hold the best of all. */
export function searchLibrary(query) {
  const graded = Object.entries({
    Peptides: gradedMatches(LIBRARY, 'summary', query),
    Glossary: gradedMatches(glossary, 'definition', query),
  });
  const bestGrade = [0, 1, 2].find((grade) => graded.some(([, grades]) => grades[grade].length));
  // A typo is assumed only where nothing matches as it is spelt.
  const listed = (grades) => [...new Set(grades.slice(0, bestGrade === 2 ? 3 : 2).flat())];
  return {
    found: Object.fromEntries(graded.map(([section, grades]) => [section, listed(grades)])),
    best: graded.filter(([, grades]) => grades[bestGrade]?.length).map(([section]) => section),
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

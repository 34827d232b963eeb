import { searchLibrary, termsOf, writeHalfLife } from './reference';

const findEntries = (query) => searchLibrary(query).found.Peptides;
const findTerms = (query) => searchLibrary(query).found.Glossary;
const namesOf = (items) => items.map(({ name }) => name);

test('every entry has a summary and known terms, and every half-life has a source', () => {
  for (const entry of findEntries('')) {
    expect(entry.summary).toBeTruthy();
    expect(termsOf(entry)).not.toContain(undefined);
    if (entry.halfLifeHours) expect(entry.source.title).toBeTruthy();
  }
});

test('search finds aliases and forgives a typo', () => {
  expect(findEntries('ozempic')[0].name).toBe('Semaglutide');
  expect(findEntries('tirzepetide')[0].name).toBe('Tirzepatide');
  expect(findTerms('bac water')[0].name).toBe('Bacteriostatic water');
});

test('a short query matches only as it is spelt', () => {
  expect(findEntries('reta').map(({ name }) => name)).toEqual(['Retatrutide']);
  expect(findEntries('rota')).toEqual([]);
});

test.each([
  ['glp1', 'Glossary', 'GLP-1'],
  ['ss31', 'Peptides', 'Elamipretide'],
  ['mL', 'Glossary', 'Concentration'],
  ['Blend', 'Glossary', 'Blend'],
  ['blends', 'Glossary', 'Blend'],
  ['Agonists ', 'Glossary', 'Agonist'],
  ['bpc 157', 'Peptides', 'BPC-157'],
  ['half life', 'Glossary', 'Half-life'],
  ['tirzepetide', 'Peptides', 'Tirzepatide'],
])('“%s” leads to %s, with %s first', (query, section, name) => {
  const { found, best } = searchLibrary(query);
  expect([best, found[section][0].name]).toEqual([[section], name]);
});

test('a plural finds what its singular does', () => {
  expect(findTerms('vials')).toEqual(findTerms('vial'));
  expect(findTerms('vials')).not.toEqual([]);
});

test('a term also finds the peptides that it describes, and no look-alike', () => {
  expect(namesOf(findEntries('glp1'))).toEqual(expect.arrayContaining(['Semaglutide']));
  expect(findEntries('Blend')).toEqual([]);
});

test('every name and alias is found, with its punctuation or without', () => {
  for (const [section, items] of Object.entries(searchLibrary('').found))
    for (const item of items)
      for (const name of [item.name, ...(item.aliases ?? [])])
        for (const query of [name, name.replace(/[- ]/g, '').toLowerCase()]) {
          const { found, best } = searchLibrary(query);
          expect(best).toContain(section);
          expect(found[section]).toContain(item);
        }
});

test.each([
  [0.133, 'about 8 minutes'],
  [1, 'about 1 hour'],
  [168, 'about 7 days'],
  [null, 'not available'],
])('a half-life of %s hours reads “%s”', (hours, words) => {
  expect(writeHalfLife(hours)).toBe(words);
});

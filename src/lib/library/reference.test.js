import { findEntries, findTerms, termsOf, writeHalfLife } from './reference';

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
  expect(findEntries('glp')).toEqual([]);
});

test.each([
  [0.133, 'about 8 minutes'],
  [1, 'about 1 hour'],
  [168, 'about 7 days'],
  [null, 'not available'],
])('a half-life of %s hours reads “%s”', (hours, words) => {
  expect(writeHalfLife(hours)).toBe(words);
});

const SPELLINGS = {
  mcg: ['mcg', 'mcgs', 'ug', 'µg', 'μg', 'microgram', 'micrograms'],
  mg: ['mg', 'mgs', 'milligram', 'milligrams'],
  IU: ['iu', 'ius', 'ie', 'ui'],
  mL: ['ml', 'mls', 'cc', 'millilitre', 'millilitres', 'milliliter', 'milliliters'],
  units: ['u', 'unit', 'units'],
  kg: ['kg', 'kgs'],
  lb: ['lb', 'lbs'],
  hours: ['h', 'hr', 'hrs', 'hour', 'hours'],
  days: ['d', 'day', 'days'],
  weeks: ['w', 'wk', 'wks', 'week', 'weeks'],
};

const UNIT_BY_SPELLING = new Map(
  Object.entries(SPELLINGS).flatMap(([unit, spellings]) => spellings.map((text) => [text, unit])),
);

/** The app's name for a typed unit ("MG", "µg", "mg / ml"), or null if it is not one. */
export function unitNamed(text) {
  const terms = text
    .toLowerCase()
    .split(/\/| per /)
    .map((term) => UNIT_BY_SPELLING.get(term.replace(/[\s.]/g, '')));
  return terms.length <= 2 && terms.every(Boolean) ? terms.join('/') : null;
}

/** What a unit measures, for messages about a mix-up. */
export function measureOf(unit) {
  if (unit.includes('/')) return 'a concentration';
  if (unit === 'units') return 'a volume on a syringe';
  if (unit === 'mL') return 'a volume';
  if (unit === 'kg' || unit === 'lb') return 'a body weight';
  return ['hours', 'days', 'weeks'].includes(unit) ? 'a length of time' : 'an amount of peptide';
}

import { unitNamed } from '../numbers/unit-names';
import { splitDate } from './moments';

const YES = /^(y|yes|true|1|x|✓|✔|✅|ja|done|taken|complete|completed|given|late)$/i;
const NO = /^(n|no|false|0|nein|not taken|skip|skipped|missed|planned|scheduled|pending)$/i;

/** Whether a cell says yes or no, or null if it says neither. */
export const yesOrNo = (cell) => YES.test(cell) || (NO.test(cell) ? false : null);

const hasDates = (cells) => cells.some(splitDate);
const hasNoDates = (cells) => !hasDates(cells);
// A unit that is not known must refuse its row, or the row would be read in another one.
const hasUnits = (cells) => cells.some((cell) => !/\d/.test(cell));
const hasWeightUnits = (cells) => cells.some((cell) => /^(kg|lb)$/.test(unitNamed(cell)));
const hasNames = (cells) => cells.some((cell) => /[^\d\s.,#]/.test(cell) && yesOrNo(cell) === null);

const OF_A_DOSE = '((shot|jab|injection|dose|dosing) )?';
const DRUG = '(peptide|medication|medicine|med|drug|compound|substance|product|medikament)s?';
// Such a column holds an amount, but not that of the dose on its row.
const NOT_THE_DOSE = '(?!.*\\b(next|last|previous|total|max|avg|average|planned|target|exact)\\b)';

/*
 * What a column can hold. `headings` are matched whole, the likeliest first, against a heading in
 * lower case with no punctuation and no unit. Where a heading alone does not tell, `holds` asks the
 * cells. Scores from other apps may be out of ten, so only a heading that says "1 to 5" matches.
 */
export const ROLES = {
  date: {
    label: 'Date',
    headings: [
      '(taken|date|time).* iso( 8601)?',
      `${OF_A_DOSE}(date|datum|fecha|data)( (taken|given|of .*|(and )?time|utc|local|[dmy ]+))?`,
      '(taken|injected|given)( (at|on|date))?|datetime|timestamp|when|day|time|(log|entry) date',
    ],
    holds: (cells, rank) => rank === 1 || hasDates(cells),
  },
  time: {
    label: 'Time',
    headings: [`${OF_A_DOSE}(time|uhrzeit|zeit|hora|heure)( (taken|given|of day|utc|local))?`],
  },
  offset: { label: 'Offset from UTC', headings: ['utc offset'] },
  peptide: {
    label: 'Peptide',
    headings: [`${DRUG}( name)?`, 'shots?|jabs?|injections?', 'name|brand|item'],
    holds: hasNames,
  },
  dose: {
    label: 'Dose',
    headings: [
      '(dose|dosage|dosis)( (amount|taken))?',
      `amount|quantity|qty|${NOT_THE_DOSE}.* (dose|dosage)`,
      // Nothing is left of a heading that is only a unit, such as "mg".
      '',
    ],
    holds: (cells, rank, unit) =>
      hasNoDates(cells) && (rank < 2 || ['mcg', 'mg', 'IU'].includes(unit)),
  },
  weightUnit: {
    label: 'Unit of the weight',
    headings: ['weight units?', 'units?'],
    holds: hasWeightUnits,
  },
  unit: { label: 'Unit of the dose', headings: ['((dose|dosage) )?units?|uom'], holds: hasUnits },
  exactDose: { label: 'Exact dose', headings: ['exact dose'] },
  part: { label: 'Part of a blend', headings: ['dose of'] },
  parts: { label: 'What a blend is made of', headings: ['blend of'] },
  sharedSyringe: { label: 'Shared syringe', headings: ['shared syringe'] },
  site: { label: 'Site', headings: [`${OF_A_DOSE}(site|location)`, 'body (site|part|area)|where'] },
  taken: {
    label: 'Taken, yes or no',
    headings: ['taken|done|completed|status|injected'],
    holds: hasNoDates,
  },
  skipped: { label: 'Skipped, yes or no', headings: ['skipped|missed'] },
  note: {
    label: 'Note',
    headings: ['(shot|jab|injection|dose) notes?', 'notes?|comments?|remarks?|memo|notizen'],
  },
  weight: {
    label: 'Weight',
    headings: ['((recorded|body|current|my) ?)?(weight|gewicht|peso|poids)|body mass', ''],
    holds: (cells, rank, unit) => rank === 0 || unit === 'kg' || unit === 'lb',
  },
  sleepHours: {
    label: 'Hours of sleep',
    headings: ['hours (of sleep|slept)', 'sleep'],
    holds: (cells, rank, unit) => rank === 0 || unit === 'hours',
  },
  sleepQuality: { label: 'Sleep quality, 1 to 5', headings: ['sleep quality 1 (to )?5'] },
  mood: { label: 'Mood, 1 to 5', headings: ['mood 1 (to )?5'] },
  energy: { label: 'Energy, 1 to 5', headings: ['energy 1 (to )?5'] },
  symptoms: { label: 'Symptoms and severity', headings: ['symptoms and severity'] },
};

/** A heading as its plain `words`, and the `unit` that it ends with, if any. */
export function readHeading(heading) {
  const words = heading
    .normalize('NFKC')
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    .toLowerCase()
    .split(/[\s_\-–.,:?*()[\]]+/)
    .filter(Boolean);
  // "Dose unit" and "Day" name what the column holds, and not its unit.
  const namesItself = /^(unit|day)$/.test(words.at(-1)) || words.join() === 'units';
  const unit = words.length && !namesItself ? unitNamed(words.at(-1)) : null;
  const rest = (unit ? words.slice(0, -1) : words).join(' ').replace(/ in$/, '');
  return { words: rest.replace(/ ?[/&] ?/g, ' '), unit };
}

const patterns = new Map();

function rankOf(role, { words, unit }) {
  if (!words && !unit) return -1;
  if (!patterns.has(role)) {
    const compiled = ROLES[role].headings.map((source) => new RegExp(`^(${source})$`));
    patterns.set(role, compiled);
  }
  return patterns.get(role).findIndex((pattern) => pattern.test(words));
}

/** How many different things these headings name. */
export function countKnownHeadings(cells) {
  const headings = cells.map(readHeading).filter(({ words }) => words);
  const roleOf = (heading) => Object.keys(ROLES).find((role) => rankOf(role, heading) >= 0);
  return new Set(headings.map(roleOf).filter(Boolean)).size;
}

// A sheet may give each dose twice, and what was drawn does not say how much that was.
const isVolume = ({ unit }) => unit === 'units' || unit === 'mL';

/** The index of the column that holds each role, for the roles that the sheet has. */
export function matchColumns({ columns }) {
  const match = {};
  for (const [role, { holds = () => true }] of Object.entries(ROLES)) {
    const [best] = columns
      .map((column, index) => ({ ...column, index, rank: rankOf(role, column) }))
      .filter(({ index, rank, samples, unit }) => {
        const isFree = !Object.values(match).includes(index);
        return rank >= 0 && isFree && samples.length && holds(samples, rank, unit);
      })
      .sort((a, b) => isVolume(a) - isVolume(b) || a.rank - b.rank);
    if (best) match[role] = best.index;
  }
  return match;
}

export const roleOfColumn = (match, index) =>
  Object.keys(match).find((role) => match[role] === index) ?? null;

/** The match with this column given to a role, or with a null role left out. */
export function withRole(match, index, role) {
  const others = Object.entries(match).filter(([, column]) => column !== index);
  return { ...Object.fromEntries(others), ...(role && { [role]: index }) };
}

/** The columns that hold something and will not be read. */
export const columnsLeftOut = ({ columns }, match) =>
  columns.filter(({ samples }, index) => samples.length && !roleOfColumn(match, index));

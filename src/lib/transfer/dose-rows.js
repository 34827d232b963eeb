import { BLEND_PARTS, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../limits';
import { toExactText } from '../numbers/exact';
import { FIELDS } from '../numbers/fields';
import { unitNamed } from '../numbers/unit-names';
import { writeTyped } from '../numbers/write';
import { indexOfPart, isSameBlend, sameName } from '../peptides/blends';
import { refuseIf } from '../refusal';
import { exactAmount, quoted, readPartsCell, WHOLE_BLEND } from './cells';
import { yesOrNo } from './columns';
import { knownPeptides, newPeptide, peptideFinder } from './peptide-names';
import { siteNamed } from './site-names';

export const LEAVE_OUT = 'leave-out';

const BETWEEN_SHOTS = /\||\n/;
const PER_SHOT = ['peptide', 'dose', 'unit', 'time', 'site', 'taken', 'skipped', 'note'];
const NAME_THEN_AMOUNT = /^(.+?)[\s,:(–-]*[\s(]([\d.,]*\d) ?([^\d\s()]*)\)?$/;
const NOT_TAKEN = 'It is marked as not taken.';

/** Some apps put a day's shots on one row, with a list in each cell. */
export function shotsIn(row) {
  const count = (row.dose ?? row.peptide ?? '').replace(/\n+$/, '').split(BETWEEN_SHOTS).length;
  if (count === 1) return [row];
  const lists = PER_SHOT.filter((role) => role in row).map((role) => [
    role,
    row[role].split(BETWEEN_SHOTS),
  ]);
  return Array.from({ length: count }, (_, index) => {
    const own = lists.filter(([, items]) => items.length === count);
    const shot = {
      ...row,
      ...Object.fromEntries(own.map(([role, items]) => [role, items[index]])),
    };
    // One site among several shots could belong to any of them.
    return { ...shot, isSiteUnsure: !own.some(([role]) => role === 'site') };
  });
}

/** Gives `read(shot)`, which answers a dose or null, and the `names` that no known peptide has. */
export function doseReader(reader, { state, answers }) {
  const { text, need, columnOf } = reader;
  const known = knownPeptides(state);
  const find = peptideFinder(known);
  const withKey = (key) => known.find((peptide) => peptide.key === key);
  const names = new Map();

  /** "Mounjaro 2.5 mg" is a name and a dose, unless a dose column says what was taken. */
  function nameAndAmount(shot) {
    const cell = text(shot, 'peptide').replace(/\s+/g, ' ');
    refuseIf(cell.length > MAX_NAME_LENGTH * 2, `${quoted(cell)} is too long for a name.`);
    const [, name, figure, unit] = (!find(cell) && cell.match(NAME_THEN_AMOUNT)) || [];
    if (columnOf('dose')) return { name: name && find(name) ? name : cell, dose: shot.dose };
    const isDose = name && (unitNamed(unit) || find(name));
    return isDose ? { name, dose: `${figure} ${unit}` } : { name: cell, dose: '' };
  }

  function partsIn(shot) {
    const cell = text(shot, 'parts');
    const parts = cell ? readPartsCell(cell) : [];
    const isBlend = parts?.length >= BLEND_PARTS.least && parts.length <= BLEND_PARTS.most;
    refuseIf(cell && !isBlend, `${quoted(cell)} is not a list of a blend’s parts.`);
    return parts;
  }

  function peptideOf(shot, name) {
    if (!columnOf('peptide')) {
      const id = need({ code: 'peptide', title: 'Which peptide are these doses of?' });
      return withKey(id) ?? newPeptide('');
    }
    refuseIf(!name, `${quoted(columnOf('peptide').heading)} is blank.`);
    refuseIf(name.length > MAX_NAME_LENGTH, `${quoted(name)} is too long for a name.`);
    const parts = partsIn(shot);
    const found = find(name);
    if (found && (found.id || !parts.length)) return withSameParts(found, parts);
    const fresh = newPeptide(name, parts);
    if (!names.has(fresh.key)) names.set(fresh.key, fresh);
    const chosen = answers[fresh.key];
    refuseIf(chosen === LEAVE_OUT, `You left out ${quoted(name)}.`);
    return withSameParts(withKey(chosen) ?? names.get(fresh.key), parts);
  }

  function withSameParts(peptide, parts) {
    const differs = parts.length && !isSameBlend(parts, peptide.parts);
    refuseIf(differs, `Its parts are not those of your ${quoted(peptide.name)}.`);
    return peptide;
  }

  function partOf(shot, { key, name, parts }) {
    const cell = text(shot, 'part');
    if (!parts.length || sameName(cell, WHOLE_BLEND)) return null;
    if (cell) {
      const index = indexOfPart(parts, cell);
      refuseIf(index < 0, `${quoted(name)} has no part ${quoted(cell)}.`);
      return index;
    }
    const choices = [
      { value: WHOLE_BLEND, label: 'The whole blend' },
      ...parts.map((part, index) => ({ value: index, label: part.name })),
    ];
    const chosen = need({
      code: `part of ${key}`,
      title: `What are the doses of ${name}?`,
      choices,
    });
    return chosen === WHOLE_BLEND ? null : chosen;
  }

  function checkTaken(shot) {
    const skipped = text(shot, 'skipped');
    refuseIf(skipped && (/^(skip|miss)/i.test(skipped) || yesOrNo(skipped) !== false), NOT_TAKEN);
    if (!columnOf('taken')) return;
    const taken = text(shot, 'taken');
    refuseIf(yesOrNo(taken) === false, NOT_TAKEN);
    refuseIf(
      !yesOrNo(taken),
      `${quoted(columnOf('taken').heading)} does not say that it was taken.`,
    );
  }

  function siteAndNote(shot) {
    const site = text(shot, 'site');
    const siteId = site && !shot.isSiteUnsure ? siteNamed(site) : null;
    const note = [shot.note?.trim(), site && !siteId && `Site: ${site}`].filter(Boolean).join('\n');
    const tooLong = note.length > MAX_NOTE_LENGTH;
    refuseIf(
      tooLong,
      tooLong && `Its note is over ${writeTyped(MAX_NOTE_LENGTH)} characters long.`,
    );
    return { siteId, note };
  }

  function read(shot) {
    if (!text(shot, 'peptide') && !text(shot, 'dose')) return null;
    checkTaken(shot);
    const { name, dose } = nameAndAmount(shot);
    const peptide = peptideOf(shot, name);
    refuseIf(!text({ dose }, 'dose'), `It gives no dose of ${quoted(name)}.`);
    // Peptides differ a thousandfold in their doses, so each is asked about by itself.
    const unitQuestion = columnOf('peptide')
      ? { code: `unit of ${peptide.key}`, title: `What unit are the doses of ${peptide.name} in?` }
      : { code: 'dose-unit', title: 'What unit are the doses in?' };
    const { value, unit } = reader.figure(
      { ...shot, dose },
      { role: 'dose', unitRole: 'unit', field: FIELDS.dose, unitQuestion },
    );
    return {
      peptide,
      amount: toExactText(exactAmount(value, text(shot, 'exactDose'))),
      unit,
      part: partOf(shot, peptide),
      ...reader.moment(shot),
      ...siteAndNote(shot),
      sharedSyringe: text(shot, 'sharedSyringe'),
    };
  }

  return { read, names };
}

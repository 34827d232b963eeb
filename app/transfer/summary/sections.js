import { writeDose } from '@/src/lib/draw/describe-dose';
import { inWeightUnit, trendOf } from '@/src/lib/insights/series';
import { weightChange } from '@/src/lib/insights/statistics';
import { HOW_TO_READ_LANES, lanesOf } from '@/src/lib/insights/symptoms';
import { writeTyped } from '@/src/lib/numbers/write';
import { writeParts } from '@/src/lib/peptides/blends';
import { GRACE } from '@/src/lib/schedule/agenda';
import { siteById } from '@/src/lib/sites/rotation';
import { dayOf, HOUR } from '@/src/lib/time/days';
import { writeFullDay, writeTimeAt } from '@/src/lib/time/write';
import { writeSpan } from '@/src/lib/transfer/describe';
import { writeWeight } from '@/src/lib/wellness/describe';
import { SEVERITIES } from '@/src/lib/wellness/fields';
import { laneChart, lineChart } from './charts';
import { markup, table } from './html';

const MAX_EVENTS_LISTED = 100;
const MAX_LANES = 6;
const OUTCOMES = { onTime: 'On time', late: 'Late', skipped: 'Skipped', missed: 'Missed' };
const UNNAMED = 'A deleted protocol';

const section = (title, ...content) => markup`<section><h2>${title}</h2>${content}</section>`;
const sentence = (text) => markup`<p>${text}</p>`;
const aside = (text) => markup`<p class="aside">${text}</p>`;
const together = (...content) => markup`<div class="together">${content}</div>`;
const nameCell = (name) => markup`<span class="name">${name}</span>`;

export function dosesSection({ peptides, unnamed }) {
  if (!peptides.length && !unnamed) return section('Doses', sentence('None recorded.'));
  const countCells = (counts) =>
    Object.keys(OUTCOMES).map((outcome) => (counts ? writeTyped(counts[outcome]) : '–'));
  const rows = peptides.map(({ peptide, doses, counts }) => [
    nameCell(peptide.name),
    writeTyped(doses),
    ...countCells(counts),
  ]);
  if (unnamed) rows.push([UNNAMED, '–', ...countCells(unnamed)]);
  return section(
    'Doses',
    table(['Peptide', 'Taken', ...Object.values(OUTCOMES)], rows),
    aside(
      `Taken counts every dose recorded. The other columns count only doses that had a reminder. Late is on a later day, and at least ${GRACE / HOUR} hours after it.`,
    ),
  );
}

export function amountsSection({ peptides }) {
  const taken = peptides.filter(({ doses }) => doses);
  if (!taken.length) return null;
  const rows = taken.flatMap(({ peptide, spells }) =>
    spells.map(({ amount, first, last, count }, index) => [
      index ? '' : nameCell(peptide.name),
      nameCell(amount),
      writeTyped(count),
      writeSpan(first, last),
    ]),
  );
  const remarks = taken.flatMap(({ peptide, isMerged }) => [
    peptide.parts.length && `${peptide.name} is a blend of ${writeParts(peptide)}.`,
    isMerged && `${peptide.name} changed often, so each amount has one row for all its doses.`,
  ]);
  return section(
    'Amounts, and when they changed',
    table(['Peptide', 'Amount', 'Doses', 'Dates'], rows),
    remarks.filter(Boolean).map(aside),
  );
}

export function weightSection({ period, weights, weightUnit: unit }) {
  if (!weights.length) return section('Weight', sentence('None recorded.'));
  const write = ({ weightKg, date }) => `${writeWeight(weightKg, unit)} on ${writeFullDay(date)}`;
  if (weights.length === 1) return section('Weight', sentence(`${write(weights[0])}.`));
  const change = weightChange(period.readings.weightKg, unit);
  const { points } = trendOf(inWeightUnit(period.readings.weightKg, unit), period, unit);
  const averaged = points.length < weights.length ? ' The line shows averages of nearby days.' : '';
  return together(
    section(
      'Weight',
      sentence(`From ${write(weights[0])} to ${write(weights.at(-1))}: ${change}.`),
      lineChart({ name: 'Weight', unit, points, period }),
      aside(`${writeTyped(weights.length)} readings.${averaged} ▲ is a day with a dose.`),
    ),
  );
}

export function symptomsSection({ period }) {
  const { symptoms, checkIns } = period;
  if (!symptoms.length) {
    return section('Symptoms', sentence(`None recorded in ${writeTyped(checkIns, 'check-ins')}.`));
  }
  const rows = symptoms.map(({ name, points }) => [
    nameCell(name),
    ...SEVERITIES.map(({ value }) => writeTyped(points.filter((p) => p.value === value).length)),
    writeSpan(dayOf(points[0].at), dayOf(points.at(-1).at)),
  ]);
  const lanes = lanesOf(symptoms.slice(0, MAX_LANES));
  const some = symptoms.length > MAX_LANES ? `The ${MAX_LANES} most frequent. ` : '';
  return section(
    'Symptoms',
    table(['Symptom', ...SEVERITIES.map(({ label }) => `${label} days`), 'Dates'], rows),
    together(laneChart({ name: 'Symptoms', lanes, period }), aside(some + HOW_TO_READ_LANES)),
  );
}

export function eventsSection({ events }) {
  if (!events.length) return null;
  if (events.length > MAX_EVENTS_LISTED) {
    return aside(
      `Single doses are listed when a summary has up to ${MAX_EVENTS_LISTED}. The CSV export has every one.`,
    );
  }
  const rows = events.map(({ at, peptide, log, outcome }) => [
    `${writeFullDay(dayOf(at))}, ${writeTimeAt(at)}`,
    nameCell(peptide?.name ?? UNNAMED),
    log && nameCell(writeDose(log, peptide)),
    siteById(log?.siteId)?.label,
    OUTCOMES[outcome],
  ]);
  const notes = events.map(({ log }) => log?.note);
  return section(
    'Every dose',
    table(['When', 'Peptide', 'Amount', 'Site', 'Reminder'], rows, notes),
  );
}

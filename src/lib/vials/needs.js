import { convert, stockUnit, wholeAmount } from '../draw/amounts';
import { sum } from '../numbers/exact';
import { writeDerived, writeTyped } from '../numbers/write';
import { dayOf, daysBetween, isDay } from '../time/days';
import { writeDay, writeFullDay } from '../time/write';
import { listOf } from '../words';
import { scheduledDoses, Shelf } from './forecast';
import { groupBy } from './groups';
import { labelOf } from './label';
import { firstConcentration, syringeOf } from './opening';
import { vialsOf } from './stock';

const MOST_DAYS = 730;

/** Why a day cannot be planned for; null if it can. */
export function needsDayProblem(day, now) {
  if (!isDay(day)) return 'Give a full date.';
  const days = daysBetween(dayOf(now), day);
  if (days < 0) return 'That date has passed.';
  return days > MOST_DAYS ? 'Give a date within two years.' : null;
}

/** A vial that is still to be bought, of the same kind as one that the user has had. */
const toBuy = (vial, count) => ({
  ...vial,
  ...labelOf({ ...vial, concentration: firstConcentration(vial) }),
  id: `to buy ${count}`,
  isToBuy: true,
  state: 'on_hand',
  balance: vial.total,
  topUps: [],
  reconstitutedAt: null,
  printedExpiry: null,
});

function totalsOf(doses, { parts }) {
  return groupBy(doses, ({ dose }) => stockUnit(dose.unit)).map((some) => {
    const unit = stockUnit(some[0].dose.unit);
    const amounts = some.map(({ dose }) => convert(wholeAmount(dose, parts), dose.unit, unit));
    return writeDerived(sum(amounts), unit);
  });
}

/** Equal for the reminders that are drawn into one syringe. */
const injectionOf = ({ protocols }, { protocolId, dueAt }) =>
  `${protocols.get(protocolId)?.sharedSyringe ?? protocolId} ${dueAt}`;

function needOf(state, peptide, doses) {
  const sample = vialsOf(state, peptide.id, 'on_hand')[0];
  const restock = (last) => (last ?? sample) && toBuy(last ?? sample, shelf.started.length);
  const shelf = new Shelf(state, peptide.id, { restock });
  const syringe = syringeOf(state, shelf.last ?? sample);
  let [shortDay, isKnown] = [null, true];
  for (const { dose, day } of doses) {
    isKnown = Boolean(shelf.take(dose, day)) && isKnown;
    if (!shortDay && shelf.started.at(-1)?.isToBuy) shortDay = day;
  }
  const { started, drawnIds } = shelf;
  const powders = started.filter(({ form }) => form === 'powder');
  return {
    peptide,
    doses: doses.length,
    totals: totalsOf(doses, peptide),
    isKnown,
    open: drawnIds.size - started.filter(({ id }) => drawnIds.has(id)).length,
    sealed: started.filter(({ isToBuy }) => !isToBuy),
    short: started.filter(({ isToBuy }) => isToBuy),
    shortDay,
    diluentMl: sum(powders.map(({ diluentMl }) => diluentMl ?? 0)),
    unmixed: powders.filter(({ diluentMl }) => !diluentMl).length,
    injections: doses.map(({ reminder }) => ({ injection: injectionOf(state, reminder), syringe })),
  };
}

const writeSizes = (vials, kind) =>
  groupBy(vials, ({ total, unit }) => total + unit).map(
    (some) => `${writeTyped(some.length)} ${kind} × ${writeTyped(some[0].total, some[0].unit)}`,
  );

function describeNeed(need, now) {
  const { doses, totals, isKnown, open, sealed, short, shortDay, diluentMl, unmixed } = need;
  const dosesLine = ['Doses', `${writeTyped(doses)} (${listOf(totals)} in all)`];
  if (!isKnown) {
    const why = 'Not known: add a vial of it, in the same unit as the dose or with its IU per mg';
    return { lines: [dosesLine, ['Vials', why]], shortage: null };
  }
  const vials = [
    open && `${writeTyped(open)} in use`,
    ...writeSizes([...sealed, ...short], 'sealed'),
  ];
  const diluent = [
    diluentMl.gt(0) && writeDerived(diluentMl, 'mL'),
    unmixed && `enough for ${writeTyped(unmixed, 'vials')}`,
  ].filter(Boolean);
  return {
    lines: [
      dosesLine,
      ['Vials', listOf(vials.filter(Boolean))],
      ...(diluent.length ? [['Diluent', listOf(diluent)]] : []),
    ],
    isCovered: !shortDay,
    shortage:
      shortDay &&
      `Short by ${listOf(writeSizes(short, 'sealed'))}, from ${writeDay(shortDay, now)}`,
  };
}

/** Doses that share a syringe need only one. */
function syringeLines(needs) {
  const all = needs.flatMap(({ injections }) => injections);
  const distinct = groupBy(all, ({ injection }) => injection).map(([first]) => first.syringe);
  return groupBy(distinct, ({ id }) => id).map((some) => [some[0].name, writeTyped(some.length)]);
}

/**
 * What the active protocols use up to and including a day: for each peptide {name, lines, shortage},
 * where `lines` are [name, text] pairs, and the `syringes` as such pairs too.
 */
export function needsUntil(state, day, now) {
  const days = daysBetween(dayOf(now), day);
  const needs = state.peptides.all().flatMap((peptide) => {
    const doses = [...scheduledDoses(state, peptide.id, now, days)];
    return doses.length ? needOf(state, peptide, doses) : [];
  });
  return {
    day,
    peptides: needs.map((need) => ({ name: need.peptide.name, ...describeNeed(need, now) })),
    syringes: syringeLines(needs),
  };
}

const writeSection = (title, lines, last) =>
  [title, ...lines.map(([name, text]) => `${name}: ${text}`), last].filter(Boolean).join('\n');

/** The same as plain text, for an order or a packing list. */
export const writeNeeds = ({ day, peptides, syringes }) =>
  [
    `What I need until ${writeFullDay(day)}`,
    ...peptides.map(({ name, lines, shortage }) => writeSection(name, lines, shortage)),
    writeSection('Syringes', syringes),
  ].join('\n\n');

import { exact, exactOrNull, sum, toExactText } from '../numbers/exact';
import { writeTyped } from '../numbers/write';
import { ask } from '../questions';
import { listOf } from '../words';
import { convert, stockUnit } from './amounts';
import { concentrationOf, strengthOf, writeStrength } from './concentration';
import { OTHER_MASS_UNIT } from './wording';

/*
 * A doubt is a question about figures that hardly any real vial has. Its code holds the figure, so
 * a confirmation lapses when that figure changes. The choice `true` confirms it, and every other
 * choice carries the `figures` as they would then be. A blend's figures list its `parts`.
 */

const LEAST_MG_PER_ML = exact('0.1');
const MOST_MG_PER_ML = exact(600);
const LEAST_POWDER_MG = exact('0.05');
const MOST_POWDER_MG = exact(2000);
const LEAST_SHARE_OF_LARGEST_PART = exact('0.01');
const LABEL_TOLERANCE = exact('0.25');

export const confirming = (label) => ({ value: true, label });

export const isTooWeak = ({ unit, concentration }) =>
  unit === 'mg' && concentration.lt(LEAST_MG_PER_ML);

/** The same digits, read in another unit: the amount in mg or IU that they then stand for. */
const reread = (amount, from, to) =>
  convert(convert(amount, stockUnit(from), from), to, stockUnit(to));

function withPowder(figures, changes) {
  const changed = { ...figures, ...changes };
  if (!changed.statedUnit) return { ...changed, concentration: concentrationOf(changed) };
  return changed.unit === figures.unit ? changed : { ...changed, statedUnit: changed.unit };
}

const withAmountIn = (figures, to) =>
  withPowder(figures, {
    unit: stockUnit(to),
    amountUnit: to,
    total: reread(figures.total, figures.amountUnit, to),
  });

function withPartIn(figures, index, to) {
  const parts = figures.parts.map((part, at) =>
    at === index ? { ...part, unit: to, amount: reread(part.amount, part.unit, to) } : part,
  );
  const isWhole = parts.every((part) => part.amount);
  return withPowder(figures, { parts, total: isWhole ? sum(parts.map((p) => p.amount)) : null });
}

/** A liquid's total is its strength times its volume, so it moves with the strength. */
const withStrengthIn = (figures, to) => ({
  ...figures,
  statedUnit: to,
  concentration: reread(figures.concentration, figures.statedUnit, to),
  total:
    figures.form === 'liquid' && figures.total
      ? reread(figures.total, figures.statedUnit, to)
      : figures.total,
});

/** Asks which of `units` was meant for a figure that was typed in `unit`. */
function whichUnit({ code, why, write, unit, units, figuresIn }) {
  const others = units.map((to) => ({ value: to, label: write(to), figures: figuresIn(to) }));
  const choices = [...others, confirming(others.length ? write(unit) : `Yes, ${write(unit)}`)];
  const question = others.length
    ? `Do you mean ${listOf([...units, unit].map(write), 'or')}?`
    : `Is ${write(unit)} right?`;
  return {
    code,
    title: others.length ? 'Which unit?' : 'Check the figures',
    message: `${why} ${question}`,
    choices,
  };
}

// Only a swap that moves a figure towards the usual range is offered.
const swapsFor = (unit, isTooSmall) =>
  isTooSmall === (unit === 'mcg') ? [OTHER_MASS_UNIT[unit]] : [];

/** A part in mcg beside one a hundred times its size was probably meant in mg too. */
const isDwarfed = ({ amount, unit }, parts) =>
  unit === 'mcg' &&
  parts.some(
    (other) =>
      other.amount?.lte(MOST_POWDER_MG) &&
      amount?.lt(other.amount.mul(LEAST_SHARE_OF_LARGEST_PART)),
  );

function powderDoubt(content, contents) {
  const { amount, unit, name, mayBeIu, figuresIn } = content;
  const isTooSmall = amount?.lt(LEAST_POWDER_MG) || isDwarfed(content, contents);
  if (!isTooSmall && !amount?.gt(MOST_POWDER_MG)) return null;
  return whichUnit({
    code: `amount:${name ?? ''}:${toExactText(amount)}`,
    why: `That is far ${isTooSmall ? 'less' : 'more'} ${name ? `of ${name}` : 'powder'} than most vials hold.`,
    write: (to) => writeTyped(convert(amount, 'mg', unit), to),
    unit,
    units: [...swapsFor(unit, isTooSmall), ...(mayBeIu && !isTooSmall ? ['IU'] : [])],
    figuresIn,
  });
}

function powderDoubts(figures) {
  if (figures.form === 'liquid') return [];
  const contents = figures.parts?.map((part, index) => ({
    ...part,
    figuresIn: (to) => withPartIn(figures, index, to),
  })) ?? [
    {
      amount: figures.total,
      unit: figures.amountUnit,
      mayBeIu: true,
      figuresIn: (to) => withAmountIn(figures, to),
    },
  ];
  return contents.map((content) => powderDoubt(content, contents)).filter(Boolean);
}

function strengthDoubt(figures) {
  const { concentration, statedUnit, statedPerMl, total, amountUnit, diluentMl, parts } = figures;
  if (!concentration) return null;
  const isWeak = isTooWeak(figures);
  if (!isWeak && concentration.lte(MOST_MG_PER_ML)) return null;
  const code = `strength:${toExactText(concentration)}`;
  const verdict = `far ${isWeak ? 'weaker' : 'stronger'} than most vials`;
  if (statedUnit) {
    const digits = convert(concentration, 'mg', statedUnit).mul(statedPerMl ?? 1);
    const volume = statedPerMl ? ` per ${writeTyped(statedPerMl, 'mL')}` : '/mL';
    return whichUnit({
      code,
      why: `That is ${verdict}.`,
      write: (to) => writeTyped(digits, to + volume),
      unit: statedUnit,
      units: swapsFor(statedUnit, isWeak),
      figuresIn: (to) => withStrengthIn(figures, to),
    });
  }
  if (!total || !diluentMl) return null;
  const digits = convert(total, 'mg', amountUnit);
  return whichUnit({
    code,
    why: `That makes ${writeStrength(figures)}, ${verdict}.`,
    write: (to) => `${writeTyped(digits, to)} in ${writeTyped(diluentMl, 'mL')}`,
    unit: amountUnit,
    units: parts ? [] : swapsFor(amountUnit, isWeak),
    figuresIn: (to) => withAmountIn(figures, to),
  });
}

function labelDoubt(figures) {
  const { concentration, statedUnit, total, diluentMl, unit, parts } = figures;
  const byFormula = statedUnit && concentration && concentrationOf({ total, diluentMl });
  if (!byFormula || concentration.div(byFormula).sub(1).abs().lte(LABEL_TOLERANCE)) return null;
  const stated = writeStrength(strengthOf(figures));
  const worked = writeStrength({ unit, statedUnit, concentration: byFormula });
  const volume = writeTyped(diluentMl, 'mL');
  const liquid = {
    ...figures,
    form: 'liquid',
    total: concentration.mul(diluentMl),
    diluentMl: null,
  };
  return {
    code: `label:${toExactText(concentration)}:${toExactText(byFormula)}`,
    title: 'Which concentration is right?',
    message: `The label says ${stated}, but ${writeTyped(total, unit)} in ${volume} makes ${worked}. Which is right, or did the vial come as a liquid?`,
    choices: [
      !parts && {
        value: 'liquid',
        label: `It came as a liquid: ${volume} at ${stated}`,
        figures: liquid,
      },
      {
        value: 'mixed',
        label: `${worked}, as I mixed it`,
        figures: { ...figures, concentration: byFormula, statedUnit: null },
      },
      confirming(`${stated}, as the label says`),
    ].filter(Boolean),
  };
}

const inFractions = (figures) => ({
  ...figures,
  amountUnit: figures.amountUnit ?? figures.unit,
  parts: figures.parts?.map((part) => ({ unit: 'mg', ...part, amount: exactOrNull(part.amount) })),
  ...Object.fromEntries(
    ['total', 'concentration', 'diluentMl', 'statedPerMl'].map((name) => [
      name,
      exactOrNull(figures[name]),
    ]),
  ),
});

function doubtsAbout(given) {
  const figures = inFractions(given);
  if (figures.unit === 'IU') return [labelDoubt(figures)].filter(Boolean);
  const amounts = powderDoubts(figures);
  // An odd amount explains an odd concentration that was worked out from it: one question will do.
  const strength = (figures.statedUnit || !amounts.length) && strengthDoubt(figures);
  return [...amounts, strength, labelDoubt(figures)].filter(Boolean);
}

/** The confirmations that a saved vial stands for, of its first mix and of its present one. */
export function confirmedBy(vial) {
  if (!vial) return {};
  const firstMix = { ...vial, concentration: vial.topUps?.[0]?.from ?? vial.concentration };
  const doubts = [vial, firstMix].flatMap(doubtsAbout);
  return Object.fromEntries(doubts.map(({ code }) => [code, true]));
}

/** The first doubt that is neither `confirmed` nor about what the `vial` is already saved with. */
export function doubtAbout(figures, confirmed, vial) {
  const open = doubtsAbout(figures).filter(({ code }) => confirmed?.[code] !== true);
  if (!open.length) return null;
  const settled = confirmedBy(vial);
  return open.find(({ code }) => !settled[code]) ?? null;
}

/**
 * A doubt as a form asks it: each choice has the `changes` that it makes to the form's values.
 * `changesFor(choice)` gives those of a choice that mends the figures.
 */
export const askedInPlace = (doubt, { confirmed }, changesFor) =>
  doubt && {
    ...doubt,
    choices: doubt.choices.map((choice) => ({
      ...choice,
      changes: choice.figures
        ? changesFor(choice)
        : { confirmed: { ...confirmed, [doubt.code]: true } },
    })),
  };

/** For an action: asks about each doubt in turn, and gives the figures as the user meant them. */
export function settleFigures(answers, figures, vial) {
  const doubt = doubtAbout(figures, answers, vial);
  if (!doubt) return figures;
  const answer = ask(answers, doubt);
  const meant = doubt.choices.find(({ value }) => value === answer).figures;
  // If a later answer leads back to these figures, they are the ones that the user means.
  return settleFigures({ ...answers, [doubt.code]: true }, meant, vial);
}

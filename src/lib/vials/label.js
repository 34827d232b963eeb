import { confirmedBy, settleFigures } from '../draw/doubts';
import { toExactText } from '../numbers/exact';
import { defaultThreshold } from './stock';

/** What a sealed vial's label says, as it is saved. Only a liquid has a strength while sealed. */
export function labelOf({ peptideId, form = 'powder', unit, total, ...strength }) {
  const { concentration, statedUnit = null, statedPerMl } = form === 'liquid' ? strength : {};
  return {
    peptideId,
    form,
    unit,
    total: toExactText(total),
    concentration: toExactText(concentration),
    statedUnit,
    statedPerMl: toExactText(statedPerMl),
    diluentMl: null,
  };
}

/** What else is saved about a sealed vial with this label. */
export const detailsOf = (input, { total }) => ({
  lowStockThreshold: toExactText(input.lowStockThreshold ?? defaultThreshold(total)),
  iuPerMg: toExactText(input.iuPerMg),
  deadSpaceMl: toExactText(input.deadSpaceMl),
  syringeId: input.syringeId ?? null,
  printedExpiry: input.printedExpiry ?? null,
  expiresAt: input.printedExpiry ?? null,
  source: input.source ?? '',
  lot: input.lot ?? '',
  price: toExactText(input.price),
  note: input.note ?? '',
});

const STRENGTH = ['concentration', 'diluentMl', 'statedUnit', 'statedPerMl'];

const strengthIn = (source) =>
  Object.fromEntries(
    STRENGTH.filter((name) => source?.[name] !== undefined).map((name) => [name, source[name]]),
  );

/**
 * The `label` and `opening` that an action's input stands for, once the user has answered for any
 * figure that looks wrong. Figures that the `known` vials were saved with are not asked about.
 */
export function settleLabel(answers, input, ...known) {
  const { peptideId, amountUnit, opening } = input;
  const given = { ...labelOf(input), ...strengthIn(opening), amountUnit };
  const confirmed = Object.assign({}, ...known.map(confirmedBy), answers);
  const figures = settleFigures(confirmed, given);
  const strength = figures === given ? strengthIn(opening) : strengthIn(figures);
  return {
    label: labelOf({ ...figures, peptideId }),
    opening: opening && { ...opening, ...strength },
  };
}

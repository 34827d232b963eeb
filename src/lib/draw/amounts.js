import { exact, sum, ZERO } from '../numbers/exact';

/*
 * A dose is {amount, unit, part}: `part` is an index into a blend's parts, or null for the whole.
 * A mix is what a dose is drawn from, as typed in a calculator or saved on a vial:
 * {unit: 'mg' | 'IU', concentration, total, left, iuPerMg, deadSpaceMl, parts: [{name, amount}]}.
 * Its amounts are fractions in its own unit (per mL for the concentration), or null if unknown.
 */

/** The unit that vials of this kind are counted in. */
export const stockUnit = (unit) => (unit.startsWith('IU') ? 'IU' : 'mg');

/** Whether IU and mass both occur among these units, so that they need an IU-per-mg value. */
export const crossesIu = (...units) => new Set(units.map(stockUnit)).size > 1;

/** Converts among mcg, mg and IU. Null where it would need an IU-per-mg value that is missing. */
export function convert(amount, from, to, iuPerMg = null) {
  if (from === to) return exact(amount);
  const perMg = { mcg: 1000, mg: 1, IU: iuPerMg };
  if (perMg[from] == null || perMg[to] == null) return null;
  return exact(amount).div(exact(perMg[from])).mul(exact(perMg[to]));
}

/** An amount or concentration that was read, in mg or IU. Null if absent or not convertible. */
export const valueIn = ({ value, unit }, stock, iuPerMg) =>
  value && convert(value, unit.replace('/mL', ''), stock, iuPerMg);

/** A field's reading of an amount or a concentration, restated in mg or IU: {value, unit}. */
export function inStockUnit(reading) {
  const unit = stockUnit(reading.unit);
  return { value: valueIn(reading, unit), unit };
}

export const shareOfBlend = (parts, index) =>
  exact(parts[index].amount).div(sum(parts.map((part) => part.amount)));

/** How much of the whole blend a dose is, in the dose's own unit. */
export const wholeAmount = ({ amount, part }, parts) =>
  part == null ? exact(amount) : exact(amount).div(shareOfBlend(parts, part));

/** What each part of a blend delivers, in the dose's own unit. */
export const partAmounts = (dose, parts) =>
  parts.map(({ name }, index) => ({
    name,
    amount: wholeAmount(dose, parts).mul(shareOfBlend(parts, index)),
  }));

/**
 * What a dose takes from a mix, in the mix's unit: the `amount` injected, its `volumeMl` (null
 * with no concentration) and the `cost` with dead space. Null if the two units cannot meet.
 */
export function withdrawal(dose, mix) {
  const amount = convert(wholeAmount(dose, mix.parts), dose.unit, mix.unit, mix.iuPerMg);
  if (!amount) return null;
  if (!mix.concentration) return { amount, volumeMl: null, cost: amount };
  const lost = mix.concentration.mul(mix.deadSpaceMl ?? ZERO);
  return { amount, volumeMl: amount.div(mix.concentration), cost: amount.add(lost) };
}

export const isPartUsed = ({ left, total }) => Boolean(left) && !total?.equals(left);

/** The whole doses that an amount gives, and what is left over. */
export function wholeDoses(available, cost) {
  const count = available.div(cost).floor();
  return { count, leftOver: available.sub(count.mul(cost)) };
}

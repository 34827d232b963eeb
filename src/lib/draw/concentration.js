import { convert, stockUnit } from './amounts';
import { exact, exactOrNull } from '../numbers/exact';
import { writeDerived, writeTyped } from '../numbers/write';

/** Amount per mL, in the vial's own unit. A label's figure wins, since powder takes up room. */
export function concentrationOf({ total, diluentMl, labelConcentration }) {
  if (labelConcentration != null) return exact(labelConcentration);
  return total != null && diluentMl != null ? exact(total).div(exact(diluentMl)) : null;
}

/**
 * What a saved vial adds to a mix about its strength. `statedUnit` is the unit that its label used,
 * and `isStated` holds until a top-up makes the concentration a calculated one.
 */
export const strengthOf = ({ unit, concentration, statedUnit = null, topUps }) => ({
  unit,
  concentration: exactOrNull(concentration),
  statedUnit,
  isStated: Boolean(statedUnit) && !topUps?.length,
});

/** The `statedUnit` of a typed concentration, in a mix that is counted in `unit`. */
export const statedUnitOf = (reading, unit) =>
  stockUnit(reading.unit) === unit ? reading.unit.replace('/mL', '') : unit;

/** The unit per mL in which a concentration is shown: the label's, or else mcg or IU. */
export const concentrationUnit = ({ unit, statedUnit }) =>
  statedUnit ?? (unit === 'IU' ? 'IU' : 'mcg');

/** How to write a mix's concentration: one that `isStated` was typed, and keeps every digit. */
export const writerFor = ({ isStated }) => (isStated ? writeTyped : writeDerived);

export function writeStrength(mix) {
  const unit = concentrationUnit(mix);
  return writerFor(mix)(convert(mix.concentration, mix.unit, unit), `${unit}/mL`);
}

import { convert } from './amounts';
import { exact } from '../numbers/exact';
import { writeDerived, writeTyped } from '../numbers/write';

/** Amount per mL, in the vial's own unit. A label's figure wins, since powder takes up room. */
export function concentrationOf({ total, diluentMl, labelConcentration }) {
  if (labelConcentration != null) return exact(labelConcentration);
  return total != null && diluentMl != null ? exact(total).div(exact(diluentMl)) : null;
}

/** The unit per mL in which a concentration is shown. */
export const concentrationUnit = (stockUnit) => (stockUnit === 'IU' ? 'IU' : 'mcg');

export function writeConcentration(concentration, stockUnit, write = writeDerived) {
  const unit = concentrationUnit(stockUnit);
  return write(convert(concentration, stockUnit, unit), `${unit}/mL`);
}

/** How to write a mix's concentration: one that `isStated` was typed, and keeps every digit. */
export const writerFor = ({ isStated }) => (isStated ? writeTyped : writeDerived);

export const writeStrength = (mix) =>
  writeConcentration(mix.concentration, mix.unit, writerFor(mix));

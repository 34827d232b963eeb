import { withdrawal } from '../doses/amounts';
import { exact } from '../numbers/exact';
import { writeDerived } from '../numbers/write';
import { onScale, writeDraw, writeDrawInFull } from './syringes';
import { writeGivenDose } from './wording';

/** Warns someone who draws from habit that a new mix or syringe moves their mark. */
export function describeUnitsChange({ dose, before, mix, syringe }) {
  const volumeMl = withdrawal(dose, mix)?.volumeMl;
  if (!volumeMl || before?.volumeMl == null) return null;
  const sameScale = before.syringe.scale === syringe.scale;
  if (sameScale && volumeMl.equals(exact(before.volumeMl))) return null;

  const write = sameScale ? writeDraw : writeDrawInFull;
  const was =
    sameScale && syringe.scale
      ? writeDerived(onScale(before.volumeMl, syringe))
      : write(before.volumeMl, before.syringe);
  return `${writeGivenDose(dose)} is now ${write(volumeMl, syringe)}. It was ${was}.`;
}

import { withdrawal } from '../doses/amounts';
import { exact } from '../numbers/exact';
import { writeDerived } from '../numbers/write';
import { writeConcentration } from './concentration';
import { onScale, syringeById, writeDraw, writeDrawInFull } from './syringes';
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

/** The same, for the `log` of the user's last dose. It has the IU per mg that a new mix may lack. */
export function describeChangeSince(log, { mix, parts, syringe }) {
  if (!log) return null;
  return describeUnitsChange({
    dose: log,
    before: { volumeMl: log.volumeMl, syringe: syringeById(log.syringeId) },
    mix: { ...mix, parts, iuPerMg: mix.iuPerMg ?? log.iuPerMg },
    syringe,
  });
}

/** Old and new, if saving this mix would change a mixed vial's concentration. */
export function describeNewStrength(vialMix, mix) {
  if (!vialMix.concentration || vialMix.concentration.equals(mix.concentration)) return null;
  const [was, now] = [vialMix, mix].map((each) =>
    writeConcentration(each.concentration, each.unit),
  );
  return `This vial is ${was}, and would become ${now}. What is left stays the same.`;
}

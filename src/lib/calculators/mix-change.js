import { withdrawal } from '../doses/amounts';
import { exact } from '../numbers/exact';
import { writeDerived } from '../numbers/write';
import { writeStrength } from './concentration';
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

/** Says so where the figures in a calculator are not the mix that its saved vial holds. */
export function describeOtherMix({ vial, mix: vialMix }, mix) {
  if (!vialMix.concentration || mix?.concentration.equals(vialMix.concentration)) return null;
  const now = writeStrength(vialMix);
  if (mix) return `This is a different mix from the saved vial, which is ${now}.`;
  return vial.topUps.length
    ? `This vial was topped up, and is now ${now}. To draw from it, use Mixing and draw.`
    : null;
}

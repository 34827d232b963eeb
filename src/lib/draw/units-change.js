import { withdrawal } from './amounts';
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
  const write = sameScale ? writeDraw : writeDrawInFull;
  const now = write(volumeMl, syringe);
  // A saved volume may be rounded, and a change too small to show moves no mark.
  if (now === write(before.volumeMl, before.syringe)) return null;

  const was =
    sameScale && syringe.scale
      ? writeDerived(onScale(before.volumeMl, syringe))
      : write(before.volumeMl, before.syringe);
  return `${writeGivenDose(dose)} is now ${now}. It was ${was}.`;
}

/** The same, for a `dose` in the mix of an earlier `log`, whose IU per mg a new mix may lack. */
export function describeChangeSince(log, { mix: newMix, parts, syringe, dose = log }) {
  if (!log?.volumeMl) return null;
  const mix = { ...newMix, parts, iuPerMg: newMix.iuPerMg ?? log.iuPerMg };
  const [then, now] = [log, dose].map((each) => withdrawal(each, mix)?.amount);
  if (!then || !now) return null;
  const volumeMl = exact(log.volumeMl).mul(now).div(then);
  const before = { volumeMl, syringe: syringeById(log.syringeId) };
  return describeUnitsChange({ dose, before, mix, syringe });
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

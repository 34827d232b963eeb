import { isPartUsed, withdrawal } from './amounts';
import { exact } from '../numbers/exact';
import { writeDerived, writeTyped } from '../numbers/write';
import { nearestOf } from './marks';
import { fits, writeDraw } from './syringes';
import { isAsTyped, OTHER_MASS_UNIT, writeGivenDose, writeHandy, writePercent } from './wording';

const LEAST_ML = exact('0.02');
const MOST_ML = exact(1);
const MARK_TOLERANCE = exact('0.05');

const isUsualSize = (volumeMl) => volumeMl.gte(LEAST_ML) && volumeMl.lte(MOST_ML);
const exceedsVial = (cost, mix) => (mix.left ?? mix.total)?.lt(cost) ?? false;

function unitSlip({ dose, mix, volumeMl }) {
  const unit = OTHER_MASS_UNIT[dose.unit];
  if (!unit || dose.derived || isUsualSize(volumeMl)) return null;
  const swapped = withdrawal({ ...dose, unit }, mix);
  if (!isUsualSize(swapped.volumeMl) || exceedsVial(swapped.cost, mix)) return null;
  const size = volumeMl.gt(MOST_ML) ? 'large' : 'small';
  // A concentration typed in the wrong unit gives this same draw, so it is named too.
  const suspects = mix.isStated ? 'the units of the dose and the concentration' : 'the unit';
  return {
    message: `Check ${suspects}: ${writeGivenDose(dose)} makes a very ${size} draw, and 1 mg is 1,000 mcg.`,
    // One tap may lower a draw a thousandfold, but never raise it.
    fix: unit === 'mcg' ? { unit, label: `Did you mean ${writeTyped(dose.amount, unit)}?` } : null,
  };
}

function overVial({ dose, mix, amount, cost }) {
  if (!exceedsVial(cost, mix)) return null;
  const subject = cost.equals(amount) ? 'This dose' : 'With dead space, this dose';
  const write = cost.equals(amount) && isAsTyped({ dose, mix }) ? writeTyped : writeDerived;
  const stock = isPartUsed(mix)
    ? `has ${writeHandy(mix.left, mix.unit)} left`
    : `holds only ${writeHandy(mix.total, mix.unit, writeTyped)}`;
  return {
    message: `${subject} takes ${writeHandy(cost, mix.unit, write)}. The vial ${stock}.`,
  };
}

const overOneMl = ({ endMl }) =>
  endMl.gt(MOST_ML) && {
    message: 'This is more than 1 mL, which is a large injection. Check each figure and its unit.',
  };

const overSyringe = ({ endMl, syringe }) =>
  !fits(endMl, syringe) && {
    message: `This does not fit the syringe, which holds ${writeDraw(syringe.capacityMl, syringe)}. Mixing with less diluent makes a smaller draw.`,
  };

const tooSmall = ({ volumeMl }) =>
  volumeMl.lt(LEAST_ML) && {
    message:
      'This is below 0.02 mL, too little to measure well. Mixing with more diluent makes a larger draw.',
  };

function offMark({ marks }) {
  const nearest = nearestOf(marks);
  if (!nearest?.error.abs().gt(MARK_TOLERANCE)) return null;
  return {
    message: `This falls between marks, and the nearest is ${writePercent(nearest.error)} off.`,
  };
}

// The likeliest cause comes first.
const CHECKS = {
  'unit-slip': unitSlip,
  'over-vial': overVial,
  'over-1-ml': overOneMl,
  'over-syringe': overSyringe,
  'too-small': tooSmall,
  'off-mark': offMark,
};

export function warningsFor(draw) {
  const codes = draw.volumeMl ? Object.keys(CHECKS) : ['over-vial'];
  return codes.flatMap((code) => {
    const warning = CHECKS[code](draw);
    return warning ? [{ code, ...warning }] : [];
  });
}

/** The status tone of a warning with this code. */
export const warningTone = (code) =>
  ['unit-slip', 'over-vial'].includes(code) ? 'alarm' : 'caution';

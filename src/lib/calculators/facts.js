import { convert, partAmounts, stockUnit, wholeAmount } from '../draw/amounts';
import { writeDerived, writeTyped } from '../numbers/write';
import { concentrationUnit, writeStrength } from '../draw/concentration';
import { smallestStepMl, writeDraw } from '../draw/syringes';
import { inLabelUnit, OTHER_MASS_UNIT, writeHandy } from '../draw/wording';

/* A fact is a figure for the result card: {id, figure, caption}. */

function perStep(mix, syringe) {
  const stepMl = smallestStepMl(syringe);
  const { amount, unit } = inLabelUnit(mix.concentration.mul(stepMl), mix);
  return {
    id: 'amount-per-unit',
    figure: writeDerived(amount, unit),
    caption: syringe.scale ? `Per ${syringe.scale} unit` : `Per ${writeDraw(stepMl, syringe)} mark`,
  };
}

/** The concentration in its label's unit unless another is given, then in the other unit of mass. */
export function concentrationFact(mix, unit = concentrationUnit(mix)) {
  const writeIn = (statedUnit) => writeStrength({ ...mix, statedUnit });
  return {
    id: 'concentration',
    figure: writeIn(unit),
    caption: unit === 'IU' ? 'Concentration' : `or ${writeIn(OTHER_MASS_UNIT[unit])}`,
  };
}

function supplyFacts({ full, left, pricePerDose }, { unit, deadSpaceMl }) {
  // Its field is folded away, so the count has to say that dead space lowered it.
  const loss = deadSpaceMl?.gt(0) ? ', after dead space' : '';
  const { count, leftOver } = left ?? full ?? {};
  return [
    full && {
      id: 'doses-per-vial',
      figure: writeTyped(full.count, 'doses'),
      caption: `Per vial${loss}`,
    },
    left && {
      id: 'doses-left',
      figure: writeTyped(left.count, 'doses'),
      caption: `Still in the vial${full ? '' : loss}`,
    },
    count?.gt(0) &&
      leftOver.gt(0) && {
        id: 'left-over',
        figure: writeHandy(leftOver, unit),
        caption: 'Left over',
      },
    pricePerDose && {
      id: 'cost-per-dose',
      figure: writeDerived(pricePerDose),
      caption: 'Cost per dose',
    },
  ].filter(Boolean);
}

/** The figures under a result, the concentration first. Reconstitution always leads with mcg/mL. */
export const factsOf = ({ mix, supply, isMixing }, syringe) => [
  concentrationFact(mix, concentrationUnit(isMixing ? { unit: mix.unit } : mix)),
  ...(mix.form === 'liquid' && mix.total
    ? [{ id: 'vial-total', figure: writeTyped(mix.total, mix.unit), caption: 'In the vial' }]
    : []),
  perStep(mix, syringe),
  ...(supply ? supplyFacts(supply, mix) : []),
];

/** What a dose of a blend delivers: each part, then the whole. */
export function blendLines({ dose, mix }) {
  const parts = partAmounts(dose, mix.parts).map((part, index) => ({
    name: part.name,
    figure: (index === dose.part ? writeTyped : writeDerived)(part.amount, dose.unit),
  }));
  const write = dose.derived || dose.part != null ? writeDerived : writeTyped;
  const unit = stockUnit(dose.unit);
  const whole = writeHandy(convert(wholeAmount(dose, mix.parts), dose.unit, unit), unit, write);
  return [...parts, { name: 'In all', figure: whole }];
}

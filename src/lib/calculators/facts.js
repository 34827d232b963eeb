import { convert, partAmounts, stockUnit, wholeAmount } from '../draw/amounts';
import { exact } from '../numbers/exact';
import { writeDerived, writeTyped } from '../numbers/write';
import { writerFor, writeStrength } from '../draw/concentration';
import { writeDraw } from '../draw/syringes';
import { writeHandy } from '../draw/wording';

/* A fact is a figure for the result card: {id, figure, caption}. */

function perStep({ concentration, unit }, syringe) {
  const stepMl = syringe.scale ? exact(1).div(syringe.perMl) : syringe.markMl;
  return {
    id: 'amount-per-unit',
    figure: writeHandy(concentration.mul(stepMl), unit),
    caption: syringe.scale ? `Per ${syringe.scale} unit` : `Per ${writeDraw(stepMl, syringe)} mark`,
  };
}

export const concentrationFact = (mix) => ({
  id: 'concentration',
  figure: writeStrength(mix),
  caption: mix.unit === 'mg' ? `or ${writerFor(mix)(mix.concentration, 'mg/mL')}` : 'Concentration',
});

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

/** The figures under a result, the concentration first. */
export const factsOf = ({ mix, supply }, syringe) => [
  concentrationFact(mix),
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

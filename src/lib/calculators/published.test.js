import { convert } from '../draw/amounts';
import { exact } from '../numbers/exact';
import { onScale, syringeById, volumeOf } from '../draw/syringes';
import { examples } from './testing/published-examples.json';
import { doseToDraw, reconstitute } from './testing/typed';

const [u100, u40] = ['u100-1ml', 'u40-1ml'].map(syringeById);
const SOMATROPIN_IU_PER_MG = 3;

const onScales = (volumeMl) => ({
  volumeMl,
  syringeUnits: onScale(volumeMl, u100),
  u100Units: onScale(volumeMl, u100),
  u40Units: onScale(volumeMl, u40),
});

function answerFor({ inputs, published, labelConcentrationDiffersFromFormula }) {
  const dose = inputs.dose ? `${inputs.dose} ${inputs.doseUnit}` : '';
  if (!inputs.vialAmount) {
    return doseToDraw({ dose, labelConcentration: `${inputs.concentrationMgPerMl} mg/mL` });
  }
  return reconstitute({
    dose,
    amount: `${inputs.vialAmount} ${inputs.vialUnit}`,
    diluent: String(inputs.diluentMl),
    labelConcentration: labelConcentrationDiffersFromFormula
      ? String(published.concentrationMgPerMl)
      : '',
  });
}

function figuresFor(example) {
  const { somatropinMg, volumeMl, u100Units, u40Units } = example.inputs;
  if (somatropinMg) return { iu: convert(somatropinMg, 'mg', 'IU', SOMATROPIN_IU_PER_MG) };
  if (volumeMl) return onScales(exact(volumeMl));
  if (u100Units || u40Units) {
    const reading = { value: exact(u100Units ?? u40Units), unit: 'units' };
    return onScales(volumeOf(reading, u100Units ? u100 : u40));
  }
  const { mix, plan, supply } = answerFor(example);
  return {
    concentrationMgPerMl: mix.concentration,
    concentrationIuPerMl: mix.concentration,
    finalVolumeMl: mix.total?.div(mix.concentration),
    dosesPerVial: supply?.full?.count,
    ...(plan && onScales(plan.volumeMl)),
  };
}

const placesOf = (printed) => String(printed).split('.')[1]?.length ?? 0;

test.each(examples)('$product: $inputs', (example) => {
  const figures = figuresFor(example);
  for (const [name, printed] of Object.entries(example.published)) {
    expect([name, figures[name].round(placesOf(printed)).valueOf()]).toEqual([name, printed]);
  }
});

test.each(examples.filter((example) => example.labelConcentrationDiffersFromFormula))(
  '$product needs its labelConcentration: amount ÷ diluent would be wrong',
  (example) => {
    const { mix, byFormula } = answerFor(example);
    expect(byFormula.equals(mix.concentration)).toBe(false);
  },
);

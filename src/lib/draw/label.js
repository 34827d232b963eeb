import { exact, exactOrNull } from '../numbers/exact';
import { FIELDS } from '../numbers/fields';
import { entryOf, readNumber, withUnit } from '../numbers/read';
import { writeDerived, writeTyped } from '../numbers/write';
import { convert, stockUnit, valueIn } from './amounts';
import { concentrationOf, statedUnitOf, strengthOf, writeStrength } from './concentration';
import { askedInPlace, doubtAbout } from './doubts';
import { nameScale, smallestStepMl, writeDraw } from './syringes';
import { inLabelUnit } from './wording';

/*
 * A label's figures are {form, unit, total, concentration, diluentMl, statedUnit, statedPerMl},
 * named as on a saved vial. `form` is 'powder' or 'liquid', and `statedUnit` is null where the
 * concentration was worked out. Figures read from a form also have the `amountUnit` as typed.
 */

const LABEL_FIELDS = {
  amount: FIELDS.vialAmount,
  diluent: FIELDS.diluent,
  labelConcentration: FIELDS.labelConcentration,
  strength: FIELDS.strength,
  strengthPer: FIELDS.strengthPer,
  liquid: FIELDS.liquid,
};

const NOT_GIVEN = { value: null, unit: 'mg', status: 'empty' };

/** A form's value is an entry while it is being typed, and a reading once a schema has checked it. */
function readingOf(values, name) {
  const value = values[name] ?? NOT_GIVEN;
  return 'text' in value ? readNumber(value, LABEL_FIELDS[name]) : value;
}

function readLiquid(read) {
  const strength = read('strength');
  const unit = stockUnit(strength.unit);
  const perMl = strength.perMl ?? read('strengthPer').value;
  const concentration = strength.value && perMl && valueIn(strength, unit).div(perMl);
  const liquidMl = read('liquid').value;
  return {
    form: 'liquid',
    unit,
    total: concentration && liquidMl && concentration.mul(liquidMl),
    concentration,
    diluentMl: null,
    statedUnit: strength.unit,
    statedPerMl: perMl?.equals(1) ? null : perMl,
  };
}

function readPowder(read, iuPerMg) {
  const [amount, stated] = [read('amount'), read('labelConcentration')];
  const isStated = stated.status !== 'empty';
  const unit = stockUnit((isStated && amount.status === 'empty' ? stated : amount).unit);
  const total = valueIn(amount, unit);
  const diluentMl = read('diluent').value;
  return {
    form: 'powder',
    unit,
    total,
    // A label's figure that cannot be read must not leave amount ÷ diluent standing in for it.
    concentration: isStated
      ? valueIn(stated, unit, iuPerMg)
      : concentrationOf({ total, diluentMl }),
    diluentMl,
    statedUnit: isStated ? statedUnitOf(stated, unit) : null,
    statedPerMl: null,
    amountUnit: total ? amount.unit : unit,
  };
}

/** The figures that a form's label fields give so far. `iuPerMg` lets IU and mass meet. */
export function readLabel(values, iuPerMg = null) {
  const read = (name) => readingOf(values, name);
  return values.form === 'liquid' ? readLiquid(read) : readPowder(read, iuPerMg);
}

/** The label fields that read back as these figures, or as this vial. */
export function labelValues(figures) {
  const { form = 'powder', unit = 'mg', amountUnit = unit, ...given } = figures ?? {};
  const [total, concentration] = [given.total, given.concentration].map(exactOrNull);
  const statedUnit = given.statedUnit ?? unit;
  const perMl = exact(given.statedPerMl ?? 1);
  const stated = given.statedUnit && concentration && convert(concentration, unit, statedUnit);
  const [powder, liquid] = form === 'liquid' ? [null, { stated }] : [{ stated, total }, null];
  return {
    form,
    amount: entryOf(powder?.total && convert(total, unit, amountUnit), amountUnit),
    diluent: entryOf(powder && given.diluentMl, 'mL'),
    labelConcentration: entryOf(powder?.stated, `${statedUnit}/mL`),
    strength: entryOf(liquid?.stated?.mul(perMl), statedUnit),
    strengthPer: entryOf(perMl, 'mL'),
    liquid: entryOf(liquid?.stated && total?.div(concentration), 'mL'),
    confirmed: {},
  };
}

/** The fields that differ between two sets of figures. The rest stay as they were typed. */
function labelChanges(values, before, after) {
  const [was, now] = [before, after].map(labelValues);
  const differs = ([name, value]) => JSON.stringify(value) !== JSON.stringify(was[name]);
  const changes = Object.fromEntries(Object.entries(now).filter(differs));
  if (!after.parts) return changes;
  const parts = values.parts.map((part, index) => ({
    ...part,
    amount: withUnit(part.amount, after.parts[index].unit, FIELDS.partAmount),
  }));
  return { ...changes, amount: values.amount, parts };
}

/** The question that a form's label `values` raise, if any, with the changes that answer it. */
export const doubtAboutLabel = (values, figures, vial) =>
  askedInPlace(doubtAbout(figures, values.confirmed, vial), values, (choice) =>
    labelChanges(values, figures, choice.figures),
  );

/** A strength typed with its volume, as in "2.5 mg/0.5 mL", fills in that volume. */
export function withStrength(strength) {
  const { perMl } = readNumber(strength, FIELDS.strength);
  return perMl ? { strength, strengthPer: entryOf(perMl, 'mL') } : { strength };
}

/** A volume typed after the strength would overrule the one in its own field, so that goes. */
export function withStrengthPer({ strength }, strengthPer) {
  const { perMl, unit } = readNumber(strength, FIELDS.strength);
  return { strengthPer, ...(perMl && { strength: withUnit(strength, unit, FIELDS.strength) }) };
}

/** The changes that make a liquid of a strength that was typed as a powder's amount, or null. */
export function asLiquid({ amount }) {
  if (!readNumber(amount, FIELDS.strength).perMl) return null;
  return { form: 'liquid', amount: entryOf(null, amount.unit), ...withStrength(amount) };
}

/** What the figures come to, as {title, detail}; null until they give a concentration. */
export function describeLabel(figures, syringe) {
  const mix = strengthOf(figures);
  if (!mix.concentration) return null;
  const stepMl = smallestStepMl(syringe);
  const { amount, unit } = inLabelUnit(mix.concentration.mul(stepMl), mix);
  const isCounted = figures.form === 'liquid' && figures.total;
  const total = isCounted && convert(figures.total, mix.unit, mix.statedUnit);
  return {
    title: total ? `${writeTyped(total, mix.statedUnit)} in the vial` : writeStrength(mix),
    detail: `${writeDraw(stepMl, syringe)} on ${nameScale(syringe)} is ${writeDerived(amount, unit)}`,
  };
}

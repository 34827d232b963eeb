import { lazy, object } from 'yup';
import { stockUnit } from '../../draw/amounts';
import { concentrationOf } from '../../draw/concentration';
import { doubtAbout } from '../../draw/doubts';
import { LABEL_INPUTS } from '../../draw/inputs';
import { labelValues, readLabel } from '../../draw/label';
import { dayInput, fail, numberInput } from '../../forms/inputs';
import { exact } from '../../numbers/exact';
import { FIELDS } from '../../numbers/fields';
import { entryOf, readNumber } from '../../numbers/read';
import { dayOf } from '../../time/days';
import { labelOf } from '../label';
import { lastOpened, openingLike } from '../next-vial';
import { describeNewUnits, firstConcentration, opened } from '../opening';
import { entryOfUseBy, inputOfUseBy, savedUseBy } from '../use-by';

// The schemas' context is {today, vial?}.
const optional = { optional: true };

// A vial can be restored from a backup with no concentration, and an edit need not supply one.
const hasStrength = (diluent, { parent, options }) =>
  Boolean(diluent.value) ||
  parent.labelConcentration.status !== 'empty' ||
  (options.context.vial?.state ?? 'on_hand') !== 'on_hand';

function inVialUnit({ value, unit }, context) {
  const labelled = stockUnit(context.parent.amount.unit);
  const fits = !value || stockUnit(unit) === labelled;
  return fits || fail(context, `The vial is labelled in ${labelled}, and this is in ${unit}.`);
}

const MIXING_INPUTS = {
  diluent: numberInput(FIELDS.diluent, optional).test(
    'strength',
    'Enter the diluent that you added. If the vial came ready to use, choose Liquid.',
    hasStrength,
  ),
  labelConcentration: numberInput(FIELDS.labelConcentration, optional).test(inVialUnit),
};

const LIFE_INPUTS = {
  mixedOn: dayInput('The date').test(
    'past',
    'That date is in the future.',
    (day, { options }) => day <= options.context.today,
  ),
  useBy: inputOfUseBy(({ mixedOn }) => mixedOn),
};

/** What a form asks about a vial's contents, by their `form` and whether the vial `isOpen`. */
export const contentsInputs = ({ form, isOpen }) => ({
  ...LABEL_INPUTS[form],
  ...(isOpen && form === 'powder' && MIXING_INPUTS),
  ...(isOpen && LIFE_INPUTS),
  deadSpace: numberInput(FIELDS.deadSpace, optional),
  iuPerMg: numberInput(FIELDS.iuPerMg, optional),
});

export const startSchema = lazy((values) => object(contentsInputs(values)));

/** Those fields for a vial, or blank for none. A topped-up vial shows its first mix. */
export function contentsValues(vial, mixedOn) {
  return {
    ...labelValues(vial && { ...vial, concentration: firstConcentration(vial) }),
    mixedOn,
    useBy: entryOfUseBy(vial),
    syringeId: vial?.syringeId ?? null,
    deadSpace: entryOf(vial?.deadSpaceMl, 'mL'),
    iuPerMg: entryOf(vial?.iuPerMg),
  };
}

// A calculator's figures arrive in the screen's address, which anyone can mistype.
const amountIn = (text) =>
  /^\d+(\.\d+|\/[1-9]\d*)?$/.test(text) && exact(text).gt(0) ? text : null;

/** The strength that a calculator worked out for a sealed vial, if it gave one. */
function calculated(vial, given) {
  const [diluentMl, concentration] = [given.diluentMl, given.concentration].map(amountIn);
  const isOwnUnit = (unit) => unit === given.statedUnit && stockUnit(unit) === vial.unit;
  const statedUnit = concentration && FIELDS.strength.units.find(isOwnUnit);
  if (vial.form === 'liquid' || (!diluentMl && !concentration)) return null;
  if (diluentMl && !statedUnit) {
    return { diluentMl, statedUnit: null, concentration: concentrationOf({ ...vial, diluentMl }) };
  }
  return { diluentMl, concentration, statedUnit: statedUnit ?? vial.unit };
}

/** A sealed vial, filled in from a calculator's figures where `given` has any, else as the last. */
export function startValues(state, vial, given, now) {
  const like = openingLike(vial, lastOpened(state, vial.peptideId));
  const syringeId = given.syringeId ?? like.syringeId;
  const deadSpaceMl = amountIn(given.deadSpaceMl) ?? like.deadSpaceMl;
  const opening = { ...like, ...calculated(vial, given), syringeId, deadSpaceMl };
  return {
    ...contentsValues(opened(vial, opening, now), given.mixedOn ?? dayOf(now)),
    isOpen: true,
    discardsOld: false,
  };
}

/** The figures that the fields give so far. A sealed powder has no strength yet. */
export const figuresOf = (values) =>
  readLabel(values.isOpen ? values : { ...values, diluent: null, labelConcentration: null });

export function openingInput(values) {
  const { diluentMl, concentration, statedUnit, statedPerMl } = figuresOf(values);
  return {
    diluentMl,
    concentration,
    statedUnit,
    statedPerMl,
    reconstitutedAt: values.mixedOn,
    ...savedUseBy(values.useBy, values.mixedOn),
    syringeId: values.syringeId,
    deadSpaceMl: values.deadSpace.value,
    iuPerMg: values.iuPerMg.value,
  };
}

/**
 * The forms that open a vial say beside their Save button how the units change. That is no answer
 * while a figure is in doubt, since settling the doubt can change the units again.
 */
export const answersIn = (values) => ({
  ...values.confirmed,
  'units-change': !doubtAbout(figuresOf(values), values.confirmed),
});

export function startInput(values) {
  const { form, unit, total, amountUnit } = figuresOf(values);
  const label = { form, unit, total, amountUnit };
  return { label, opening: openingInput(values), answers: answersIn(values) };
}

/** How the figures typed so far would move the user's mark; null if they would not. */
export function previewNewUnits(state, peptideId, values) {
  const figures = figuresOf(values);
  if (!peptideId || !values.isOpen || !figures.total || !figures.concentration) return null;
  return describeNewUnits(state, {
    ...labelOf({ ...figures, peptideId }),
    balance: figures.total,
    concentration: figures.concentration,
    syringeId: values.syringeId,
    iuPerMg: readNumber(values.iuPerMg, FIELDS.iuPerMg).value,
  });
}

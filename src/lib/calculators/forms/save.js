import { lazy, object } from 'yup';
import { valueIn } from '../../draw/amounts';
import { numberInput, peptideIdInput, textInput } from '../../forms/inputs';
import { MAX_NAME_LENGTH } from '../../limits';
import { ZERO } from '../../numbers/exact';
import { FIELDS } from '../../numbers/fields';
import { blank, readNumber } from '../../numbers/read';
import { writeTyped } from '../../numbers/write';
import { isSameBlend, sameName } from '../../peptides/blends';
import { entryOfUseBy, inputOfUseBy, savedUseBy } from '../../vials/use-by';
import { handOverToVial } from '../handover';
import { canHold, isInVial } from '../vial-match';

/** The vial amount, in the units that can go with this mix's concentration. */
export const totalField = ({ unit }) => ({
  ...FIELDS.vialAmount,
  units: unit === 'IU' ? ['IU'] : ['mcg', 'mg'],
});

export const blendsLike = (mix, peptides) =>
  peptides.filter((peptide) => isSameBlend(mix.parts ?? [], peptide.parts));

/** "A + B", with the amounts too where a blend of other proportions has that name already. */
function nameBlend({ parts }, peptides) {
  const nameWith = (write) => (parts ?? []).map(write).join(' + ').slice(0, MAX_NAME_LENGTH);
  const plain = nameWith(({ name }) => name);
  return peptides.some(({ name }) => sameName(name, plain))
    ? nameWith(({ name, amount }) => `${name} ${writeTyped(amount, 'mg')}`)
    : plain;
}

const isSameFigure = (a, b) => (a ?? ZERO).equals(b ?? ZERO);

/** A mix that an open vial already holds has nothing to add to it, so it is the next vial's. */
const repeatsVial = ({ mix, isMixing }, { vial, mix: vialMix }) =>
  isMixing &&
  vial.state === 'in_use' &&
  isInVial(vialMix, mix) &&
  ['deadSpaceMl', 'iuPerMg'].every((name) => isSameFigure(mix[name], vialMix[name]));

/** A liquid takes no diluent, and while it is sealed it can only have its label's strength. */
const suitsLiquid = ({ vial, mix: vialMix }, mix) =>
  !mix.diluentMl && (vial.state !== 'on_hand' || isInVial(vialMix, mix));

/** The vials that a mix can be saved to. */
export const vialsFor = (mix, vials) =>
  vials.filter(
    (each) => canHold(each.mix, mix) && (each.vial.form !== 'liquid' || suitsLiquid(each, mix)),
  );

/** `linked` is the vial that the calculator's figures belong to, if any. */
export function saveValues(answer, { linked, vials, peptides }) {
  const { mix } = answer;
  const fitting = vialsFor(mix, vials);
  const peptideId = linked?.peptide.id ?? blendsLike(mix, peptides)[0]?.id ?? null;
  const sealed = fitting.find(
    ({ vial, hasExpired }) =>
      vial.peptideId === peptideId && vial.state === 'on_hand' && !hasExpired,
  );
  const target = fitting.includes(linked) && !repeatsVial(answer, linked) ? linked : sealed;
  return {
    vialId: target?.vial.id ?? null,
    peptideId,
    name: nameBlend(mix, peptides),
    // Pharmacies print a liquid's strength in mg/mL.
    form: mix.form === 'liquid' || mix.statedUnit === 'mg' ? 'liquid' : 'powder',
    amount: blank(mix.unit),
    liquid: blank('mL'),
    useBy: entryOfUseBy(null),
  };
}

/** Which questions "Save to vial" has to ask, given the `target` vial (null for a new one). */
export function questionsFor({ mix, target, peptideId }) {
  const isBlend = Boolean(mix.parts?.length);
  return {
    peptide: !target && !isBlend,
    blend: !target && isBlend,
    blendName: !target && isBlend && !peptideId,
    total: !target && !mix.total,
    useBy: !target || target.vial.state === 'on_hand',
  };
}

/** The mix with the vial's amount that the sheet's `values` give, where the calculator had none. */
export function withTotal(mix, { form, amount, liquid }) {
  if (mix.total) return mix;
  if (form === 'liquid') {
    const liquidMl = readNumber(liquid, FIELDS.liquid).value;
    return { ...mix, form, total: liquidMl && mix.concentration.mul(liquidMl) };
  }
  const reading = readNumber(amount, totalField(mix));
  return { ...mix, form, total: valueIn(reading, mix.unit), amountUnit: reading.unit };
}

export const saveSchema = lazy(({ vialId, peptideId, form }, { context }) => {
  const { mix, vials, today } = context;
  const asks = questionsFor({ mix, target: vials.find(vialId), peptideId });
  const total =
    form === 'liquid'
      ? { liquid: numberInput(FIELDS.liquid) }
      : { amount: numberInput(totalField(mix)) };

  return object({
    ...(asks.peptide && { peptideId: peptideIdInput }),
    ...(asks.blendName && {
      name: textInput('The name', MAX_NAME_LENGTH).required('The blend needs a name.'),
    }),
    ...(asks.total && total),
    ...(asks.useBy && { useBy: inputOfUseBy(() => today) }),
  });
});

/** The input of the action that saves the sheet's `values`, with their use-by already checked. */
export function vialInput(values, { answer, linked, target, confirmed, syringe, today }) {
  const asks = questionsFor({ mix: answer.mix, target, peptideId: values.peptideId });
  const mix = asks.total ? withTotal(answer.mix, values) : answer.mix;
  const { unit, total, amountUnit, form = 'powder', parts } = mix;
  const opening = {
    ...handOverToVial({ ...answer, mix }, syringe, target, linked?.vial.id === target?.vial.id),
    ...(asks.useBy && savedUseBy(values.useBy, today)),
  };
  // The sheet says beside its button how the usual units change.
  const input = { unit, total, opening, answers: { ...confirmed, 'units-change': true } };
  if (target) return { ...input, vialId: target.vial.id };
  const { concentration, statedUnit, statedPerMl } = opening;
  return {
    ...input,
    form,
    amountUnit,
    ...(form === 'liquid' && { concentration, statedUnit, statedPerMl }),
    ...(asks.blendName ? { blend: { name: values.name, parts } } : { peptideId: values.peptideId }),
  };
}

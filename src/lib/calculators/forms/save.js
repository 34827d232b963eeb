import { lazy, object } from 'yup';
import { numberInput, peptideIdInput, textInput } from '../../forms/inputs';
import { MAX_NAME_LENGTH } from '../../limits';
import { FIELDS } from '../../numbers/fields';
import { entryOfUseBy, inputOfUseBy } from '../../vials/use-by';
import { canHold, isSameBlend } from '../vial-match';
import { blank } from './reader';

/** The vial amount, in the units that can go with this mix's concentration. */
export const totalField = ({ unit }) => ({
  ...FIELDS.vialAmount,
  units: unit === 'IU' ? ['IU'] : ['mcg', 'mg'],
});

export const blendsLike = (mix, peptides) =>
  peptides.filter((peptide) => isSameBlend(mix.parts, peptide.parts));

export function saveValues(mix, saved) {
  const target = saved && canHold(saved.mix, mix) ? saved : null;
  return {
    vialId: target?.vial.id ?? null,
    peptideId: target?.peptide.id ?? null,
    blendName: (mix.parts ?? [])
      .map((part) => part.name)
      .join(' + ')
      .slice(0, MAX_NAME_LENGTH),
    total: blank(mix.unit),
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

export const saveSchema = lazy(({ vialId, peptideId }, { context: { mix, vials, today } }) => {
  const asks = questionsFor({ mix, target: vials.find(vialId), peptideId });

  return object({
    ...(asks.peptide && { peptideId: peptideIdInput }),
    ...(asks.blendName && {
      blendName: textInput('The name', MAX_NAME_LENGTH).required('The blend needs a name.'),
    }),
    ...(asks.total && { total: numberInput(totalField(mix)) }),
    ...(asks.useBy && { useBy: inputOfUseBy(() => today) }),
  });
});

import { settleFigures } from '@/src/lib/draw/doubts';
import { BLEND_PARTS, MAX_NAME_LENGTH } from '@/src/lib/limits';
import { toExactText } from '@/src/lib/numbers/exact';
import { isSameBlend, sameName } from '@/src/lib/peptides/blends';
import { libraryEntry } from '@/src/lib/peptides/catalogue';
import { existing, refuseIf } from '@/src/lib/refusal';
import { newId } from '../ids';
import { REFERENCES } from '../schema';

/** True once any record refers to the peptide, after which it stays and its parts are fixed. */
export const isInUse = (state, peptideId) =>
  REFERENCES.some(
    ([table, column, target]) => target === 'peptides' && state[table].latest(column, peptideId),
  );

function added(state, fields) {
  const peptide = { ...fields, id: newId() };
  return { peptides: state.peptides.add(peptide), result: { peptideId: peptide.id } };
}

/** Makes a bundled peptide one of the user's own, if it is not yet. */
export function adoptPeptide(state, { libraryEntryId }) {
  const adopted = state.peptides.latest('libraryEntryId', libraryEntryId);
  if (adopted) return { result: { peptideId: adopted.id } };
  const { name, halfLifeHours } = libraryEntry(libraryEntryId);
  return added(state, {
    name,
    halfLifeHours: toExactText(halfLifeHours),
    isCustom: false,
    libraryEntryId,
  });
}

/** The parts as they are saved, once the user has answered for any amount that looks wrong. */
function settleParts(answers, parts, peptide) {
  const before = peptide && { unit: 'mg', parts: peptide.parts };
  return settleFigures(answers, { unit: 'mg', parts }, before).parts.map(({ name, amount }) => ({
    name: name.trim(),
    amount: toExactText(amount),
  }));
}

/** Adds a custom peptide, or with an `id` edits one. A blend lists its parts in mg, each with the `unit` typed. */
export function savePeptide(state, { id, name: typedName, halfLifeHours, parts = [], answers }) {
  const name = typedName.trim();
  const beside = { field: 'name' };
  refuseIf(!name, 'The peptide needs a name.', beside);
  refuseIf(
    name.length > MAX_NAME_LENGTH,
    `The name is over ${MAX_NAME_LENGTH} characters long.`,
    beside,
  );
  const namesake = state.peptides
    .all()
    .find((other) => other.id !== id && sameName(other.name, name));
  // A blend that is typed again, as for its next vial, is the one that the user already has.
  if (!id && isSameBlend(parts, namesake?.parts)) return { result: { peptideId: namesake.id } };
  refuseIf(namesake, `You already have a peptide named “${name}”.`, beside);
  refuseIf(
    parts.length && (parts.length < BLEND_PARTS.least || parts.length > BLEND_PARTS.most),
    `A blend has ${BLEND_PARTS.least} to ${BLEND_PARTS.most} parts.`,
  );
  // Saved doses name a part by its place and share, so those stay once anything refers to them.
  const partsAreFixed = isInUse(state, id);
  const twin = parts.find((part, index) =>
    parts.slice(0, index).some((other) => sameName(other.name, part.name)),
  );
  refuseIf(twin && !partsAreFixed, `Two parts are named “${twin?.name.trim()}”.`);

  const peptide = id && existing(state.peptides.get(id), 'peptide');
  const fields = {
    name,
    halfLifeHours: toExactText(halfLifeHours),
    parts: partsAreFixed ? peptide.parts : settleParts(answers, parts, peptide),
  };
  if (!peptide) return added(state, fields);
  return { peptides: state.peptides.update(peptide, fields), result: { peptideId: id } };
}

export function removePeptide(state, { id }) {
  const peptide = existing(state.peptides.get(id), 'peptide');
  refuseIf(isInUse(state, id), `${peptide.name} has vials, doses or protocols, so it stays.`);
  return { peptides: state.peptides.remove(peptide) };
}

import { savePeptide } from './peptides';
import { addVials } from './vials';

/** A new `blend` and its first vial as one commit, so that neither is ever saved alone. */
export function addBlendVial(state, { blend, ...vial }, now) {
  const { peptides = state.peptides, result } = savePeptide(state, {
    ...blend,
    answers: vial.answers,
  });
  return { peptides, ...addVials({ ...state, peptides }, { ...vial, ...result }, now) };
}

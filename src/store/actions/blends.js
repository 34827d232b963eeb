import { savePeptide } from './peptides';
import { addVials } from './vials';

/** A new blend and its first vial as one commit, so that neither is ever saved alone. */
export function addBlendVial(state, { name, parts, ...vial }, now) {
  const { peptides, result } = savePeptide(state, { name, parts });
  return { peptides, ...addVials({ ...state, peptides }, { ...vial, ...result }, now) };
}

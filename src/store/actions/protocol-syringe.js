import { MOST_IN_A_SYRINGE } from '@/src/lib/protocols/syringe';
import { existing, refuseIf } from '@/src/lib/refusal';
import { newId } from '../ids';

/** Makes a protocol share a syringe with these others, and with no more than those. */
export function withSyringeShared(state, id, otherIds) {
  const { protocols } = state;
  const group = [id, ...otherIds].map((each) => existing(protocols.get(each), 'protocol'));
  const beside = { field: 'sharesWith' };
  refuseIf(
    group.length > MOST_IN_A_SYRINGE,
    `At most ${MOST_IN_A_SYRINGE} protocols can share a syringe.`,
    beside,
  );
  refuseIf(
    new Set(group.map(({ peptideId }) => peptideId)).size < group.length,
    'Protocols of the same peptide cannot share a syringe.',
    beside,
  );
  const before = protocols.where('sharedSyringe', group[0].sharedSyringe);
  const isUnchanged =
    group.every((each) => before.includes(each)) && before.length === group.length;
  if (isUnchanged || (!before.length && !otherIds.length)) return state;
  const sharedSyringe = otherIds.length ? newId() : null;
  return { ...state, protocols: protocols.update(group, { sharedSyringe }) };
}

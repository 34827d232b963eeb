import { ask } from '@/src/lib/questions';
import { existing } from '@/src/lib/refusal';
import { groupOf } from '@/src/lib/vials/groups';
import { groupQuestion } from '@/src/lib/vials/questions';

export const vialWithId = (state, vialId) => existing(state.vials.get(vialId), 'vial');

/** An action's outcome that sets these fields on one vial. */
export const replaceVial = (state, vial, fields) => ({
  vials: state.vials.update(vial, fields),
  result: { vialId: vial.id, count: 1 },
});

/** The vials that the user means to `verb`: this one, or on request all the sealed ones like it. */
export function vialsMeant(state, vial, answers, verb, options) {
  const group = groupOf(state, vial);
  return ask(answers, groupQuestion(group, verb, options)) > 1 ? group : [vial];
}

/** The log with every draw from this vial cut loose from it. Each dose keeps its volume. */
export function withoutVial(doseLogs, vialId) {
  const first = doseLogs.update(doseLogs.where('vialId', vialId), { vialId: null, deducted: null });
  const second = { secondVialId: null, secondDeducted: null };
  return first.update(first.where('secondVialId', vialId), second);
}

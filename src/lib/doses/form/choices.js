import { withdrawal } from '../../draw/amounts';
import { writeDose } from '../../draw/describe-dose';
import { splitByVial } from '../../history/injections';
import { activeProtocols, doseOn, nameOf } from '../../schedule/protocols';
import { DAY, dayOf } from '../../time/days';
import { defaultVial, lastVialOf } from '../../vials/default-vial';
import { writeLeft } from '../../vials/describe';
import { vialOption, writeVialName } from '../../vials/names';
import { vialsInUse } from '../../vials/stock';
import { factLine } from '../../words';
import { sourceOf } from '../source';

// Long enough to reach the dose before or after, on a weekly schedule too.
const NEARBY = 14 * DAY;

/** The value of a vial's option, or of one that finishes a vial and goes on to a second. */
export const vialChoiceOf = (vialId, secondVialId) =>
  secondVialId ? `${vialId}+${secondVialId}` : (vialId ?? null);

function vialsAround({ state, draft, vial, edited }) {
  const { peptideId, takenAt } = draft;
  const nearby = state.doseLogs
    .between(takenAt - NEARBY, takenAt + NEARBY)
    .filter((log) => log.peptideId === peptideId)
    .reverse();
  const used = [edited?.peptideId === peptideId && edited, ...nearby].filter(Boolean);
  const ids = new Set([
    vial?.id,
    ...vialsInUse(state, peptideId).map(({ id }) => id),
    lastVialOf(state, peptideId)?.id,
    ...used.flatMap(splitByVial).map(({ vialId }) => vialId),
  ]);
  return [...ids].map((id) => state.vials.get(id)).filter(Boolean);
}

/** Each pair of an open vial with less than this dose left, and one that can give the rest. */
function finishingPairs(dose) {
  const { state, draft, edited, vial, secondVial, now } = dose;
  if (secondVial) return [[vial, secondVial]];
  if (!draft.amount) return [];
  const { choices } = defaultVial(state, { ...draft, dose: draft, edited }, now);
  const isShort = (each) => {
    const mix = sourceOf(dose, each);
    return mix.left.gt(0) && withdrawal(draft, mix)?.cost.gt(mix.left);
  };
  return choices
    .filter(isShort)
    .flatMap((first) => choices.filter((next) => next !== first).map((next) => [first, next]));
}

/** The vials that a reviewed dose can come from, each option with the `fields` that it sets. */
export function vialChoices(dose) {
  const { state, now } = dose;
  const name = (vial) => writeVialName(state, vial, now);
  return [
    ...vialsAround(dose).map((vial) => ({
      ...vialOption(state, vial, now),
      fields: { vialId: vial.id },
    })),
    ...finishingPairs(dose).map(([first, next]) => ({
      value: vialChoiceOf(first.id, next.id),
      label: 'Finish one vial, then the next',
      detail: `First ${name(first)} (${writeLeft(first)} left), then ${name(next)}`,
      fields: { vialId: first.id, secondVialId: next.id },
    })),
    { value: null, label: 'No vial', fields: { vialId: null } },
  ];
}

/** False where the only protocol is this peptide's, which the line beside Save already covers. */
export function hasProtocolChoice(state, { peptideId, protocolId }) {
  const [first, second] = activeProtocols(state);
  return Boolean(protocolId || second || (first && first.peptideId !== peptideId));
}

/** The protocols that a dose can belong to: the active ones, and the one chosen. */
export function protocolChoices(state, protocolId, at) {
  const protocols = new Set([...activeProtocols(state), state.protocols.get(protocolId)]);
  return [
    ...[...protocols].filter(Boolean).map((protocol) => {
      const dose = doseOn(protocol, dayOf(at));
      const peptide = state.peptides.get(dose.peptideId);
      const label = nameOf(state, protocol);
      const detail = factLine(label !== peptide.name && peptide.name, writeDose(dose, peptide));
      return { value: protocol.id, label, detail };
    }),
    { value: null, label: 'None chosen' },
  ];
}

import { byDueTime } from '../schedule/agenda';
import { isFreeFor, reminderFor, remindersNear } from '../schedule/matching';
import { doseOf, nameOf } from '../schedule/protocols';
import { DAY } from '../time/days';
import { writeMoment } from '../time/write';
import { describeVial, vialStatus, writeVialDates, writeVialSettings } from '../vials/describe';
import { vialsInUse } from '../vials/stock';
import { factLine } from '../words';
import { writeDose } from '../draw/describe-dose';
import { lastDose } from '../history/last-dose';

// Long enough to reach the dose or reminder before or after, on a weekly schedule too.
const NEARBY = 14 * DAY;

/** The vials a dose can come from: those in use, the one chosen, and those used around its time. */
export function vialChoices(state, { peptideId, vialId, takenAt }, now) {
  const at = takenAt ?? now;
  const nearby = state.doseLogs
    .between(at - NEARBY, at + NEARBY)
    .filter((log) => log.peptideId === peptideId)
    .reverse();
  const ids = new Set([
    ...vialsInUse(state, peptideId).map((vial) => vial.id),
    ...[lastDose(state, peptideId), ...nearby].map((log) => log?.vialId),
    vialId,
  ]);
  const vials = [...ids].map((id) => state.vials.get(id)).filter(Boolean);
  return [
    ...vials.map((vial) => ({
      value: vial.id,
      label: describeVial(vial),
      detail: factLine(
        vialStatus(vial, now).text,
        writeVialDates(vial, now),
        writeVialSettings(vial),
      ),
    })),
    { value: null, label: 'No vial' },
  ];
}

/** The protocols a dose can belong to: the active ones, and the one chosen. */
export function protocolChoices(state, { protocolId }) {
  const protocols = state.protocols
    .all()
    .filter(({ id, status }) => status === 'active' || id === protocolId);
  return [
    { value: null, label: 'None chosen' },
    ...protocols.map((protocol) => {
      const peptide = state.peptides.get(protocol.peptideId);
      const label = nameOf(state, protocol);
      const dose = writeDose(doseOf(protocol), peptide);
      return {
        value: protocol.id,
        label,
        detail: factLine(label !== peptide.name && peptide.name, dose),
      };
    }),
  ];
}

/** What a dose of a blend can be of. */
export const partChoices = (parts) => [
  { value: null, label: 'The whole blend' },
  ...parts.map(({ name }, index) => ({ value: index, label: name })),
];

/** The reminders a dose can complete: its own, those near it, and one it is late or early for. */
export function reminderChoices(state, draft, now) {
  const around = remindersNear(state, draft, NEARBY).sort(byDueTime);
  const near = new Set([
    reminderFor(state, draft),
    ...remindersNear(state, draft),
    around.findLast(({ dueAt }) => dueAt <= draft.takenAt),
    around.find(({ dueAt }) => dueAt > draft.takenAt),
  ]);
  const open = [...near].filter((each) => each && isFreeFor(each, draft.id)).sort(byDueTime);
  return [
    ...open.map(({ id, dueAt, protocolId }) => ({
      value: id,
      label: `The reminder ${writeMoment(dueAt, now)}`,
      detail: state.protocols.get(protocolId)?.name,
    })),
    { value: null, label: 'No reminder: an extra dose' },
  ];
}

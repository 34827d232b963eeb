import { writeTyped } from '../numbers/write';
import { lastDose } from '../history/last-dose';
import { addDays, DAY, dayOf } from '../time/days';
import { writeExpiry, writeLeft } from './describe';
import { describeReach } from './describe-supply';
import { groupBy } from './groups';
import { EXPIRY_NOTICE_DAYS, isExpired } from './stock';
import { supplies } from './supply';

const RUN_OUT_NOTICE = 7 * DAY;

function describeLow({ peptide, vials, doses }) {
  const left = doses ? writeTyped(doses, 'doses') : writeLeft(vials[0]);
  return `${peptide.name} is low: ${left} left`;
}

/** The one thing to say about how much of a peptide there is; null while there is enough. */
function shortage(state, supply, now) {
  const { peptide, vials, held, lastVial, mustReorder, shortDay } = supply;
  if (!vials.length) {
    const wasJustUsed = !held.length && lastDose(state, peptide.id).takenAt > now - RUN_OUT_NOTICE;
    const text = held.length
      ? `Reorder ${peptide.name}: no usable vial`
      : `${peptide.name} has run out`;
    const vialId = (held[0] ?? lastVial).id;
    return (mustReorder || wasJustUsed) && { kind: 'out', tone: 'alarm', text, vialId };
  }
  if (mustReorder) {
    const text = `Reorder ${peptide.name}. ${describeReach(supply, now)}`;
    return { kind: 'reorder', tone: 'caution', text, vialId: null };
  }
  const outlastsSchedule = supply.isScheduled && !shortDay;
  const isLow = supply.isLow && !outlastsSchedule;
  return isLow && { kind: 'low', tone: 'caution', text: describeLow(supply), vialId: vials[0].id };
}

function expiries({ peptide, held }, now) {
  const soon = addDays(dayOf(now), EXPIRY_NOTICE_DAYS);
  const due = held.filter(({ expiresAt }) => expiresAt && expiresAt <= soon);
  return groupBy(due, ({ expiresAt }) => expiresAt).map(([vial, ...others]) => {
    const count = others.length + 1;
    return {
      kind: 'expiry',
      tone: isExpired(vial, now) ? 'alarm' : 'caution',
      text: `${count > 1 ? `${count} vials` : 'A vial'} of ${peptide.name} ${writeExpiry(vial, now, count)}`,
      vialId: vial.id,
    };
  });
}

/** What needs the user's eye, as {key, kind, peptideId, vialId, tone, text}, the urgent first. */
export const stockNotices = (state, now) =>
  supplies(state, now)
    .flatMap((supply) =>
      [shortage(state, supply, now), ...expiries(supply, now)].filter(Boolean).map((notice) => ({
        ...notice,
        key: `${notice.kind} ${notice.vialId ?? supply.peptide.id}`,
        peptideId: supply.peptide.id,
      })),
    )
    .sort((a, b) => (b.tone === 'alarm') - (a.tone === 'alarm'));

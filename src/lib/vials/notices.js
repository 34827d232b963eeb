import { writeTyped } from '../numbers/write';
import { DAY } from '../time/days';
import { writeExpiry, writeLeft } from './describe';
import { dosesLeft } from './outlook';
import { daysToExpiry, EXPIRY_NOTICE_DAYS, isExpired, isLow, openVials } from './stock';

const RUN_OUT_NOTICE = 7 * DAY;

function lowNotice(state, vial, name) {
  const doses = dosesLeft(state, vial);
  const left = doses?.count.gt(0) ? writeTyped(doses.count, 'doses') : writeLeft(vial);
  return { vialId: vial.id, tone: 'caution', text: `${name} is low: ${left} left` };
}

function runOutNotices(state, open, now) {
  const recent = state.doseLogs.between(now - RUN_OUT_NOTICE, now + DAY);
  return [...new Set(recent.map((log) => log.peptideId))]
    .filter((peptideId) => !open.some((vial) => vial.peptideId === peptideId))
    .map((peptideId) => recent.findLast((log) => log.peptideId === peptideId && log.vialId))
    .map((log) => state.vials.get(log?.vialId))
    .filter((vial) => vial?.state === 'empty')
    .map((vial) => ({
      vialId: vial.id,
      tone: 'alarm',
      text: `${state.peptides.get(vial.peptideId).name} has run out`,
    }));
}

/** What needs the user's eye among their vials, as {vialId, tone, text}, the urgent first. */
export function stockNotices(state, now) {
  const open = openVials(state);
  const notices = open.flatMap((vial) => {
    const { name } = state.peptides.get(vial.peptideId);
    const expiry = daysToExpiry(vial, now) <= EXPIRY_NOTICE_DAYS && {
      vialId: vial.id,
      tone: isExpired(vial, now) ? 'alarm' : 'caution',
      text: `A vial of ${name} ${writeExpiry(vial, now)}`,
    };
    return [isLow(vial) && lowNotice(state, vial, name), expiry].filter(Boolean);
  });
  const distinct = new Map(notices.map((notice) => [notice.text, notice])).values();
  return [...runOutNotices(state, open, now), ...distinct].sort(
    (a, b) => (b.tone === 'alarm') - (a.tone === 'alarm'),
  );
}

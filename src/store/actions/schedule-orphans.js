import { GRACE } from '@/src/lib/schedule/agenda';
import { IN_DOUBT } from '@/src/lib/schedule/pending';
import { dayOf } from '@/src/lib/time/days';
import { hasJumped, hasRunOn, mayBeFromFastClock } from './clock-doubt';

/*
 * A deleted protocol cannot keep a doubt, so its missed reminders keep their own. They count for
 * nothing while they do.
 */

function withSettled(reminders, now) {
  const held = reminders.page(IN_DOUBT);
  const restored = held.filter(({ doubt }) => hasJumped(doubt, now));
  const remove = held.filter(({ doubt }) => hasJumped(doubt, now) || hasRunOn(doubt, now));
  return reminders.change({ remove, add: restored.map((each) => ({ ...each, doubt: null })) });
}

/** Puts in doubt what a deleted protocol missed ahead of its time, and settles what was. */
export function withOrphansInDoubt(state, now) {
  const reminders = withSettled(state.reminders, now);
  const early = reminders
    .between(dayOf(now - GRACE), '9999-12-31')
    .filter(({ protocolId, status }) => !protocolId && status === 'missed')
    .filter(({ dueAt }) => mayBeFromFastClock(dueAt + GRACE, now));
  const until = early.reduce((last, { dueAt }) => Math.max(last, dueAt + GRACE), now);
  return { ...state, reminders: reminders.update(early, { doubt: { since: now, until } }) };
}

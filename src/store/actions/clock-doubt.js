import { DAY, dayOf, daysBetween, HOUR } from '@/src/lib/time/days';

/*
 * When the clock reads earlier than a record, either it is slow now or it was fast then, and only
 * time can tell which. The app goes by the clock meanwhile. Whatever it changes for that keeps a
 * `doubt`, with what it needs to get back: `since` the clock read earlier, `until` the record's time.
 */

const ONE_SITTING = HOUR;
const LONGEST_DOUBT = 30 * DAY;
const LONGEST_WRONG_RUN = 366 * DAY;

/** A clock that reads earlier than this has been reset, as by a flat battery. */
export const EARLIEST_TRUE_TIME = Date.UTC(2010, 0);

export const isLater = (instant, now) => instant > now + ONE_SITTING;

/** Whether an instant lies ahead of a clock that could be right. */
export const mayBeFromFastClock = (instant, now) =>
  isLater(instant, now) && now >= EARLIEST_TRUE_TIME;

/** The clock has jumped past the record, or back again, so it was wrong. */
export const hasJumped = ({ since, until }, now) => now >= until || isLater(since, now);

/** The clock has run on for long enough to be believed. */
export const hasRunOn = ({ since, until }, now) =>
  now - since >= Math.min((until - since) / 2, LONGEST_DOUBT);

/** The last that is known of the clock that read `first`, given the `later` times of its records. */
export const lastReading = (first, later) =>
  later.reduce((last, at) => (at > last && at < first + LONGEST_WRONG_RUN ? at : last), first);

export const daysAhead = (instant, now) => daysBetween(dayOf(now), dayOf(instant));

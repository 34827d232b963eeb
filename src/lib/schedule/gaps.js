import { addDays, DAY, daysBetween, MINUTE } from '../time/days';
import { fallsOn } from './days';
import { patternOf } from './patterns';
import { activeProtocols, currentPhase } from './protocols';

/* Gaps are in milliseconds of wall-clock time, so that a clock change does not shorten one. */

const LONGEST_SAMPLE_DAYS = 400;

const sinceMidnight = (time) => (Number(time.slice(0, 2)) * 60 + Number(time.slice(3))) * MINUTE;

const gapsAmong = (moments) => moments.slice(1).map((moment, index) => moment - moments[index]);

const least = (gaps) => (gaps.length ? Math.min(...gaps) : null);

function gapsOf(phase) {
  const times = phase.times.map(sinceMidnight);
  const overnight = patternOf(phase)
    .dayGaps(phase)
    .map((days) => days * DAY - (times.at(-1) - times[0]));
  return [...gapsAmong(times), ...overnight].filter((gap) => gap > 0);
}

/** The shortest time between two of a phase's doses in a row. Null if it has only one dose. */
export const shortestGap = (phase) => least(gapsOf(phase));

export const longestGap = (phase) => Math.max(DAY, ...gapsOf(phase));

/** The gaps that several protocols leave between them around a day. */
function gapsBetween(protocols, day) {
  const longest = Math.max(...protocols.map((each) => longestGap(currentPhase(each))));
  const reach = Math.min(Math.ceil(longest / DAY), LONGEST_SAMPLE_DAYS);
  const moments = [];
  for (let offset = -reach; offset <= reach; offset++) {
    const date = addDays(day, offset);
    for (const protocol of protocols.filter((each) => fallsOn(each, date))) {
      moments.push(
        ...currentPhase(protocol).times.map((time) => offset * DAY + sinceMidnight(time)),
      );
    }
  }
  return gapsAmong(moments.sort((a, b) => a - b));
}

const startsBy = (day) => (protocol) =>
  daysBetween(day, protocol.startDate) * DAY <= longestGap(currentPhase(protocol));

/**
 * The shortest time between two doses in a row on a peptide's active protocols, or null. One that
 * starts long after the day counts only if no other has started.
 */
export function usualGap(state, peptideId, day) {
  const active = activeProtocols(state, peptideId);
  const started = active.filter(startsBy(day));
  const protocols = started.length ? started : active;
  const own = protocols.flatMap((protocol) => gapsOf(currentPhase(protocol)));
  return least(protocols.length > 1 ? [...own, ...gapsBetween(protocols, day)] : own);
}

import { convert, wholeAmount } from '../draw/amounts';
import { writeDose } from '../draw/describe-dose';
import { lastDose } from '../history/last-dose';
import { writeDerived } from '../numbers/write';
import { goAhead } from '../questions';
import { DAY } from '../time/days';

const TIMES_MORE = 3;
const TIMES_LESS = 10;
const FAMILIAR_FOR = 30 * DAY;

/** How many times `other` a dose is, or null where IU and mass cannot be compared. */
function timesAsMuch(dose, other, parts) {
  const iuPerMg = dose.iuPerMg ?? other.iuPerMg;
  const amount = convert(wholeAmount(dose, parts), dose.unit, other.unit, iuPerMg);
  return amount && amount.div(wholeAmount(other, parts));
}

/** The dose before an instant, or for one dated before them all, the latest. */
function doseBefore(state, { id, peptideId }, at) {
  const last = lastDose(state, peptideId);
  if (!last || (last.id !== id && last.takenAt <= at)) return last;
  const isOther = (log) => log.peptideId === peptideId && log.id !== id;
  const newest = (matches) =>
    state.doseLogs.newest(1, { inPage: (page) => page.mayHold(peptideId), matches })[0];
  return newest((log) => isOther(log) && log.takenAt <= at) ?? newest(isOther);
}

/**
 * A slipped digit or unit shows as a dose far from the last one, or from the step `before` it. An
 * amount that is `planned`, or was logged within 30 days of `at`, is the user's own.
 */
export function unlikeLastQuestion(state, dose, options) {
  const { at, planned = [], before, code = 'unlike-last', label = 'Log anyway' } = options;
  const peptide = state.peptides.get(dose.peptideId);
  const last = before ?? doseBefore(state, dose, at);
  const times = last && timesAsMuch(dose, last, peptide.parts);
  if (!times || (times.lt(TIMES_MORE) && times.mul(TIMES_LESS).gt(1))) return null;

  const logged = state.doseLogs
    .between(at - FAMILIAR_FOR, at + FAMILIAR_FOR)
    .filter((log) => log.peptideId === dose.peptideId && log.id !== dose.id);
  const isSame = (other) => timesAsMuch(dose, other, peptide.parts)?.equals(1);
  if ([...planned, ...logged].some(isSame)) return null;

  const size = times.gt(1)
    ? `${writeDerived(times, null, 2)} times as much`
    : `${writeDerived(times.inverse(), null, 2)} times smaller`;
  const earlier = before ? 'The step before is' : `Your last dose of ${peptide.name} was`;
  return {
    code,
    title: times.gt(1) ? 'Much more than the last' : 'Much less than the last',
    message: `${earlier} ${writeDose(last, peptide)}. This one is ${writeDose(dose, peptide)}, ${size}.`,
    choices: goAhead(label),
  };
}

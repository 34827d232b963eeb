import { strengthOf, writeStrength } from '../../draw/concentration';
import { writeDose } from '../../draw/describe-dose';
import { lastDose } from '../../history/last-dose';
import { lastUsedSite, siteById, suggestedSite } from '../../sites/rotation';
import { dayOf, HOUR } from '../../time/days';
import { writeDaysAway, writeMoment } from '../../time/write';
import { writeLeft, writeMixed } from '../../vials/describe';
import { writeMark, writeVialName } from '../../vials/names';
import { capitalise, factLine } from '../../words';

/* The lines that Log Dose's rows show. */

const lowerCase = (site) => site.label.toLowerCase();

/** "Last dose 9 days ago: 2.5 mg, left upper abdomen". Within two days it gives the time. */
export function describeLastDose({ state, peptide, edited, now }) {
  const last = !edited && lastDose(state, peptide.id);
  if (!last) return null;
  const when =
    now - last.takenAt < 48 * HOUR
      ? writeMoment(last.takenAt, now)
      : writeDaysAway(dayOf(last.takenAt), now);
  const site = siteById(last.siteId);
  return `Last dose ${when}: ${writeDose(last, peptide)}${site ? `, ${lowerCase(site)}` : ''}`;
}

export function describeSource({ state, vial, secondVial, mustChoose, now }) {
  if (mustChoose) return 'Choose the one you drew from';
  if (!vial) return 'None';
  if (secondVial) {
    const [first, next] = [vial, secondVial].map((each) => writeVialName(state, each, now));
    return `First: ${first}\nThen: ${next}`;
  }
  return factLine(
    `${writeLeft(vial)} left`,
    vial.concentration && writeStrength(strengthOf(vial)),
    writeMixed(vial, now),
    writeMark(state, vial),
  );
}

export function describeWhen(when, { injection: { takenAt } }, now) {
  if (takenAt === null) return when ? 'Needs a date and a time' : 'Now';
  return capitalise(writeMoment(takenAt, now));
}

export function describeSite({ state, site }, isEdit) {
  if (!site) return 'Not known';
  if (isEdit) return site.label;
  const last = lastUsedSite(state);
  const chosen = factLine(site.label, site === suggestedSite(state) && 'suggested');
  return last ? `${chosen}\nLast used: ${lowerCase(last)}` : chosen;
}

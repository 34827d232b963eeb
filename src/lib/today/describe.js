import { writeLevels } from '../doses/describe';
import { dueInjection } from '../doses/due';
import { writeDose, writeNamedDose } from '../draw/describe-dose';
import { syringeById, SYRINGES, writeDraw } from '../draw/syringes';
import { totalVolumeOf } from '../history/injections';
import { lastDose } from '../history/last-dose';
import { siteById, suggestedSite } from '../sites/rotation';
import { dayOf } from '../time/days';
import { writeDaysAway, writeMoment, writeNearDay, writeTimeAt } from '../time/write';
import { writeLeft } from '../vials/describe';
import { writeSupply } from '../vials/describe-supply';
import { writeVialName } from '../vials/names';
import { capitalise, factLine } from '../words';

/** "22:00" for today, and otherwise "yesterday at 22:00". */
export const writeWhen = (instant, now) =>
  dayOf(instant) === dayOf(now) ? writeTimeAt(instant) : writeMoment(instant, now);

/** "10 units, U-100". Null where the volume is not known. */
export const writeLevelsOnScale = (levelsMl, syringe) =>
  levelsMl.length
    ? [writeLevels(levelsMl, syringe), syringe.scale].filter(Boolean).join(', ')
    : null;

/** When each of these peptides was last taken, as one line if they were all taken together. */
export function describeLastDoses(state, peptides, now) {
  const whens = peptides.map(({ id }) => {
    const takenAt = lastDose(state, id)?.takenAt;
    return takenAt ? `${writeDaysAway(dayOf(takenAt), now)}, ${writeTimeAt(takenAt)}` : 'none yet';
  });
  if (new Set(whens).size === 1) return `Last: ${whens[0]}`;
  return peptides.map(({ name }, index) => `Last ${name}: ${whens[index]}`).join('\n');
}

/** Where a due dose comes from. It names the vial, as two can be open at once. */
export function describeSource(state, { vial, mustChoose, sealed }, now) {
  if (vial) return `${writeLeft(vial)} left of ${writeVialName(state, vial, now)}`;
  if (mustChoose) return 'Your open vials differ in strength. Log… shows the draw from each.';
  return sealed ? 'No vial is open' : 'No vial';
}

/** An injection's `title` and `detail`, with the time, amounts and site that were recorded. */
export function describeTaken(state, logs, now) {
  const [{ takenAt, siteId }] = logs;
  return {
    title: logs.map((log) => writeNamedDose(log, state.peptides.get(log.peptideId))).join('\n'),
    detail: factLine(`Taken ${writeWhen(takenAt, now)}`, siteById(siteId)?.label.toLowerCase()),
  };
}

/** The column is narrow, so it names a scale only where the units are not those of the usual one. */
const writeBriefDraw = (volumeMl, syringe) =>
  syringe.scale === SYRINGES[0].scale
    ? writeDraw(volumeMl, syringe)
    : writeLevelsOnScale([volumeMl], syringe);

/** A dose as a `headline` such as "3 days ago", over `lines` for its amount, time and site. */
function describeDoseAt({ dose, peptide, at, draw, site }, now) {
  const day = dayOf(at);
  const headline = writeDaysAway(day, now);
  const date = writeNearDay(day, now);
  const time = date === headline ? `At ${writeTimeAt(at)}` : `${date}, ${writeTimeAt(at)}`;
  return {
    headline: capitalise(headline),
    lines: [factLine(writeDose(dose, peptide), draw), time, site?.label].filter(Boolean),
  };
}

export function describeLastDose({ last, peptide }, now) {
  const volumeMl = totalVolumeOf(last);
  const draw = volumeMl && writeBriefDraw(volumeMl, syringeById(last.syringeId));
  const site = siteById(last.siteId);
  return describeDoseAt({ dose: last, peptide, at: last.takenAt, draw, site }, now);
}

/** Units are given only if the open vial will serve, since the next vial may be mixed otherwise. */
export function describeNextDose(state, { next, peptide }, { withSite }, now) {
  const site = suggestedSite(state);
  const { doses, levelsMl, syringe } = dueInjection(state, [next], { siteId: site.id }, now);
  const [{ vial, sealed }] = doses;
  const draw = vial && !sealed && levelsMl.length > 0 && writeBriefDraw(levelsMl[0], syringe);
  return describeDoseAt(
    { dose: next.dose, peptide, at: next.dueAt, draw, site: withSite ? site : null },
    now,
  );
}

export const describeOpenVial = ({ openVial }) =>
  openVial ? `${writeLeft(openVial)} in the open vial` : 'No vial is open';

/** "stock to 22 Mar", or with no schedule "12 doses in stock". */
export function writeStock(supply, now) {
  const reach = writeSupply(supply, now);
  if (!supply.vials.length) return reach;
  return supply.isScheduled ? `stock ${reach}` : `${reach} in stock`;
}

import { writeDose } from '../draw/describe-dose';
import { onScale, writeDraw } from '../draw/syringes';
import { writeGivenDose } from '../draw/wording';
import { splitByVial } from '../history/injections';
import { writeDerived } from '../numbers/write';
import { writeLeft, writeVialStrength } from '../vials/describe';
import { factLine, listOf } from '../words';

export const FUTURE_TIME = 'That time is in the future.';

function describeOutcome(outcome, { logs, vial, remixed }) {
  const isDeducted = splitByVial(logs[0]).at(-1).deducted;
  return factLine(
    outcome,
    logs.length === 1 && vial && (isDeducted ? `${writeLeft(vial)} left` : 'not deducted'),
    remixed && `the topped-up vial is now ${writeVialStrength(remixed)}`,
  );
}

/** The toast after a save. A result with no doses saved nothing, and gets none. */
export function describeSaved(result) {
  const { logs, peptides } = result;
  if (!logs) return null;
  const what =
    logs.length > 1 ? listOf(peptides.map(({ name }) => name)) : writeDose(logs[0], peptides[0]);
  return describeOutcome(`Saved ${what}`, result);
}

export const describeDeleted = (result) =>
  describeOutcome(result.logs.length > 1 ? 'Doses deleted' : 'Dose deleted', result);

/** The marks to pull to: "10 units", or for several draws "10, then 18 units". */
export const writeLevels = (levelsMl, syringe) =>
  [
    ...levelsMl.slice(0, -1).map((level) => writeDerived(onScale(level, syringe))),
    writeDraw(levelsMl.at(-1), syringe),
  ].join(', then ');

/** A line for each draw of a reviewed injection: where to pull to, and what that adds. */
export function describePulls({ doses, syringe }) {
  const pulls = doses.flatMap(({ peptide, plans }) =>
    plans.map((plan, index) => {
      const source =
        plans.length > 1 ? ` from the ${index ? 'next' : 'first'} vial` : ` of ${peptide.name}`;
      return { plan, source };
    }),
  );
  return pulls.map(
    ({ plan, source }, index) =>
      `${index ? 'Then' : 'Pull'} to ${writeDraw(plan.endMl, syringe)}: ${writeGivenDose(plan.dose)}${source}`,
  );
}

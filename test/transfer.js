import { dayOf, timeOf } from '@/src/lib/time/days';
import { matchColumns } from '@/src/lib/transfer/columns';
import { planImport } from '@/src/lib/transfer/plan';
import { readSheet } from '@/src/lib/transfer/sheet';
import { importRecords } from '@/src/store/actions/import';

/** The preview of a file's text, as the import screen would work it out for a tracker. */
export function previewOf(tracker, text, { answers, rematch = (match) => match } = {}) {
  const sheet = readSheet(text);
  const match = rematch(matchColumns(sheet));
  const steps = planImport({ state: tracker.state, sheet, match, answers, now: tracker.clock.now });
  let step = steps.next();
  while (!step.done) step = steps.next();
  return { ...step.value, sheet, match };
}

/** Imports a file whose questions the `answers` settle, and gives its preview. */
export async function importText(tracker, text, options) {
  const plan = previewOf(tracker, text, options);
  if (!plan.isAnswered) throw new Error(`It asks: ${plan.questions.map(({ title }) => title)}`);
  await tracker.run(importRecords, { read: plan.read });
  return plan;
}

/** Every dose as a line such as "2026-10-05 19:10 Tirzepatide 2.5 mg thigh-L". */
export const doseLines = ({ state }) =>
  state.doseLogs.all().map(({ takenAt, peptideId, amount, unit, siteId }) => {
    const { name } = state.peptides.get(peptideId);
    return [dayOf(takenAt), timeOf(takenAt), name, amount, unit, siteId].join(' ').trim();
  });

import { IuNote } from '@/components/draw/IuNote';
import { Summary } from '@/components/ui/Summary';
import { doubtAbout } from '@/src/lib/draw/doubts';
import { describeLabel, labelChanges } from '@/src/lib/draw/label';
import { Doubt } from './Doubt';

/**
 * What a label's `figures` come to, or in its place the question about one that looks wrong. What
 * the `vial` is already saved with is not asked about again.
 */
export function LabelSummary({ values, onChange, figures, vial, syringe }) {
  const doubt = doubtAbout(figures, values.confirmed, vial);
  const summary = describeLabel(figures, syringe);

  const answer = (choice) =>
    onChange(
      choice.figures
        ? labelChanges(figures, choice.figures)
        : { confirmed: { ...values.confirmed, [doubt.code]: true } },
    );

  if (doubt) return <Doubt doubt={doubt} onAnswer={answer} />;
  return summary ? (
    <>
      <Summary title={summary.title} text={summary.detail} />
      <IuNote units={[figures.unit]} syringe={syringe} />
    </>
  ) : null;
}

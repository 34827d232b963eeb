import { IuNote } from '@/components/draw/IuNote';
import { Summary } from '@/components/ui/Summary';
import { describeLabel, doubtAboutLabel } from '@/src/lib/draw/label';
import { Doubt } from './Doubt';

/**
 * What a label's `figures` come to, or in its place the question about one that looks wrong. What
 * the `vial` is already saved with is not asked about again.
 */
export function LabelSummary({ values, onChange, figures, vial, syringe }) {
  const doubt = doubtAboutLabel(values, figures, vial);
  if (doubt) return <Doubt doubt={doubt} onChange={onChange} />;
  const summary = describeLabel(figures, syringe);
  return summary ? (
    <>
      <Summary title={summary.title} text={summary.detail} />
      <IuNote units={[figures.unit]} syringe={syringe} />
    </>
  ) : null;
}

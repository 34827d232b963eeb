import { DrawFigures } from '@/components/draw/DrawFigures';
import { DrawWarnings } from '@/components/draw/DrawWarnings';
import { IuNote } from '@/components/draw/IuNote';
import { NearestMarks } from '@/components/draw/NearestMarks';
import { SyringeDrawing } from '@/components/syringe/SyringeDrawing';
import { Divider } from '@/components/ui/Divider';
import { factsOf } from '@/src/lib/calculators/facts';
import { writeGivenDose } from '@/src/lib/draw/wording';
import { writeTyped } from '@/src/lib/numbers/write';
import { useAnswerEcho } from '../keyboard-echo';
import { useSyringe } from '../syringe-context';
import { withDoseIn } from './DoseFields';
import { BlendDelivery, Facts } from './Facts';
import { Headline } from './Headline';
import { ResultFrame, Waiting } from './ResultFrame';

export const READ_BACK = 'This draw holds';

function PlannedDraw({ plan, onFix, onSyringe }) {
  const { syringe } = plan;
  const isReadBack = plan.dose.derived;
  return (
    <>
      {isReadBack ? (
        <Headline id="draw-dose" variant="hero" figure={writeGivenDose(plan.dose)} />
      ) : null}
      <DrawFigures
        volumeMl={plan.volumeMl}
        syringe={syringe}
        {...(isReadBack && { variant: 'figure', write: writeTyped })}
      />
      <SyringeDrawing syringe={syringe} levelsMl={[plan.volumeMl]} />
      <DrawWarnings warnings={plan.warnings} onFix={onFix} />
      {/* Typed units would be another volume on another syringe, so no switch is offered. */}
      <NearestMarks plan={plan} onSyringe={isReadBack ? null : onSyringe} />
      <BlendDelivery plan={plan} />
    </>
  );
}

/** As much of an answer as there is: nothing yet, a concentration, or a whole draw. */
export function DrawResult({ answer, stocked, title = 'Draw to', change, children }) {
  const { syringe, chooseSyringe } = useSyringe();
  const vialId = stocked?.vial.id;
  const { mix, plan } = answer;
  const facts = mix ? factsOf(answer, syringe) : [];
  const isConcentrationOnly = mix && !plan;
  const heading = plan?.dose.derived ? READ_BACK : title;
  useAnswerEcho(answer, syringe);
  return (
    <ResultFrame title={isConcentrationOnly ? 'Concentration' : heading} vialId={vialId}>
      {isConcentrationOnly ? <Headline {...facts[0]} /> : null}
      {plan ? (
        <PlannedDraw
          plan={plan}
          onFix={(fix) => change(withDoseIn(fix))}
          onSyringe={(syringeId) => chooseSyringe(syringeId, vialId)}
        />
      ) : (
        <>
          <Waiting answer={answer} change={change} />
          <SyringeDrawing syringe={syringe} levelsMl={[]} />
        </>
      )}
      {children}
      {mix ? (
        <>
          <Divider />
          <Facts facts={plan ? facts : facts.slice(1)} />
          <IuNote units={[mix.unit, plan?.dose.unit]} syringe={syringe} />
        </>
      ) : null}
    </ResultFrame>
  );
}

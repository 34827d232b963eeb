import { DrawFigures } from '@/components/draw/DrawFigures';
import { DrawWarnings } from '@/components/draw/DrawWarnings';
import { IuNote } from '@/components/draw/IuNote';
import { NearestMarks } from '@/components/draw/NearestMarks';
import { SyringeDrawing } from '@/components/syringe/SyringeDrawing';
import { useStableCallback } from '@/hooks/useStableCallback';
import { summarise } from '@/src/lib/calculators/describe';
import { factsOf } from '@/src/lib/calculators/facts';
import { writeGivenDose } from '@/src/lib/draw/wording';
import { writeTyped } from '@/src/lib/numbers/write';
import { useEcho } from '../keyboard-echo';
import { useSyringe } from '../syringe-context';
import { Divider } from './Divider';
import { BlendDelivery, Facts } from './Facts';
import { Headline } from './Headline';
import { ResultFrame, Waiting } from './ResultFrame';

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
export function DrawResult({ answer, saved, title = 'Draw to', onFix, children }) {
  const { syringe, chooseSyringe } = useSyringe();
  const onSyringe = useStableCallback((syringeId) => chooseSyringe(syringeId, saved?.vial.id));
  const { mix, plan } = answer;
  const facts = mix ? factsOf(answer, syringe) : [];
  const isConcentrationOnly = mix && !plan;
  useEcho(summarise(answer, syringe));
  return (
    <ResultFrame title={isConcentrationOnly ? 'Concentration' : title} onSyringe={onSyringe}>
      {isConcentrationOnly ? <Headline {...facts[0]} /> : null}
      {plan ? (
        <PlannedDraw plan={plan} onFix={onFix} onSyringe={onSyringe} />
      ) : (
        <>
          <Waiting answer={answer} />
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

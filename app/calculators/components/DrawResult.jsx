import { DrawFigures } from '@/components/draw/DrawFigures';
import { DrawWarnings } from '@/components/draw/DrawWarnings';
import { IuNote } from '@/components/draw/IuNote';
import { NearestMarks } from '@/components/draw/NearestMarks';
import { SyringeDrawing } from '@/components/syringe/SyringeDrawing';
import { summarise } from '@/src/lib/calculators/describe';
import { factsOf } from '@/src/lib/calculators/facts';
import { writeGivenDose } from '@/src/lib/calculators/wording';
import { writeTyped } from '@/src/lib/numbers/write';
import { useEcho } from '../keyboard-echo';
import { useSyringe } from '../syringe-context';
import { Divider } from './Divider';
import { BlendDelivery, Facts } from './Facts';
import { Headline } from './Headline';
import { ResultFrame, Waiting } from './ResultFrame';

function PlannedDraw({ plan, onUnit }) {
  const { syringe, chooseSyringe } = useSyringe();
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
      <DrawWarnings warnings={plan.warnings} onFix={onUnit} />
      {/* Typed units would be another volume on another syringe, so no switch is offered. */}
      <NearestMarks plan={plan} onSyringe={isReadBack ? null : chooseSyringe} />
      <BlendDelivery plan={plan} />
    </>
  );
}

/** As much of an answer as there is: nothing yet, a concentration, or a whole draw. */
export function DrawResult({ answer, title = 'Draw to', onUnit, children }) {
  const { syringe } = useSyringe();
  const { mix, plan } = answer;
  const facts = mix ? factsOf(answer, syringe) : [];
  const isConcentrationOnly = mix && !plan;
  useEcho(summarise(answer, syringe));
  return (
    <ResultFrame title={isConcentrationOnly ? 'Concentration' : title}>
      {isConcentrationOnly ? <Headline {...facts[0]} /> : null}
      {plan ? (
        <PlannedDraw plan={plan} onUnit={onUnit} />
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

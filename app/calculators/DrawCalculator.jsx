import { Card } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { BLANK_DRAW, solveDoseToDraw, solveDrawToDose } from '@/src/lib/calculators/forms/draw';
import { liquidIn } from '@/src/lib/calculators/saved-vials';
import { FIELDS } from '@/src/lib/numbers/fields';
import { DoseFields, IuPerMgField, takeFix } from './components/DoseFields';
import { DrawField } from './components/DrawField';
import { DrawModes } from './components/DrawModes';
import { DrawResult } from './components/DrawResult';
import { LinkedVial } from './components/LinkedVial';
import { ResultActions } from './components/ResultActions';
import { isAnyWrong, SupplyFields } from './components/SupplyFields';
import { UnitsChange } from './components/UnitsChange';
import { ConcentrationField, VialAmountField } from './components/VialFields';
import { Working } from './components/Working';
import { useSyringe } from './syringe-context';

/** Dose to draw, and the same sum backwards. They share their source, so one checks the other. */
export function DrawCalculator({ forms, vials, mode, onMode }) {
  const { form, change, replace } = forms.draw;
  const { syringe } = useSyringe();
  const saved = vials.find(form.vialId);
  const savedMix = liquidIn(saved);
  const isBackwards = mode === 'drawToDose';
  const answer = (isBackwards ? solveDrawToDose : solveDoseToDraw)(form, syringe, savedMix);

  return (
    <>
      <Card>
        <DrawModes mode={mode} onMode={onMode} />
        <LinkedVial saved={saved} form={form} blankForm={BLANK_DRAW} replace={replace} />
        {isBackwards ? (
          <DrawField field={FIELDS.draw} value={form.draw} onChange={(draw) => change({ draw })} />
        ) : (
          <DoseFields form={form} change={change} saved={saved} parts={savedMix?.parts ?? null} />
        )}
        {savedMix ? null : <ConcentrationField form={form} change={change} />}
        <IuPerMgField form={form} change={change} isNeeded={answer.needsIuPerMg} />
      </Card>
      <DrawResult
        answer={answer}
        saved={saved}
        title={isBackwards ? 'This draw holds' : 'Draw to'}
        onFix={takeFix(form, change)}
      >
        <UnitsChange peptide={saved?.peptide} mix={answer.mix} />
      </DrawResult>
      <Working steps={answer.steps} warnings={answer.plan?.warnings} />
      <Disclosure
        title="More"
        summary="doses per vial, dead space"
        forceOpen={isAnyWrong(answer.wrong, FIELDS.vialAmount)}
      >
        {savedMix ? null : (
          <VialAmountField
            form={form}
            change={change}
            optional
            hint="To count the doses in a vial."
          />
        )}
        <SupplyFields deadSpace={form.deadSpace} price={form.price} change={change} />
      </Disclosure>
      <ResultActions answer={answer} saved={saved} vials={vials} change={change} />
    </>
  );
}

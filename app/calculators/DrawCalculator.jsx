import { LabelFields, LiquidField } from '@/components/labels/LabelFields';
import { Card } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { BLANK_DRAW, solveDoseToDraw, solveDrawToDose } from '@/src/lib/calculators/forms/draw';
import { liquidIn } from '@/src/lib/calculators/stocked-vials';
import { FIELDS } from '@/src/lib/numbers/fields';
import { DoseFields, IuPerMgField } from './components/DoseFields';
import { DrawField } from './components/DrawField';
import { DrawModes } from './components/DrawModes';
import { DrawResult, READ_BACK } from './components/DrawResult';
import { LinkedVial } from './components/LinkedVial';
import { ResultActions } from './components/ResultActions';
import { SourceFields } from './components/SourceFields';
import { isAnyWrong, SupplyFields } from './components/SupplyFields';
import { UnitsChange } from './components/UnitsChange';
import { Working } from './components/Working';
import { useSyringe } from './syringe-context';

/** Dose to draw, and the same sum backwards. They share their source, so one checks the other. */
export function DrawCalculator({ forms, vials, mode, onMode }) {
  const { form, change, replace } = forms.draw;
  const { syringe } = useSyringe();
  const stocked = vials.find(form.vialId);
  const stockedMix = liquidIn(stocked);
  const isBackwards = mode === 'drawToDose';
  const isLiquid = form.form === 'liquid';
  const answer = (isBackwards ? solveDrawToDose : solveDoseToDraw)(form, syringe, stockedMix);

  return (
    <>
      <Card>
        <DrawModes mode={mode} onMode={onMode} />
        <LinkedVial stocked={stocked} form={form} blankForm={BLANK_DRAW} replace={replace} />
        {isBackwards ? (
          <DrawField field={FIELDS.draw} value={form.draw} onChange={(draw) => change({ draw })} />
        ) : (
          <DoseFields form={form} change={change} stocked={stocked} mix={answer.label} />
        )}
        {stockedMix ? null : <SourceFields form={form} change={change} />}
        {!stockedMix && isLiquid ? <LiquidField values={form} onChange={change} optional /> : null}
        <IuPerMgField form={form} change={change} isNeeded={answer.needsIuPerMg} />
      </Card>
      <DrawResult
        answer={answer}
        stocked={stocked}
        title={isBackwards ? READ_BACK : undefined}
        change={change}
      >
        <UnitsChange peptide={stocked?.peptide} mix={answer.mix} />
      </DrawResult>
      <ResultActions answer={answer} stocked={stocked} vials={vials} form={form} change={change} />
      <Working listSteps={answer.listSteps} warnings={answer.plan?.warnings} />
      <Disclosure
        title="More"
        summary="doses per vial, dead space"
        forceOpen={isAnyWrong(answer.wrong, FIELDS.vialAmount)}
      >
        {stockedMix || isLiquid ? null : (
          <LabelFields
            values={form}
            onChange={change}
            optional
            hint="To count the doses in a vial."
          />
        )}
        <SupplyFields deadSpace={form.deadSpace} price={form.price} change={change} />
      </Disclosure>
    </>
  );
}

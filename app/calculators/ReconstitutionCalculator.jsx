import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { NumberField } from '@/components/ui/NumberField';
import { useStableCallback } from '@/hooks/useStableCallback';
import { describeLabel } from '@/src/lib/calculators/describe';
import { solveDiluent } from '@/src/lib/calculators/forms/diluent';
import { topUpFromVial } from '@/src/lib/calculators/forms/from-vial';
import {
  BLANK_RECONSTITUTION,
  solveReconstitution,
} from '@/src/lib/calculators/forms/reconstitution';
import { describeOtherMix } from '@/src/lib/draw/units-change';
import { holdsLiquid } from '@/src/lib/calculators/saved-vials';
import { canHold } from '@/src/lib/calculators/vial-match';
import { FIELDS } from '@/src/lib/numbers/fields';
import { entryOf } from '@/src/lib/numbers/read';
import { BlendFields } from './components/BlendFields';
import { DiluentFinder } from './components/DiluentFinder';
import { DoseFields, IuPerMgField, takeFix } from './components/DoseFields';
import { DrawResult } from './components/DrawResult';
import { LinkedVial } from './components/LinkedVial';
import { MixingOptions } from './components/MixingOptions';
import { ResultActions } from './components/ResultActions';
import { isAnyWrong } from './components/SupplyFields';
import { UnitsChange } from './components/UnitsChange';
import { VialAmountField } from './components/VialFields';
import { Working } from './components/Working';
import { useSyringe } from './syringe-context';

export function ReconstitutionCalculator({ forms, vials, onMode, scrollToTop }) {
  const { form, change, replace } = forms.reconstitution;
  const { syringe } = useSyringe();
  const [isFinding, setFinding] = useState(false);
  const chosen = vials.find(form.vialId);
  const answer = solveReconstitution(form, syringe, chosen?.mix);
  const { powder, mix, plan } = answer;
  // Another labelled amount means another vial, whatever the form was first filled from.
  const saved = chosen && canHold(chosen.mix, powder) ? chosen : null;
  const otherMix = saved && describeOtherMix(saved, mix);
  const found = isFinding && solveDiluent(forms.finder.form, { form, powder, syringe });

  function takeDiluent(diluentMl) {
    change({ diluent: entryOf(diluentMl, 'mL') });
    setFinding(false);
  }

  const openTopUp = useStableCallback(() => {
    if (holdsLiquid(saved) && forms.topUp.form.vialId !== form.vialId) {
      forms.topUp.replace(topUpFromVial(vials.withUsualDose(form.vialId), forms.topUp.form));
    }
    onMode('topUp');
  });

  return (
    <>
      <Card>
        <LinkedVial saved={saved} form={form} blankForm={BLANK_RECONSTITUTION} replace={replace} />
        {form.parts ? (
          <BlendFields parts={form.parts} change={change} />
        ) : (
          <VialAmountField form={form} change={change} inline />
        )}
        <NumberField
          field={FIELDS.diluent}
          value={form.diluent}
          onChange={(diluent) => change({ diluent })}
          optional={isFinding || Boolean(form.label.text)}
          inline
          accessory={
            <Button
              title={isFinding ? 'Close' : 'How much?'}
              kind="quiet"
              aria-expanded={isFinding}
              onPress={() => setFinding(!isFinding)}
            />
          }
        />
        <DoseFields form={form} change={change} saved={saved} parts={powder.parts} inline />
        <IuPerMgField
          form={form}
          change={change}
          isNeeded={answer.needsIuPerMg || found.needsIuPerMg}
        />
      </Card>
      {found ? (
        <DiluentFinder
          finder={forms.finder.form}
          change={forms.finder.change}
          answer={found}
          doseUnit={form.dose.unit}
          onTake={takeDiluent}
        />
      ) : (
        <DrawResult answer={answer} saved={saved} onFix={takeFix(form, change)}>
          {mix?.isStated ? <Notice tone="accent" text={describeLabel(answer)} /> : null}
          {otherMix ? <Notice testID="other-mix" text={otherMix} /> : null}
          <UnitsChange peptide={saved?.peptide} mix={mix} />
        </DrawResult>
      )}
      {found ? null : <Working steps={answer.steps} warnings={plan?.warnings} />}
      <MixingOptions
        isBlend={Boolean(form.parts)}
        label={form.label}
        deadSpace={form.deadSpace}
        price={form.price}
        hasError={isAnyWrong(answer.wrong, FIELDS.labelConcentration)}
        change={change}
        onBlend={scrollToTop}
        onTopUp={openTopUp}
      />
      {found ? null : <ResultActions answer={answer} saved={saved} vials={vials} change={change} />}
    </>
  );
}

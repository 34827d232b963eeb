import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { space } from '@/constants/tokens';
import { useStableCallback } from '@/hooks/useStableCallback';
import { describeLabelInUse } from '@/src/lib/calculators/describe';
import { solveDiluent } from '@/src/lib/calculators/forms/diluent';
import { topUpFromVial } from '@/src/lib/calculators/forms/from-vial';
import {
  BLANK_RECONSTITUTION,
  solveReconstitution,
} from '@/src/lib/calculators/forms/reconstitution';
import { describeOtherMix } from '@/src/lib/draw/units-change';
import { canTopUp } from '@/src/lib/calculators/stocked-vials';
import { canHold } from '@/src/lib/calculators/vial-match';
import { FIELDS } from '@/src/lib/numbers/fields';
import { entryOf } from '@/src/lib/numbers/read';
import { DiluentFinder } from './components/DiluentFinder';
import { DoseFields, IuPerMgField } from './components/DoseFields';
import { DrawResult } from './components/DrawResult';
import { LinkedVial } from './components/LinkedVial';
import { MixingOptions } from './components/MixingOptions';
import { ResultActions } from './components/ResultActions';
import { isAnyWrong } from './components/SupplyFields';
import { UnitsChange } from './components/UnitsChange';
import { VialFields } from './components/VialFields';
import { Working } from './components/Working';
import { useSyringe } from './syringe-context';

export function ReconstitutionCalculator({ forms, vials, onMode, scrollToTop }) {
  const { form, change, replace } = forms.reconstitution;
  const { syringe } = useSyringe();
  const [isFinding, setFinding] = useState(false);
  const chosen = vials.find(form.vialId);
  const answer = solveReconstitution(form, syringe, chosen?.mix);
  const { label, mix, plan } = answer;
  // Another labelled amount means another vial, whatever the form was first filled from.
  const stocked = chosen && canHold(chosen.mix, label) ? chosen : null;
  const otherMix = stocked && describeOtherMix(stocked, mix);
  const isLiquid = form.form === 'liquid';
  const found =
    isFinding && !isLiquid && solveDiluent(forms.finder.form, { form, powder: label, syringe });

  function takeDiluent(diluentMl) {
    change({ diluent: entryOf(diluentMl, 'mL') });
    setFinding(false);
  }

  const openTopUp = useStableCallback(() => {
    if (canTopUp(stocked) && forms.topUp.form.vialId !== form.vialId) {
      forms.topUp.replace(topUpFromVial(vials.withUsualDose(form.vialId), forms.topUp.form));
    }
    onMode('topUp');
  });

  return (
    <>
      <Card style={styles.fields}>
        <LinkedVial
          stocked={stocked}
          form={form}
          blankForm={BLANK_RECONSTITUTION}
          replace={replace}
        />
        <VialFields
          form={form.form}
          amount={form.amount}
          parts={form.parts}
          diluent={form.diluent}
          labelConcentration={form.labelConcentration}
          strength={form.strength}
          strengthPer={form.strengthPer}
          liquid={form.liquid}
          change={change}
          isFinding={isFinding}
          onFinding={setFinding}
        />
        <DoseFields
          form={form}
          change={change}
          stocked={stocked}
          parts={label.parts}
          mix={found ? undefined : label}
          inline
        />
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
          vialId={stocked?.vial.id}
          onLabelChange={change}
          onTake={takeDiluent}
        />
      ) : (
        <DrawResult answer={answer} stocked={stocked} change={change}>
          {mix?.isStated && !isLiquid ? (
            <Notice tone="accent" text={describeLabelInUse(answer)} />
          ) : null}
          {otherMix ? <Notice testID="other-mix" text={otherMix} /> : null}
          <UnitsChange peptide={stocked?.peptide} mix={mix} />
        </DrawResult>
      )}
      {found ? null : (
        <ResultActions
          answer={answer}
          stocked={stocked}
          vials={vials}
          form={form}
          change={change}
        />
      )}
      {found ? null : <Working listSteps={answer.listSteps} warnings={plan?.warnings} />}
      <MixingOptions
        isBlend={Boolean(form.parts)}
        label={isLiquid ? null : form.labelConcentration}
        deadSpace={form.deadSpace}
        price={form.price}
        hasError={isAnyWrong(answer.wrong, FIELDS.labelConcentration)}
        change={change}
        onBlend={scrollToTop}
        onTopUp={openTopUp}
      />
    </>
  );
}

// Close-set, so that the units stay above a phone's keyboard.
const styles = StyleSheet.create({ fields: { gap: space.sm, paddingVertical: space.md } });

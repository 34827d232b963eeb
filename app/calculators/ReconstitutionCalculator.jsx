import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  DiluentField,
  FormChoice,
  LabelFields,
  LiquidField,
  StrengthField,
} from '@/components/labels/LabelFields';
import { Button } from '@/components/ui/Button';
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
import { BlendFields } from './components/BlendFields';
import { DiluentFinder } from './components/DiluentFinder';
import { DoseFields, IuPerMgField } from './components/DoseFields';
import { DrawResult } from './components/DrawResult';
import { LinkedVial } from './components/LinkedVial';
import { MixingOptions } from './components/MixingOptions';
import { ResultActions } from './components/ResultActions';
import { isAnyWrong } from './components/SupplyFields';
import { UnitsChange } from './components/UnitsChange';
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
  const fields = { values: form, onChange: change };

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
        <FormChoice {...fields} />
        {isLiquid ? (
          <>
            <StrengthField {...fields} />
            <LiquidField {...fields} optional />
          </>
        ) : (
          <>
            {form.parts ? (
              <BlendFields parts={form.parts} change={change} />
            ) : (
              <LabelFields {...fields} inline />
            )}
            <DiluentField
              {...fields}
              optional={isFinding || Boolean(form.labelConcentration.text)}
              inline
              hint={null}
              accessory={
                <Button
                  title={isFinding ? 'Close' : 'How much?'}
                  kind="quiet"
                  aria-expanded={isFinding}
                  onPress={() => setFinding(!isFinding)}
                />
              }
            />
          </>
        )}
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
      {found ? null : <Working steps={answer.steps} warnings={plan?.warnings} />}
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

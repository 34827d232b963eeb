import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/layout';
import { NumberField } from '@/components/ui/NumberField';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { withoutVial } from '@/src/lib/calculators/forms/from-vial';
import { BLANK_RECONSTITUTION } from '@/src/lib/calculators/forms/reconstitution';
import { BLANK_TOP_UP, LEFT_TO_DILUTE, solveTopUp } from '@/src/lib/calculators/forms/top-up';
import { FIELDS } from '@/src/lib/numbers/fields';
import { AmountField } from './components/AmountField';
import { changeDoseUnit, DoseFields, IuPerMgField } from './components/DoseFields';
import { DrawResult } from './components/DrawResult';
import { LinkedVial } from './components/LinkedVial';
import { TopUpActions } from './components/TopUpActions';
import { TopUpResult } from './components/TopUpResult';
import { Working } from './components/Working';
import { useSyringe } from './syringe-context';
import { holdsLiquid } from './useSavedVials';

const WAYS = [
  { value: 'volume', label: 'Add a volume' },
  { value: 'concentration', label: 'Reach a strength' },
];

export function TopUpCalculator({ forms, vials, onMode, onDraw }) {
  const { form, change, replace } = forms.topUp;
  const { syringe } = useSyringe();
  const chosen = vials.find(form.vialId);
  const saved = holdsLiquid(chosen) ? chosen : null;
  const answer = solveTopUp(form, syringe, saved?.mix);

  // Left as they are, the forms would show the old mix, and this top-up made a second time.
  function showNewDraw() {
    change({ added: BLANK_TOP_UP.added, wanted: BLANK_TOP_UP.wanted });
    if (forms.reconstitution.form.vialId === form.vialId) {
      forms.reconstitution.replace(BLANK_RECONSTITUTION);
    }
    onDraw(saved, form);
  }

  return (
    <>
      <Card>
        <Row spread>
          <Text variant="heading" level={2}>
            Top up a vial
          </Text>
          <Button title="Mix a new one" kind="quiet" onPress={() => onMode('mix')} />
        </Row>
        <LinkedVial saved={saved} onClear={() => replace(withoutVial(BLANK_TOP_UP, form))} />
        {saved ? null : (
          <>
            <AmountField
              field={LEFT_TO_DILUTE}
              usualUnit="mg"
              value={form.left}
              onChange={(left) => change({ left })}
            />
            <AmountField
              field={FIELDS.concentration}
              usualUnit="mcg/mL"
              value={form.concentration}
              onChange={(concentration) => change({ concentration })}
            />
          </>
        )}
        <Segmented
          label="How to top up"
          options={WAYS}
          value={form.by}
          onChange={(by) => change({ by })}
        />
        {form.by === 'volume' ? (
          <NumberField
            field={FIELDS.addedDiluent}
            value={form.added}
            onChange={(added) => change({ added })}
          />
        ) : (
          <AmountField
            field={FIELDS.wantedConcentration}
            usualUnit="mcg/mL"
            value={form.wanted}
            onChange={(wanted) => change({ wanted })}
            error={answer.refusal}
          />
        )}
        <TopUpResult answer={answer} peptide={saved?.peptide} />
      </Card>
      <Card>
        <DoseFields form={form} change={change} parts={saved?.mix.parts} optional inline />
        <IuPerMgField form={form} change={change} isNeeded={answer.needsIuPerMg} />
      </Card>
      {answer.plan ? (
        <DrawResult answer={answer} title="Then draw to" onUnit={changeDoseUnit(form, change)} />
      ) : null}
      <Working steps={answer.steps} warnings={answer.plan?.warnings} />
      <TopUpActions answer={answer} saved={saved} onSaved={showNewDraw} />
    </>
  );
}

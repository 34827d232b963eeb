import { AmountField } from '@/components/AmountField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/layout';
import { NumberField } from '@/components/ui/NumberField';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { BLANK_TOP_UP, LEFT_TO_DILUTE, solveTopUp } from '@/src/lib/calculators/forms/top-up';
import { canTopUp } from '@/src/lib/calculators/stocked-vials';
import { FIELDS } from '@/src/lib/numbers/fields';
import { Divider } from '@/components/ui/Divider';
import { DoseFields, IuPerMgField } from './components/DoseFields';
import { DrawResult } from './components/DrawResult';
import { LinkedVial } from './components/LinkedVial';
import { Waiting } from './components/ResultFrame';
import { TopUpActions } from './components/TopUpActions';
import { TopUpResult } from './components/TopUpResult';
import { Working } from './components/Working';
import { useAnswerEcho } from './keyboard-echo';
import { useSyringe } from './syringe-context';

const WAYS = [
  { value: 'volume', label: 'Add a volume' },
  { value: 'concentration', label: 'Reach a strength' },
];

export function TopUpCalculator({ forms, vials, onMode, onDraw }) {
  const { form, change, replace } = forms.topUp;
  const { syringe } = useSyringe();
  const chosen = vials.find(form.vialId);
  const stocked = canTopUp(chosen) ? chosen : null;
  const answer = solveTopUp(form, syringe, stocked?.mix);
  useAnswerEcho(answer, syringe);

  return (
    <>
      <Card>
        <Row spread>
          <Text variant="heading" level={2}>
            Top up a vial
          </Text>
          <Button title="Mix a new one" kind="quiet" onPress={() => onMode('mix')} />
        </Row>
        <LinkedVial stocked={stocked} form={form} blankForm={BLANK_TOP_UP} replace={replace} />
        {stocked ? null : (
          <>
            <AmountField
              field={LEFT_TO_DILUTE}
              usualUnit="mg"
              value={form.left}
              onChange={(left) => change({ left })}
            />
            <AmountField
              field={FIELDS.concentration}
              value={form.concentration}
              onChange={(concentration) => change({ concentration })}
            />
          </>
        )}
        <Divider />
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
            value={form.wanted}
            onChange={(wanted) => change({ wanted })}
            error={answer.refusal}
          />
        )}
        <TopUpResult answer={answer} peptide={stocked?.peptide} change={change} />
      </Card>
      <Card>
        <DoseFields form={form} change={change} stocked={stocked} optional inline />
        <IuPerMgField form={form} change={change} isNeeded={answer.needsIuPerMg} />
        {answer.mix ? <Waiting answer={answer} /> : null}
      </Card>
      {answer.plan ? (
        <DrawResult answer={answer} stocked={stocked} title="Then draw to" change={change} />
      ) : null}
      <TopUpActions
        answer={answer}
        stocked={stocked}
        confirmed={form.confirmed}
        onSaved={() => onDraw(stocked, form)}
      />
      <Working listSteps={answer.listSteps} warnings={answer.plan?.warnings} />
    </>
  );
}

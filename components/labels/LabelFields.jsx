import { StyleSheet } from 'react-native';
import { AmountField } from '@/components/AmountField';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/layout';
import {
  NumberBox,
  NumberField,
  NumberProblem,
  UnitChoice,
  useNumberEntry,
} from '@/components/ui/NumberField';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { asLiquid, withStrength, withStrengthPer } from '@/src/lib/draw/label';
import { FIELDS } from '@/src/lib/numbers/fields';

/* Each takes the label's `values`, any `errors` by field, and `onChange(changes)`. */

const FORMS = [
  { value: 'powder', label: 'Powder' },
  { value: 'liquid', label: 'Liquid' },
];

const LEAST_DIGITS = 3;

export function FormChoice({ values, onChange }) {
  return (
    <Segmented
      label="What the vial holds"
      options={FORMS}
      value={values.form}
      onChange={(form) => onChange({ form })}
    />
  );
}

function PowderAmount({ values, errors, onChange, ...props }) {
  const liquid = asLiquid(values);
  return (
    <>
      <AmountField
        field={FIELDS.vialAmount}
        usualUnit="mg"
        value={values.amount}
        error={errors?.amount?.message}
        onChange={(amount) => onChange({ amount })}
        {...props}
      />
      {liquid ? <Button title="It is a liquid" onPress={() => onChange(liquid)} /> : null}
    </>
  );
}

export function StrengthField({ values, errors, onChange, fields = FIELDS }) {
  const strength = useNumberEntry({
    field: fields.strength,
    value: values.strength,
    error: errors?.strength?.message,
    onChange: (entry) => onChange(withStrength(entry)),
  });
  const per = useNumberEntry({
    field: fields.strengthPer,
    value: values.strengthPer,
    error: errors?.strengthPer?.message,
    onChange: (entry) => onChange(withStrengthPer(values, entry)),
  });
  return (
    <Field label="Strength on the label">
      <Row>
        <NumberBox entry={strength} leastDigits={LEAST_DIGITS} />
        <UnitChoice entry={strength} />
        <Row nowrap>
          <Text tone="muted">per</Text>
          <NumberBox entry={per} leastDigits={LEAST_DIGITS} style={styles.per} />
          <Text tone="muted">mL</Text>
        </Row>
      </Row>
      <NumberProblem entry={strength} />
      <NumberProblem entry={per} />
    </Field>
  );
}

export function LiquidField({ values, errors, onChange, ...props }) {
  return (
    <NumberField
      field={FIELDS.liquid}
      value={values.liquid}
      error={errors?.liquid?.message}
      onChange={(liquid) => onChange({ liquid })}
      {...props}
    />
  );
}

/** What is printed on the vial: a powder's amount, or a liquid's strength and volume. */
export function LabelFields({ values, errors, onChange, ...amountProps }) {
  const label = { values, errors, onChange };
  return values.form === 'liquid' ? (
    <>
      <StrengthField {...label} />
      <LiquidField {...label} />
    </>
  ) : (
    <PowderAmount {...label} {...amountProps} />
  );
}

export function DiluentField({ values, errors, onChange, ...props }) {
  return (
    <NumberField
      field={FIELDS.diluent}
      value={values.diluent}
      error={errors?.diluent?.message}
      onChange={(diluent) => onChange({ diluent })}
      hint="The water or other diluent that you add to the powder."
      {...props}
    />
  );
}

const styles = StyleSheet.create({ per: { flexGrow: 0 } });

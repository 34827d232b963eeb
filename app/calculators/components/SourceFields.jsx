import { StyleSheet } from 'react-native';
import { AmountField } from '@/components/AmountField';
import { StrengthField } from '@/components/labels/LabelFields';
import { Button } from '@/components/ui/Button';
import { space } from '@/constants/tokens';
import { FIELDS } from '@/src/lib/numbers/fields';

/** What a draw comes from, where no saved vial says: a concentration, or a liquid's label. */
export function SourceFields({ form, change, fields = FIELDS, suffix = '' }) {
  const isLiquid = form.form === 'liquid';
  const title = isLiquid ? 'Type it per 1 mL' : 'Copy a liquid’s label';
  return (
    <>
      {isLiquid ? (
        <StrengthField values={form} onChange={change} fields={fields} />
      ) : (
        // It is always restated, since labels give mg/mL and the field starts in mcg/mL.
        <AmountField
          field={fields.concentration}
          value={form.labelConcentration}
          onChange={(labelConcentration) => change({ labelConcentration })}
        />
      )}
      <Button
        title={title}
        label={title + suffix}
        kind="quiet"
        style={styles.switch}
        onPress={() => change({ form: isLiquid ? 'powder' : 'liquid' })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  switch: { alignSelf: 'flex-start', marginVertical: -space.sm },
});

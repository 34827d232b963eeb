import { memo } from 'react';
import {
  DiluentField,
  FormChoice,
  LabelFields,
  LiquidField,
  StrengthField,
} from '@/components/labels/LabelFields';
import { Button } from '@/components/ui/Button';
import { BlendFields } from './BlendFields';

/** What is in the vial to reconstitute. Memoised, so that typing a dose leaves it alone. */
export const VialFields = memo(function VialFields({ change, isFinding, onFinding, ...values }) {
  const fields = { values, onChange: change };
  return (
    <>
      <FormChoice {...fields} />
      {values.form === 'liquid' ? (
        <>
          <StrengthField {...fields} />
          <LiquidField {...fields} optional />
        </>
      ) : (
        <>
          {values.parts ? (
            <BlendFields parts={values.parts} change={change} />
          ) : (
            <LabelFields {...fields} inline />
          )}
          <DiluentField
            {...fields}
            optional={isFinding || Boolean(values.labelConcentration.text)}
            inline
            hint={null}
            accessory={
              <Button
                title={isFinding ? 'Close' : 'How much?'}
                kind="quiet"
                aria-expanded={isFinding}
                onPress={() => onFinding(!isFinding)}
              />
            }
          />
        </>
      )}
    </>
  );
});

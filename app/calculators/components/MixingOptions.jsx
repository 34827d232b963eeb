import { memo } from 'react';
import { AmountField } from '@/components/AmountField';
import { Disclosure } from '@/components/ui/Disclosure';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Toggle } from '@/components/ui/Toggle';
import { toggleBlend } from '@/src/lib/calculators/forms/reconstitution';
import { FIELDS } from '@/src/lib/numbers/fields';
import { Divider } from '@/components/ui/Divider';
import { SupplyFields } from './SupplyFields';

/** All of reconstitution that the common case does without. */
export const MixingOptions = memo(function MixingOptions(props) {
  const { isBlend, label, deadSpace, price, hasError, change, onBlend, onTopUp } = props;
  return (
    <Disclosure title="More" summary="blend, label strength, top-up" forceOpen={hasError}>
      <Toggle
        label="Blend"
        detail="Two to five peptides in one vial"
        value={isBlend}
        onChange={() => {
          change(toggleBlend);
          onBlend();
        }}
      />
      <ListRow
        title="Top up a vial"
        detail="Add diluent to one that is part used"
        onPress={onTopUp}
      >
        <Icon name="chevron-forward" tone="muted" />
      </ListRow>
      <Divider />
      {label ? (
        <AmountField
          field={FIELDS.labelConcentration}
          usualUnit="mg/mL"
          value={label}
          onChange={(typed) => change({ labelConcentration: typed })}
          optional
          hint="If the label gives one for after mixing. It wins over amount ÷ diluent."
        />
      ) : null}
      <SupplyFields deadSpace={deadSpace} price={price} change={change} />
    </Disclosure>
  );
});

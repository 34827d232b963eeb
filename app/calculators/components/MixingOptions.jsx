import { Disclosure } from '@/components/ui/Disclosure';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Toggle } from '@/components/ui/Toggle';
import { toggleBlend } from '@/src/lib/calculators/forms/reconstitution';
import { FIELDS } from '@/src/lib/numbers/fields';
import { AmountField } from './AmountField';
import { Divider } from './Divider';
import { isAnyWrong, SupplyFields } from './SupplyFields';

/** All of reconstitution that the common case does without. */
export function MixingOptions({ form, change, wrong, onBlend, onTopUp }) {
  return (
    <Disclosure
      title="More"
      summary="blend, label strength, top-up"
      forceOpen={isAnyWrong(wrong, FIELDS.labelConcentration)}
    >
      <Toggle
        label="Blend"
        detail="Two to five peptides in one vial"
        value={Boolean(form.parts)}
        onChange={() => {
          change(toggleBlend(form));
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
      <AmountField
        field={FIELDS.labelConcentration}
        usualUnit="mg/mL"
        value={form.label}
        onChange={(label) => change({ label })}
        optional
        hint="For a pre-mixed vial, or a label that states one. It wins over amount ÷ diluent."
      />
      <SupplyFields form={form} change={change} />
    </Disclosure>
  );
}

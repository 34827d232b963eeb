import { Chips } from '@/components/ui/Chips';
import { Column } from '@/components/ui/layout';
import { NumberField } from '@/components/ui/NumberField';
import { FIELDS } from '@/src/lib/numbers/fields';

const USUAL_DEAD_SPACES = [
  { value: '', label: 'None' },
  { value: '0.002', label: 'Fixed needle' },
  { value: '0.084', label: 'Detachable' },
];

/** What changes the doses a vial gives, and their cost. */
export function SupplyFields({ deadSpace, price, change }) {
  return (
    <>
      <Column gap="sm">
        <NumberField
          field={FIELDS.deadSpace}
          value={deadSpace}
          onChange={(typed) => change({ deadSpace: typed })}
          optional
          hint="Liquid lost in the needle and hub with each draw. Type it, or take a typical figure."
        />
        <Chips
          label="Typical dead space"
          options={USUAL_DEAD_SPACES}
          value={deadSpace.text}
          onChange={(text) => change({ deadSpace: { text, unit: 'mL' } })}
          fill
        />
      </Column>
      <NumberField
        field={FIELDS.price}
        value={price}
        onChange={(typed) => change({ price: typed })}
        optional
        hint="In any currency, for the cost per dose."
      />
    </>
  );
}

/** Whether one of these fields, or another one folded away beside them, is among the `wrong`. */
export const isAnyWrong = (wrong, other) =>
  [FIELDS.deadSpace, FIELDS.price, other].some(({ label }) => wrong.includes(label));

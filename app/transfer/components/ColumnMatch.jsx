import { OpenRow } from '@/components/ui/OpenRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Select } from '@/components/ui/Select';
import { quoted } from '@/src/lib/transfer/cells';
import { columnsLeftOut, roleOfColumn, ROLES, withRole } from '@/src/lib/transfer/columns';

/** Says which columns are left out, and opens to let the user say what each one holds. */
export function ColumnMatch({ sheet, match, forceOpen, onChange }) {
  const options = [
    { value: null, label: 'Left out' },
    ...Object.entries(ROLES).map(([value, { label }]) => ({ value, label })),
  ];
  const leftOut = columnsLeftOut(sheet, match).map(({ heading }) => heading);
  return (
    <RowGroup>
      <OpenRow
        icon="grid-outline"
        title="Columns"
        detail={leftOut.length ? `Left out: ${leftOut.join(', ')}` : 'None is left out'}
        forceOpen={forceOpen}
      >
        {sheet.columns.map(({ heading, samples }, index) =>
          samples.length ? (
            <Select
              key={index}
              label={heading}
              hint={`Such as ${quoted(samples[0])}`}
              options={options}
              value={roleOfColumn(match, index)}
              onChange={(role) => onChange(withRole(match, index, role))}
            />
          ) : null,
        )}
      </OpenRow>
    </RowGroup>
  );
}

import { Chips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { Column } from '@/components/ui/layout';
import { Segmented } from '@/components/ui/Segmented';
import { tagChoices, withSeverity, withTags } from '@/src/lib/wellness/entries';
import { SEVERITIES } from '@/src/lib/wellness/fields';
import { capitalise } from '@/src/lib/words';

export function SymptomsField({ value, onChange }) {
  return (
    <Column>
      <Chips
        multiple
        label="Symptoms"
        options={tagChoices(value)}
        value={value.map(({ tag }) => tag)}
        onChange={(tags) => onChange(withTags(value, tags))}
      />
      {value.map(({ tag, severity }) => (
        <Field key={tag} label={capitalise(tag)}>
          <Segmented
            label={`Severity of ${tag.toLowerCase()}`}
            options={SEVERITIES}
            value={severity}
            onChange={(chosen) => onChange(withSeverity(value, tag, chosen))}
          />
        </Field>
      ))}
    </Column>
  );
}

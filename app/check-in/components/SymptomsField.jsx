import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { Column } from '@/components/ui/layout';
import { Segmented } from '@/components/ui/Segmented';
import { useData } from '@/context/data';
import { withSeverity } from '@/src/lib/wellness/edits';
import { sameTag, tagChoices, withTags } from '@/src/lib/wellness/entries';
import { SEVERITIES } from '@/src/lib/wellness/fields';
import { capitalise } from '@/src/lib/words';
import { OwnTagSheet } from './OwnTagSheet';

export function SymptomsField({ value, onChange }) {
  const entries = useData((state) => state.wellnessEntries);
  const [isAdding, setAdding] = useState(false);
  const choices = tagChoices(entries, value);
  const tags = value.map(({ tag }) => tag);

  function addOwn(typed) {
    const tag = choices.find((choice) => sameTag(choice.value, typed))?.value ?? typed;
    setAdding(false);
    if (!tags.includes(tag)) onChange(withTags(value, [...tags, tag]));
  }

  return (
    <Column>
      <Chips
        multiple
        label="Symptoms"
        options={choices}
        value={tags}
        onChange={(ticked) => onChange(withTags(value, ticked))}
      />
      <Button title="Add your own" icon="add" onPress={() => setAdding(true)} />
      {isAdding ? <OwnTagSheet onAdd={addOwn} onClose={() => setAdding(false)} /> : null}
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

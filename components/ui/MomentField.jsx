import { Button } from './Button';
import { Field } from './Field';
import { Column, Row } from './layout';
import { MomentInput } from './MomentInput';

/** A calendar day ("2027-01-06"), or with mode "time" a time of day ("08:00"). Blank is ''. */
export function MomentField({ label, mode = 'date', value, onChange, optional, error, ...field }) {
  return (
    <Field label={label} error={error} {...field}>
      <Row nowrap>
        <Column grow>
          <MomentInput
            label={label}
            mode={mode}
            value={value}
            onChange={onChange}
            invalid={Boolean(error)}
          />
        </Column>
        {optional && value ? (
          <Button
            icon="close"
            label={`Clear ${label.toLowerCase()}`}
            onPress={() => onChange('')}
          />
        ) : null}
      </Row>
    </Field>
  );
}

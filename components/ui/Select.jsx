import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/tokens';
import { Field, useInputStyles } from './Field';
import { Icon } from './Icon';
import { Column } from './layout';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Looks like a text box, and opens something to choose from. */
export function PickerBox({ label, text, placeholder, invalid, icon = 'chevron-down', onPress }) {
  const input = useInputStyles();
  return (
    <Tappable
      aria-label={`${label}: ${text ?? placeholder}`}
      style={[input.box, styles.box, invalid && input.invalid]}
      onPress={onPress}
    >
      <Text tone={text ? 'ink' : 'muted'} grow>
        {text ?? placeholder}
      </Text>
      <Icon name={icon} tone="muted" size={18} />
    </Tappable>
  );
}

/** A sheet that lists `options` of {value, label, detail?}, and closes on a choice. */
export function OptionSheet({ title, options, value, onChange, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Column gap="xs" role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            detail={option.detail}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          >
            {option.value === value ? <Icon name="checkmark" tone="accent" /> : null}
          </ListRow>
        ))}
      </Column>
    </Sheet>
  );
}

export function Select({ label, options, value, onChange, hint, error }) {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <Field label={label} hint={hint ?? chosen?.detail} error={error}>
      <PickerBox
        label={label}
        text={chosen?.label}
        placeholder="Choose"
        invalid={Boolean(error)}
        onPress={() => setOpen(true)}
      />
      {open ? (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      ) : null}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});

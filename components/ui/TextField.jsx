import { useState } from 'react';
import { TextInput } from 'react-native';
import { usePalette } from '@/context/palette';
import { Field, useInputStyles } from './Field';

/** The bare text box. `as` swaps in another input with TextInput's props. */
export function TextBox({ as: Input = TextInput, label, invalid, onBlur, style, ...props }) {
  const styles = useInputStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Input
      aria-label={label}
      aria-invalid={invalid}
      placeholderTextColor={usePalette().muted}
      onFocus={() => setFocused(true)}
      onBlur={() => {
        setFocused(false);
        onBlur?.();
      }}
      style={[
        styles.box,
        styles.text,
        props.multiline && styles.multiline,
        focused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
      {...props}
    />
  );
}

export function TextField({ label, hint, error, onChange, ...props }) {
  return (
    <Field label={label} hint={hint} error={error}>
      <TextBox label={label} invalid={Boolean(error)} onChangeText={onChange} {...props} />
    </Field>
  );
}

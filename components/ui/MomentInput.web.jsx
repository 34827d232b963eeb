import { StyleSheet } from 'react-native';
import { unstable_createElement as createElement } from 'react-native-web';
import { useInputStyles } from './Field';

// The phone's picker draws nothing in a browser, which has pickers of its own.
export function MomentInput({ label, mode, value, onChange, invalid }) {
  const input = useInputStyles();
  return createElement('input', {
    type: mode,
    value,
    'aria-label': label,
    'aria-invalid': invalid,
    onChange: (event) => onChange(event.target.value),
    style: [input.box, input.text, styles.input, invalid && input.invalid],
  });
}

const styles = StyleSheet.create({
  input: { boxSizing: 'border-box', width: '100%', borderStyle: 'solid', fontFamily: 'System' },
});

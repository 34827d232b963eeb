import { useEffect } from 'react';
import { Alert } from 'react-native';

// The system's own alert, which on iOS is the only dialog that can open over a sheet.
export function Dialog({ title, message, choices, cancel, onAnswer }) {
  useEffect(() => {
    const buttons = choices.map(({ value, label, destructive }) => ({
      text: label,
      style: destructive ? 'destructive' : 'default',
      onPress: () => onAnswer(value),
    }));
    if (cancel) buttons.push({ text: cancel, style: 'cancel', onPress: () => onAnswer() });
    Alert.alert(title, message, buttons);
  }, [title, message, choices, cancel, onAnswer]);
  return null;
}

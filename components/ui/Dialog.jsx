import { useEffect } from 'react';
import { Alert } from 'react-native';

// The system's own alert, which on iOS is the only dialog that can open over a sheet.
export function Dialog({ title, message, action, cancel, destructive, onAnswer }) {
  useEffect(() => {
    const buttons = [
      cancel && { text: cancel, style: 'cancel', onPress: () => onAnswer(false) },
      {
        text: action,
        style: destructive ? 'destructive' : 'default',
        onPress: () => onAnswer(true),
      },
    ];
    Alert.alert(title, message, buttons.filter(Boolean), {
      cancelable: true,
      onDismiss: () => onAnswer(false),
    });
  }, [title, message, action, cancel, destructive, onAnswer]);
  return null;
}

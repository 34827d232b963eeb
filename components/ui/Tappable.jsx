import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '@/constants/tokens';

/** The base of every control. It gives under a thumb, and waits for an async press to finish. */
export function Tappable({ onPress, style, role = 'button', disabled, ...props }) {
  const busy = useRef(false);

  async function press() {
    if (busy.current) return;
    const work = onPress();
    if (!work?.then) return;
    busy.current = true;
    try {
      await work;
    } finally {
      busy.current = false;
    }
  }

  return (
    <Pressable
      role={role}
      onPress={press}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.45 },
});

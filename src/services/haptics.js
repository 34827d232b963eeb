import * as Haptics from 'expo-haptics';

// A phone without a vibration motor rejects these, and nothing depends on them.
const ignore = () => {};

export function tick() {
  Haptics.selectionAsync().catch(ignore);
}

export function thud() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore);
}

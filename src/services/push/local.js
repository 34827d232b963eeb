import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const channelId = 'reminders';

// From Android 14 exact alarms start off, and the library cannot tell whether they are allowed.
export const MAY_BE_LATE = Platform.OS === 'android' && Platform.Version >= 34;

export const PLATFORM_NOTE = MAY_BE_LATE
  ? 'Reminders can come late unless “Alarms & reminders” is allowed for this app.'
  : null;

export const openSystemSettings = () => Linking.openSettings();

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function ensureChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: 'Reminders and alerts',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export async function requestPermission() {
  // Android shows its prompt only once a channel exists.
  await ensureChannel();
  await Notifications.requestPermissionsAsync();
}

/** 'granted', 'denied', or 'undetermined' while the app may still ask. */
export async function permission() {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return status;
  // From Android 13 the status is 'denied' even before the first prompt.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

export const scheduledIds = async () =>
  (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);

export const cancel = (id) => Notifications.cancelScheduledNotificationAsync(id);

/** Schedules an alert for its instant `at`, or with none shows it now. */
export async function schedule({ id, at, title, body, data }) {
  await ensureChannel();
  const immediately = Platform.OS === 'android' ? { channelId } : null;
  const type = Notifications.SchedulableTriggerInputTypes.DATE;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger: at ? { type, date: at, channelId } : immediately,
  });
}

/** Calls the handler with a tapped alert's data. A cold start reports its tap twice; this does not. */
export function onOpen(handler) {
  let handledId;
  function handle(response) {
    const request = response?.notification.request;
    if (!request || request.identifier === handledId) return;
    handledId = request.identifier;
    Notifications.clearLastNotificationResponse();
    if (request.content.data) handler(request.content.data);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  handle(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

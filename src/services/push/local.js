import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const channelId = 'reminders';

export const PLATFORM_NOTE = null;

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

/** 'granted', 'denied' or 'undetermined'. */
export const permission = async () => (await Notifications.getPermissionsAsync()).status;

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
    handler(request.content.data);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  handle(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

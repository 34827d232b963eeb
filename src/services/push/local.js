import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { canSnooze, SNOOZE } from './snooze-button';

const channelId = 'reminders';
const DOSE_CATEGORY = 'dose';

export const ALERTS_WHEN_CLOSED = true;

export const openSystemSettings = () => Linking.openSettings();

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/**
 * Declares Android's channel and the dose alert's button. Expo Go on Android rejects the channel;
 * the prompt still shows, and alerts then use the library's default channel.
 */
export const prepare = () =>
  Promise.allSettled([
    Platform.OS === 'android' &&
      Notifications.setNotificationChannelAsync(channelId, {
        name: 'Reminders and alerts',
        importance: Notifications.AndroidImportance.HIGH,
      }),
    // The button opens the app, since a closed app would otherwise never hear of the press.
    Notifications.setNotificationCategoryAsync(DOSE_CATEGORY, [
      { identifier: SNOOZE.id, buttonTitle: SNOOZE.title, options: { opensAppToForeground: true } },
    ]),
  ]);

export async function requestPermission() {
  await prepare();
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
export async function schedule(alert) {
  const { id, at, title, body, data } = alert;
  const button = canSnooze(alert) && { categoryIdentifier: DOSE_CATEGORY };
  const immediately = Platform.OS === 'android' ? { channelId } : null;
  const type = Notifications.SchedulableTriggerInputTypes.DATE;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true, ...button },
    trigger: at ? { type, date: at, channelId } : immediately,
  });
}

/**
 * Calls `handler(data, {snooze})` for a tapped alert. A cold start reports its tap twice, and the
 * handler hears of it once.
 */
export function onOpen(handler) {
  let handledId;
  function handle(response) {
    const request = response?.notification.request;
    if (!request || request.identifier === handledId) return;
    handledId = request.identifier;
    Notifications.clearLastNotificationResponse();
    const snooze = response.actionIdentifier === SNOOZE.id;
    // Android leaves an alert on show after a press on its button.
    if (snooze) Notifications.dismissNotificationAsync(request.identifier);
    if (request.content.data) handler(request.content.data, { snooze });
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  handle(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

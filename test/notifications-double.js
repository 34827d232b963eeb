import { Platform } from 'react-native';

const IOS_LIMIT = 64;
const isAndroid = Platform.OS === 'android';

const fresh = () => ({
  status: 'undetermined',
  /** What the user answers to the system's prompt. */
  answer: 'granted',
  channels: new Set(),
  /** Expo Go on Android rejects every call about channels. */
  rejectsChannels: false,
  categories: new Map(),
  dismissed: [],
  scheduled: new Map(),
  /** The ids that will really fire. A force stop on Android empties this, but not `scheduled`. */
  alarms: new Set(),
  /** Android's "Alarms & reminders", as the user leaves it when its screen is opened. */
  allowsExact: true,
  intents: [],
  shown: [],
  refused: [],
  lastResponse: null,
});

export const system = { ...fresh(), tap: null };

export const resetSystem = () => Object.assign(system, fresh());

async function getPermissionsAsync() {
  const { status } = system;
  return {
    // Android 13 reports notifications that were never asked for as denied.
    status: isAndroid && status === 'undetermined' ? 'denied' : status,
    granted: status === 'granted',
    canAskAgain: status !== 'denied',
  };
}

function isRefused({ identifier, trigger }) {
  // Where a channel cannot be made, the library falls back to its own.
  const hasChannel = system.rejectsChannels || system.channels.has(trigger?.channelId);
  if (isAndroid && !hasChannel) return true;
  const isFull = system.scheduled.size >= IOS_LIMIT && !system.scheduled.has(identifier);
  return (
    Boolean(trigger?.date) && (trigger.type !== 'date' || trigger.date <= Date.now() || isFull)
  );
}

/** A tap on an alert, or on the button that its category gives it. */
export function responseTo(request, buttonTitle) {
  const buttons = system.categories.get(request.content.categoryIdentifier) ?? [];
  const actionIdentifier = buttonTitle
    ? buttons.find((button) => button.buttonTitle === buttonTitle).identifier
    : 'expo.modules.notifications.actions.DEFAULT';
  return { notification: { request }, actionIdentifier };
}

/** expo-notifications, holding the app to the limits that the phones set. */
export const notificationsDouble = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler() {},
  async setNotificationChannelAsync(id) {
    if (system.rejectsChannels) throw new Error('Call to function has been rejected.');
    system.channels.add(id);
  },
  setNotificationCategoryAsync: async (id, actions) => system.categories.set(id, actions),
  dismissNotificationAsync: async (id) => system.dismissed.push(id),
  getPermissionsAsync,
  requestPermissionsAsync() {
    if (system.status === 'undetermined') system.status = system.answer;
    return getPermissionsAsync();
  },
  getAllScheduledNotificationsAsync: async () => [...system.scheduled.values()],
  async cancelScheduledNotificationAsync(id) {
    system.scheduled.delete(id);
    system.alarms.delete(id);
  },
  async scheduleNotificationAsync(request) {
    if (isRefused(request)) system.refused.push(request);
    else if (!request.trigger?.date) system.shown.push(request.content);
    else {
      system.scheduled.set(request.identifier, request);
      system.alarms.add(request.identifier);
    }
  },
  addNotificationResponseReceivedListener(listener) {
    system.tap = (request, buttonTitle) => {
      system.lastResponse = responseTo(request, buttonTitle);
      return listener(system.lastResponse);
    };
    return { remove() {} };
  },
  async unregisterForNotificationsAsync() {},
  getLastNotificationResponse: () => system.lastResponse,
  clearLastNotificationResponse() {
    system.lastResponse = null;
  },
};

/** Android answers the exact-alarm screen with success only if it was opened for one package. */
export const intentLauncherDouble = {
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  ResultCode: { Success: -1, Canceled: 0 },
  async startActivityAsync(action, { data } = {}) {
    system.intents.push({ action, data });
    return { resultCode: data && system.allowsExact ? -1 : 0 };
  },
};

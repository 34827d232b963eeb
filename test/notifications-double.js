import { Platform } from 'react-native';

const IOS_LIMIT = 64;
const isAndroid = Platform.OS === 'android';

const fresh = () => ({
  status: 'undetermined',
  /** What the user answers to the system's prompt. */
  answer: 'granted',
  channels: new Set(),
  scheduled: new Map(),
  /** The ids that will really fire. A force stop on Android empties this, but not `scheduled`. */
  alarms: new Set(),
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
  if (isAndroid && !system.channels.has(trigger?.channelId)) return true;
  const isFull = system.scheduled.size >= IOS_LIMIT && !system.scheduled.has(identifier);
  return (
    Boolean(trigger?.date) && (trigger.type !== 'date' || trigger.date <= Date.now() || isFull)
  );
}

/** expo-notifications, holding the app to the limits that the phones set. */
export const notificationsDouble = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler() {},
  setNotificationChannelAsync: async (id) => system.channels.add(id),
  getPermissionsAsync,
  requestPermissionsAsync() {
    const prompts = system.status === 'undetermined' && (!isAndroid || system.channels.size);
    if (prompts) system.status = system.answer;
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
    system.tap = (request) => {
      system.lastResponse = { notification: { request } };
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

const IOS_LIMIT = 64;

export const system = {
  status: 'undetermined',
  scheduled: new Map(),
  shown: [],
  refused: [],
  tap: null,
};

export const resetSystem = () =>
  Object.assign(system, { status: 'undetermined', scheduled: new Map(), shown: [], refused: [] });

/** expo-notifications, holding the app to the limits that the phones set. */
export const notificationsDouble = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler() {},
  async setNotificationChannelAsync() {},
  requestPermissionsAsync: async () => Object.assign(system, { status: 'granted' }),
  getPermissionsAsync: async () => ({ status: system.status }),
  getAllScheduledNotificationsAsync: async () => [...system.scheduled.values()],
  cancelScheduledNotificationAsync: async (id) => system.scheduled.delete(id),
  async scheduleNotificationAsync(request) {
    const date = request.trigger?.date;
    if (!date) system.shown.push(request.content);
    else if (date <= Date.now() || system.scheduled.size >= IOS_LIMIT) system.refused.push(request);
    else system.scheduled.set(request.identifier, request);
  },
  addNotificationResponseReceivedListener(listener) {
    system.tap = (request) => listener({ notification: { request } });
    return { remove() {} };
  },
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse() {},
};

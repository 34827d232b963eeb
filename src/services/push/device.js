import { getDevicePushTokenAsync, unregisterForNotificationsAsync } from 'expo-notifications';

export async function systemDevice() {
  const { type, data } = await getDevicePushTokenAsync();
  return { platform: type, token: data };
}

export const releaseSystemDevice = () => unregisterForNotificationsAsync();

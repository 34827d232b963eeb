import { getDevicePushTokenAsync } from 'expo-notifications';

export async function systemDevice() {
  const { type, data } = await getDevicePushTokenAsync();
  return { platform: type, token: data };
}

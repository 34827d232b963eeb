import { randomUUID } from 'expo-crypto';
import { request } from '../community/client';
import { storage } from '../storage';
import { releaseSystemDevice, systemDevice } from './device';
import { onOpen } from './local';

const KEY = 'community/device';

async function localDevice() {
  const token = (await storage.getItem(KEY)) ?? randomUUID();
  await storage.setItem(KEY, token);
  return { token, platform: 'local' };
}

export const pushService = {
  /** Answers the device's token. Where the system gives none, as in Expo Go, a local one serves. */
  async register() {
    const device = (await systemDevice().catch(() => null)) ?? (await localDevice());
    await request('post', '/devices', device);
    return device.token;
  },
  /** The token dies with this, so pushes stop even if the backend never hears of the sign-out. */
  unregister: () => Promise.all([storage.removeItem(KEY), releaseSystemDevice()]),
  collect: async (token) =>
    (await request('get', `/pushes?token=${encodeURIComponent(token)}`)).pushes,
  onOpen,
};

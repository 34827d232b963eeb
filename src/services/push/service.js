import { randomUUID } from 'expo-crypto';
import { storage } from '../storage';
import { releaseSystemDevice, systemDevice } from './device';
import { onOpen } from './local';

const KEY = 'community/device';

async function localDevice(known) {
  const token = known ?? randomUUID();
  await storage.setItem(KEY, token);
  return { token, platform: 'local' };
}

export const pushService = {
  /** Answers {token, platform}. Where the system gives no token, as in Expo Go, a local one serves. */
  register: async () =>
    (await systemDevice().catch(() => null)) ?? localDevice(await storage.getItem(KEY)),
  /** A new local token, for when the backend holds this device's own for another member. */
  registerAfresh: () => localDevice(),
  /** The token dies with this, so pushes stop even if the backend never hears of the sign-out. */
  unregister: () => Promise.all([storage.removeItem(KEY), releaseSystemDevice()]),
  onOpen,
};

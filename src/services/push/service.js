import { storage } from '../storage';
import { newUuid } from '../uuid';
import { releaseSystemDevice, systemDevice } from './device';
import { onOpen } from './local';

const KEY = 'community/device';

async function localDevice(known) {
  const token = known ?? newUuid();
  await storage.setItem(KEY, token);
  return { token, platform: 'local' };
}

const registerLocally = async () => localDevice(await storage.getItem(KEY));

export const pushService = {
  /** Answers {token, platform}. Where the system gives no token, as in Expo Go, a local one serves. */
  register: async () => (await systemDevice().catch(() => null)) ?? registerLocally(),
  /** The same local token at each start, since the member's replies wait under it. */
  registerLocally,
  /** A new local token, for when the backend holds the last one for another member. */
  registerAfresh: () => localDevice(),
  /** The token dies with this, so pushes stop even if the backend never hears of the sign-out. */
  unregister: () => Promise.all([storage.removeItem(KEY), releaseSystemDevice()]),
  onOpen,
};

import { pushService } from '../push/service';
import { fetchPushes, registerDevice } from './api';
import { revokeOldTokens } from './old-tokens';
import { getSession } from './session';

let registered = null;

async function offer(device) {
  await registerDevice(device);
  return device.token;
}

async function registerThisDevice() {
  // The backend holds a device for its last member until that member's session is revoked.
  await revokeOldTokens();
  return offer(await pushService.register()).catch(async (error) => {
    if (error.status !== 403) throw error;
    return offer(await pushService.registerAfresh());
  });
}

/** The member's pushes that have not been confirmed, newest first. */
export async function fetchReplies() {
  const session = getSession();
  if (registered?.session !== session) registered = { session, token: await registerThisDevice() };
  return (await fetchPushes(registered.token)).pushes.reverse();
}

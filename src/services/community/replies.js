import { permission } from '../push/local';
import { pushService } from '../push/service';
import { fetchPushes, registerDevice } from './api';
import { revokeOldTokens } from './old-tokens';
import { getSession } from './session';

let registered = null;

/** Registers the first of the devices that the backend does not hold for another member. */
async function registerFirstFree([makeDevice, ...others]) {
  const device = await makeDevice();
  try {
    await registerDevice(device);
    return device.token;
  } catch (error) {
    if (error.status !== 403 || others.length === 0) throw error;
    return registerFirstFree(others);
  }
}

async function registerThisDevice() {
  // The backend holds a device for its last member until that member's session is revoked.
  await revokeOldTokens();
  const { register, registerLocally, registerAfresh } = pushService;
  return registerFirstFree([register, registerLocally, registerAfresh]);
}

/** The member's unconfirmed pushes, newest first. `wasShown` marks those that the system showed. */
export async function fetchReplies() {
  const session = getSession();
  if (registered?.session !== session) registered = { session, token: await registerThisDevice() };
  const { pushes } = await fetchPushes(registered.token);
  const mayShow = (await permission()) === 'granted';
  return pushes
    .map((push) => ({ ...push, wasShown: mayShow && Boolean(push.relayedAt) }))
    .reverse();
}

import { pushService } from '../push/service';
import { request } from './client';
import { discardDraft } from './drafts';
import { endSession, getSession } from './session';

async function forgetMember() {
  await Promise.allSettled([endSession(), pushService.unregister(), discardDraft()]);
}

/** Leaves nothing of the member on this device, and does not wait for the backend to hear of it. */
export function signOut() {
  if (getSession()) request('post', '/auth/sign-out', {}).catch(() => {});
  return forgetMember();
}

export async function deleteAccount() {
  await request('delete', '/account');
  await forgetMember();
}

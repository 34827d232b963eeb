import { pushService } from '../push/service';
import { request } from './client';
import { discardDraft } from './drafts';
import { googleIdToken } from './google';
import { endSession, getSession, startSession } from './session';

export async function signInWithEmail({ create, displayName, email, password }) {
  const fields = { email, password, ...(create && { create, displayName }) };
  await startSession(await request('post', '/auth/email', fields));
}

export async function signInWithGoogle() {
  const idToken = await googleIdToken();
  if (idToken) await startSession(await request('post', '/auth/google', { idToken }));
}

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

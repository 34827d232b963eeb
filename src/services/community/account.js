import { pushService } from '../push/service';
import { request } from './client';
import { discardDraft } from './drafts';
import { googleIdToken } from './google';
import { endSession, getSession, startSession } from './session';

export async function signInWithEmail({ create, displayName, email, password }) {
  const fields = { email, password, ...(create && { create, displayName }) };
  await startSession(await request('post', '/auth/email', fields));
}

export async function signInWithGoogle(acceptRules) {
  const clientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
  if (!clientId) throw new Error('Google sign-in is not set up for this community. Use email.');
  if (!(await acceptRules())) return;
  const idToken = await googleIdToken(clientId).catch(() => {
    throw new Error('Google could not sign you in. Try again, or use email.');
  });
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

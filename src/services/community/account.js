import { pushService } from '../push/service';
import { request } from './client';
import { discardDraft } from './drafts';
import { retireToken, revokeOldTokens } from './old-tokens';
import { endSession, getSession, loadSession } from './session';

export async function resumeSession() {
  await loadSession(retireToken);
  revokeOldTokens();
}

async function forgetMember() {
  await Promise.allSettled([endSession(), pushService.unregister(), discardDraft()]);
}

/** Signs out at once. If the backend cannot be reached, it is told when it next can be. */
export async function signOut() {
  const token = getSession()?.token;
  await Promise.allSettled([token && retireToken(token), forgetMember()]);
}

export async function deleteAccount() {
  await request('delete', '/account');
  await forgetMember();
}

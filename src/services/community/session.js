import { storage } from '../storage';
import { eraseSecret, keepSecret, readSecret } from './secrets';

const KEY = 'community/member';
const TOKEN = 'token';

const listeners = new Set();
let current;
let expired = false;

function publish(session, hasExpired = false) {
  current = session;
  expired = hasExpired;
  listeners.forEach((listener) => listener());
}

export const getSession = () => current;

/** Whether it was the backend, not the member, that ended the last session. */
export const didSessionExpire = () => expired;

export function onSessionChange(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

async function readSession() {
  const user = JSON.parse(await storage.getItem(KEY));
  const token = user && (await readSecret(TOKEN));
  return token ? { token, user } : null;
}

/** The secure store outlives an iOS reinstall, so a token without its member goes to `onStray`. */
export async function loadSession(onStray) {
  try {
    publish(await readSession());
    const stray = !current && (await readSecret(TOKEN));
    if (stray) await Promise.all([eraseSecret(TOKEN), onStray(stray)]);
  } catch {
    publish(null);
  }
}

/** Follows a sign-in or sign-out in another browser tab. */
export async function reloadSession() {
  const stored = await readSession().catch(() => null);
  if (JSON.stringify(stored) !== JSON.stringify(current)) publish(stored);
}

export async function startSession({ token, user }) {
  await keepSecret(TOKEN, token);
  await storage.setItem(KEY, JSON.stringify(user));
  publish({ token, user });
}

export async function endSession({ hasExpired } = {}) {
  publish(null, hasExpired);
  await Promise.allSettled([storage.removeItem(KEY), eraseSecret(TOKEN)]);
}

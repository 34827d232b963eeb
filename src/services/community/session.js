import { storage } from '../storage';
import { eraseToken, readToken, writeToken } from './token';

const KEY = 'community/member';

const listeners = new Set();
let current;

function publish(session) {
  current = session;
  listeners.forEach((listener) => listener());
}

export const getSession = () => current;

export function onSessionChange(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

async function readSession() {
  const user = JSON.parse(await storage.getItem(KEY));
  const token = user && (await readToken());
  return token ? { token, user } : null;
}

export async function loadSession() {
  try {
    publish(await readSession());
    // The secure store outlives an iOS reinstall, so a token without its member is erased.
    if (!current) await eraseToken();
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
  await writeToken(token);
  await storage.setItem(KEY, JSON.stringify(user));
  publish({ token, user });
}

export async function endSession() {
  publish(null);
  await Promise.allSettled([storage.removeItem(KEY), eraseToken()]);
}

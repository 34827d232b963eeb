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

export async function loadSession() {
  try {
    const user = JSON.parse(await storage.getItem(KEY));
    // The secure store outlives an iOS reinstall, so a token without its member is erased.
    const token = user ? await readToken() : await eraseToken();
    publish(user && token ? { token, user } : null);
  } catch {
    publish(null);
  }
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

import { storage } from '../storage';
import { eraseSecret, keepSecret, readSecret } from './secrets';

const KEY = 'community/member';
const TOKEN = 'token';
// Stored in the member's place, so that a later start and other tabs can say why they are gone.
const EXPIRED = 'expired';

const listeners = new Set();
let current = {};

function publish(next) {
  current = next;
  listeners.forEach((listener) => listener());
}

export const getSession = () => current.session;

/** Whether it was the backend, not the member, that ended the last session. */
export const didSessionExpire = () => Boolean(current.hasExpired);

export function onSessionChange(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const ended = (hasExpired = false) => ({ session: null, hasExpired });

async function readStored() {
  const user = JSON.parse(await storage.getItem(KEY));
  if (user === EXPIRED) return ended(true);
  const token = user && (await readSecret(TOKEN));
  return token ? { session: { token, user } } : ended();
}

/** The secure store outlives an iOS reinstall, so a token without its member goes to `onStray`. */
export async function loadSession(onStray) {
  try {
    publish(await readStored());
    const stray = !getSession() && (await readSecret(TOKEN));
    if (stray) await Promise.all([eraseSecret(TOKEN), onStray(stray)]);
  } catch {
    publish(ended());
  }
}

/** Follows a sign-in or sign-out in another browser tab. */
export async function reloadSession() {
  const stored = await readStored().catch(() => ended());
  if (JSON.stringify(stored) !== JSON.stringify(current)) publish(stored);
}

export async function startSession({ token, user }) {
  await keepSecret(TOKEN, token);
  await storage.setItem(KEY, JSON.stringify(user));
  publish({ session: { token, user } });
}

export async function endSession({ hasExpired } = {}) {
  publish(ended(hasExpired));
  await Promise.allSettled([
    hasExpired ? storage.setItem(KEY, JSON.stringify(EXPIRED)) : storage.removeItem(KEY),
    eraseSecret(TOKEN),
  ]);
}

// A browser has no secure store, so the token stays in this origin's storage.
const KEY = 'community/token';

export const readToken = async () => localStorage.getItem(KEY);
export const writeToken = async (token) => localStorage.setItem(KEY, token);
export const eraseToken = async () => localStorage.removeItem(KEY);

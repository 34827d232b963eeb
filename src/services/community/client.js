import { endSession, getSession } from './session';

const baseURL = (process.env.EXPO_PUBLIC_API_URL || 'http://127.0.0.1:8787').replace(/\/$/, '');

const BACKEND = { baseURL, timeout: 10_000, allowAbsoluteUrls: false };

const bearer = (token) => (token ? { Authorization: `Bearer ${token}` } : {});

/** Answers the body. Its errors are worded for the user, and carry `offline` and `status`. */
export async function request(method, url, data, headers) {
  const token = getSession()?.token;
  try {
    // Loaded on use, which keeps it out of a browser's first load. Failing to load is being offline.
    const { default: axios } = await import('axios');
    const call = { ...BACKEND, method, url, data, headers: { ...headers, ...bearer(token) } };
    return (await axios.request(call)).data;
  } catch ({ response }) {
    const status = response?.status;
    // A late refusal of an old token must not end a newer session.
    if (status === 401 && token && token === getSession()?.token) await endSession();
    const offline = !status || status >= 500;
    const refusal = response?.data?.error?.message ?? 'The request was refused.';
    throw Object.assign(new Error(offline ? "You're offline" : refusal), { offline, status });
  }
}

/** An image source. The path is held to our own backend, since the token travels with it. */
export const photoSource = (photoPath) => ({
  uri: `${baseURL}/media/${encodeURIComponent(photoPath.split('/').pop())}`,
  headers: bearer(getSession()?.token),
});

import { endSession, getSession } from './session';

const baseURL = (process.env.EXPO_PUBLIC_API_URL || 'http://127.0.0.1:8787').replace(/\/$/, '');

const BACKEND = { baseURL, timeout: 10_000, allowAbsoluteUrls: false };

const bearer = (token) => (token ? { Authorization: `Bearer ${token}` } : {});

export const SESSION_EXPIRED = 'Your session has expired. Sign in again.';
const SERVER_ERROR = 'The community server had an error. Try again.';

function describeFailure(response) {
  if (!response?.status) return "You're offline";
  const { code, message } = response.data?.error ?? {};
  if (code === 'signed_out') return SESSION_EXPIRED;
  // A proxy in front of the backend answers in words of its own.
  const isServerError = response.status >= 500;
  return message ?? (isServerError ? SERVER_ERROR : 'The request was refused.');
}

/** Answers the body. Its errors are worded for the user, and carry `offline` and `status`. */
export async function request(method, url, data, { headers, token = getSession()?.token } = {}) {
  try {
    // Loaded on use, which spares those who never sign in. Failing to load is being offline.
    const { default: axios } = await import('axios');
    const call = { ...BACKEND, method, url, data, headers: { ...headers, ...bearer(token) } };
    const answer = (await axios.request(call)).data;
    // A network's own sign-in page answers every address, and would pass for success.
    if (typeof answer !== 'object') throw new Error('The backend was not reached.');
    return answer;
  } catch ({ response }) {
    const status = response?.status;
    // A late refusal of an old token must not end a newer session.
    const hasExpired = status === 401 && Boolean(token) && token === getSession()?.token;
    if (hasExpired) await endSession({ hasExpired });
    throw Object.assign(new Error(describeFailure(response)), { offline: !status, status });
  }
}

/** An image source. The path is held to our own backend, since the token travels with it. */
export const photoSource = (photoPath) => ({
  uri: `${baseURL}/media/${encodeURIComponent(photoPath.split('/').pop())}`,
  headers: bearer(getSession()?.token),
});

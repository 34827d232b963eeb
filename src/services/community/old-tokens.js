// The tokens of sessions that have ended here, kept until the backend has revoked them too.
import { request } from './client';
import { eraseSecret, keepSecret, readSecret } from './secrets';

const NAME = 'old-tokens';

const readAll = async () => JSON.parse(await readSecret(NAME)) ?? [];

let changes = Promise.resolve();

/** Changes take turns, so that none writes over another. */
function changeAll(change) {
  const done = changes.then(async () => {
    const tokens = change(await readAll());
    await (tokens.length ? keepSecret(NAME, JSON.stringify(tokens)) : eraseSecret(NAME));
  });
  changes = done.catch(() => {});
  return done;
}

async function revoke(token) {
  await request('post', '/auth/sign-out', {}, { token }).catch((error) => {
    if (error.status !== 401) throw error;
  });
  await changeAll((tokens) => tokens.filter((other) => other !== token));
}

/** It never fails: what the backend has not heard of waits for the next call. */
export async function revokeOldTokens() {
  const tokens = await readAll().catch(() => []);
  await Promise.allSettled(tokens.map(revoke));
}

/** Answers once the token is noted, without waiting for the backend. */
export async function retireToken(token) {
  await changeAll((tokens) => [...tokens, token]);
  revokeOldTokens();
}

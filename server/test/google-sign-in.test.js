import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  createLocalJWKSet,
  errors as joseErrors,
  exportJWK,
  generateKeyPair,
  SignJWT,
  UnsecuredJWT,
} from 'jose';
import { clientFor } from '../harness/client.js';
import { refused, sandbox, succeeds } from '../harness/community.js';
import { rowsOf } from '../harness/database.js';

const { publicKey, privateKey } = await generateKeyPair('RS256');
const KEYS = createLocalJWKSet({ keys: [await exportJWK(publicKey)] });
const NOW = Math.floor(Date.now() / 1000);
const CLAIMS = { sub: '1001', iss: 'https://accounts.google.com', aud: 'web', exp: NOW + 3600 };

const sign = (claims, key = privateKey) =>
  new SignJWT({ ...CLAIMS, ...claims }).setProtectedHeader({ alg: 'RS256' }).sign(key);

async function door(t, { keys = KEYS, clientIds = 'web, ios' } = {}) {
  const server = await (await sandbox(t, { GOOGLE_CLIENT_IDS: clientIds })).serve(keys);
  const signIn = async (token) => server.guest('POST', '/auth/google', { idToken: await token });
  return { ...server, signIn };
}

test('a good token signs in, to one account for each subject', async (t) => {
  const { signIn, url } = await door(t);
  const first = await signIn(sign());
  await succeeds(clientFor(url, first.token)('GET', '/posts'));
  const again = await signIn(sign({ iss: 'accounts.google.com', aud: 'ios' }));
  assert.equal(again.user.id, first.user.id);
  assert.notEqual((await signIn(sign({ sub: '1002' }))).user.id, first.user.id);
});

const BAD_TOKENS = {
  'has expired': () => sign({ exp: NOW - 60 }),
  'never expires': () => sign({ exp: undefined }),
  'is for another audience': () => sign({ aud: 'another-app' }),
  'is from another issuer': () => sign({ iss: 'https://issuer.example' }),
  'is signed with another key': async () => sign({}, (await generateKeyPair('RS256')).privateKey),
  'is not signed': () => new UnsecuredJWT(CLAIMS).encode(),
  'is no token at all': () => 'hello',
};

for (const [fault, token] of Object.entries(BAD_TOKENS)) {
  test(`a token that ${fault} is refused`, async (t) => {
    const { signIn, db } = await door(t);
    await refused(signIn(token()), 401, 'Google sign-in failed. Try again.');
    assert.deepEqual(await rowsOf(db, 'users'), []);
  });
}

test('a matching email does not open the password account', async (t) => {
  const { signIn, join } = await door(t);
  const author = await join('Author');
  const { user } = await signIn(sign({ email: author.login.email, email_verified: true }));
  assert.notEqual(user.id, author.id);
});

test('the public name is the given name, and never an email', async (t) => {
  const { signIn } = await door(t);
  const cases = [
    [{ given_name: 'Given', name: 'Given Family' }, 'Given'],
    [{ name: '🌿'.repeat(41) }, '🌿'.repeat(40)],
    [{ name: 'reader@example.com' }, 'Member'],
    [{}, 'Member'],
  ];
  for (const [profile, expected] of cases) {
    const { user } = await signIn(sign({ sub: randomUUID(), ...profile }));
    assert.equal(user.displayName, expected);
  }
});

test('a server with no client ids points to email', async (t) => {
  const { signIn } = await door(t, { clientIds: '' });
  await refused(signIn(sign()), 403, 'Google sign-in is not set up. Use your email.');
});

test("an outage of Google's keys is not blamed on the member", async (t) => {
  for (const error of [new TypeError('fetch failed'), new joseErrors.JWKSTimeout()]) {
    const { signIn } = await door(t, { keys: () => Promise.reject(error) });
    await refused(signIn(sign()), 503, 'Google could not be reached. Try again.');
  }
});

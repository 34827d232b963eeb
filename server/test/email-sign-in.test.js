import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clientFor } from '../harness/client.js';
import { refused, sandbox, succeeds } from '../harness/community.js';
import { allRows, rowsOf } from '../harness/database.js';
import { LIMITS } from '../src/input/limits.js';

const LOGIN = { email: 'author@example.com', password: 'long enough' };

async function door(t) {
  const server = await (await sandbox(t)).serve();
  const signIn = (fields) => server.guest('POST', '/auth/email', { ...LOGIN, ...fields });
  const register = (fields) => signIn({ displayName: 'Author', create: true, ...fields });
  return { ...server, signIn, register };
}

test('a member registers, then signs in to the same account with a new token', async (t) => {
  const { register, signIn, url } = await door(t);
  const first = await register();
  const second = await signIn();
  assert.deepEqual(second.user, { id: first.user.id, displayName: 'Author' });
  assert.notEqual(second.token, first.token);
  await succeeds(clientFor(url, second.token)('GET', '/posts'));
});

test('a wrong password and an unknown email get the same answer', async (t) => {
  const { register, signIn } = await door(t);
  await register();
  for (const fields of [{ password: 'wrong' }, { email: 'nobody@example.com' }])
    await refused(signIn(fields), 401, 'The email or password is wrong.');
});

test('an email is the same whatever its case and the spaces around it', async (t) => {
  const { register, signIn } = await door(t);
  const { user } = await register({ email: ' Author@Example.com ' });
  assert.deepEqual((await signIn({ email: 'AUTHOR@example.com\u00a0' })).user, user);
  await refused(register(), 409, 'That email already has an account. Sign in instead.');
});

test('two registrations at once make one account', async (t) => {
  const { register } = await door(t);
  const answers = await Promise.all([register(), register()]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
});

test('a password matches however the keyboard encodes its accents', async (t) => {
  const { register, signIn } = await door(t);
  await register({ password: 'cafe\u0301 пароль 🔑' });
  await succeeds(signIn({ password: 'caf\u00e9 пароль 🔑' }));
  await refused(signIn({ password: 'cafe пароль 🔑' }), 401);
});

test('spaces and case count in a password', async (t) => {
  const { register, signIn } = await door(t);
  await register();
  for (const password of ['long enough ', 'Long enough']) await refused(signIn({ password }), 401);
});

test('a faulty registration names its cause and makes no account', async (t) => {
  const { register, db } = await door(t);
  const cases = [
    [{ email: ' ' }, 'Enter your email.'],
    [{ email: 'author@example' }, 'Enter a valid email.'],
    [{ email: 'the author@example.com' }, 'Enter a valid email.'],
    [{ email: `${'a'.repeat(243)}@example.com` }, 'An email can have at most 254 characters.'],
    [{ password: undefined }, 'Enter your password.'],
    [{ password: 'seven77' }, 'Use a password of at least 8 characters.'],
    [{ password: 'a'.repeat(201) }, 'A password can have at most 200 characters.'],
    [{ password: 12345678 }, 'Send "password" as text.'],
    [{ displayName: undefined }, 'Enter a name.'],
    [{ displayName: ' \u200b\u3164' }, 'Enter a name.'],
    [{ displayName: 'a'.repeat(41) }, 'A name can have at most 40 characters.'],
    [{ create: 'perhaps' }, 'Send "create" as true or false.'],
  ];
  for (const [fields, message] of cases) await refused(register(fields), 400, message);
  assert.deepEqual(await rowsOf(db, 'users'), []);
});

test('every field is taken at its limit, emoji included', async (t) => {
  const { register } = await door(t);
  const displayName = '🌿'.repeat(LIMITS.displayName);
  const { user } = await register({
    email: '@example.com'.padStart(LIMITS.email, 'a'),
    password: '🔑'.repeat(LIMITS.passwordMax),
    displayName: ` ${displayName} `,
  });
  assert.equal(user.displayName, displayName);
  await succeeds(register({ password: 'a'.repeat(LIMITS.passwordMin) }));
});

test('a name is kept to one line that reads one way', async (t) => {
  const { register } = await door(t);
  const { user } = await register({ displayName: '\u202eThe \n\t Author\0' });
  assert.equal(user.displayName, 'The Author');
});

test('only hashes of the password and the token are stored', async (t) => {
  const { register, db } = await door(t);
  const { token } = await register();
  const rows = await allRows(db);
  assert.match(rows.users[0].passwordHash, /^\$argon2id\$/);
  for (const secret of [token, LOGIN.password]) assert.ok(!JSON.stringify(rows).includes(secret));
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { memberAt } from '../harness/client.js';
import { community, refused, sandbox, succeeds } from '../harness/community.js';

const guess = (guest, headers) =>
  guest('POST', '/auth/email', { email: 'author@example.com', password: 'a guess' }, headers);

const from = (address) => ({ 'x-forwarded-for': address });

test('sign-ins stop at the limit, say when to return, and start again in a minute', async (t) => {
  const { guest } = await (await sandbox(t, { SIGN_INS_PER_MINUTE: '2' })).serve();
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  for (let minute = 0; minute < 2; minute++) {
    await refused(guess(guest), 401);
    t.mock.timers.tick(20_000);
    await refused(guess(guest), 401);
    const answer = await guest('POST', '/auth/google', { idToken: 'any' });
    await refused(answer, 429, 'Too many tries. Wait a minute.');
    assert.equal(answer.headers.get('retry-after'), '40');
    t.mock.timers.tick(40_000);
  }
});

test('a member at the posting limit can still read, comment and delete', async (t) => {
  const { author, reader, post } = await community(t, { WRITES_PER_MINUTE: '1' });
  await refused(author.post(), 429);
  await succeeds(reader.post());
  await succeeds(author.open(post));
  await succeeds(author.comment(post));
  await succeeds(author.call('DELETE', `/posts/${post.id}`));
});

test('instances on one database share one allowance', async (t) => {
  const { author, serve } = await community(t, { WRITES_PER_MINUTE: '5' });
  const elsewhere = memberAt((await serve()).url, author);
  const answers = [];
  for (let round = 0; round < 5; round++) answers.push(await author.post(), await elsewhere.post());
  assert.equal(answers.filter(({ status }) => status === 200).length, 4);
});

test('requests side by side cannot slip past the limit', async (t) => {
  const { reader } = await community(t, { WRITES_PER_MINUTE: '5' });
  const answers = await Promise.all(Array.from({ length: 20 }, () => reader.post()));
  assert.equal(answers.filter(({ status }) => status === 200).length, 5);
});

test('a forwarded address is ignored by default', async (t) => {
  const { guest } = await (await sandbox(t, { SIGN_INS_PER_MINUTE: '1' })).serve();
  await refused(guess(guest, from('192.0.2.1')), 401);
  await refused(guess(guest, from('192.0.2.2')), 429);
});

test('behind a trusted proxy each forwarded address has its own allowance', async (t) => {
  const settings = { SIGN_INS_PER_MINUTE: '1', TRUSTED_PROXIES: '127.0.0.1' };
  const { guest } = await (await sandbox(t, settings)).serve();
  await refused(guess(guest, from('192.0.2.1')), 401);
  await refused(guess(guest, from('192.0.2.2')), 401);
  await refused(guess(guest, from('192.0.2.1')), 429);
});

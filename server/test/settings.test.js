import assert from 'node:assert/strict';
import { test } from 'node:test';
import { community, sandbox } from '../harness/community.js';
import { runToEnd } from '../harness/processes.js';
import { readConfig } from '../src/config.js';

test('with no settings the server stays on loopback, with SQLite and no relay', () => {
  const { host, port, databaseUrl, pushEndpoint, trustedProxies } = readConfig({});
  assert.deepEqual(
    [host, port, databaseUrl, pushEndpoint, trustedProxies],
    ['127.0.0.1', 8787, undefined, undefined, []],
  );
});

test("the relay's address may end in a slash or in its route", () => {
  for (const ending of ['', '/', '/api/push', '/api/push/']) {
    const { pushEndpoint } = readConfig({ PUSH_RELAY_URL: `http://relay.example/gorush${ending}` });
    assert.equal(pushEndpoint, 'http://relay.example/gorush/api/push');
  }
});

test('a bad setting is named, and a password in it is not repeated', () => {
  const cases = {
    PORT: ['abc', '-1', '65536', '80.5'],
    SIGN_INS_PER_MINUTE: ['0', 'many'],
    WRITES_PER_MINUTE: ['1e3'],
    DATABASE_URL: ['mysql://user:secret@db.example/community'],
    PUSH_RELAY_URL: ['relay.example:8088', 'http://user:secret@relay.example'],
    TRUSTED_PROXIES: ['true', 'proxy.example', '10.0.0.0/x'],
  };
  for (const [name, values] of Object.entries(cases))
    for (const value of values)
      assert.throws(
        () => readConfig({ [name]: value }),
        ({ message }) => message.startsWith(`${name} must`) && !message.includes('secret'),
      );
});

test('a bad setting stops the server with one line', async (t) => {
  const { env } = await sandbox(t);
  assert.deepEqual(await runToEnd('main.js', [], { ...env, PORT: 'abc' }), {
    code: 1,
    stdout: '',
    stderr:
      'The community server stopped: PORT must be a whole number from 0 to 65535, not "abc".\n',
  });
});

test('a port that is taken stops the server with one line', async (t) => {
  const { env, url } = await community(t);
  const { code, stderr } = await runToEnd('main.js', [], { ...env, PORT: new URL(url).port });
  assert.equal(code, 1);
  assert.match(stderr, /^The community server stopped: .*address already in use.*\n$/);
});

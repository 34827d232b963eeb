import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { clientFor, join, scratchDatabase } from './support.js';

const MAIN = fileURLToPath(new URL('../src/main.js', import.meta.url));

test('a server killed during writes keeps all it acknowledged', { timeout: 60_000 }, async (t) => {
  const { env, drop } = await scratchDatabase();
  let child;
  let exited;
  async function start() {
    child = spawn(process.execPath, [MAIN], {
      env: { ...env, PORT: '0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    exited = once(child, 'exit');
    return String(await once(child.stdout, 'data')).match(/http\S+/)[0];
  }
  t.after(async () => {
    child.kill();
    await exited;
    await drop();
  });

  const ana = await join(await start());
  const saved = [];
  const write = async () => {
    while (saved.push((await ana.post()).id) < 40);
    child.kill('SIGKILL');
  };
  await Promise.allSettled([write(), write(), write(), write()]);
  await exited;

  const call = clientFor(await start(), ana.token);
  assert.ok(saved.length >= 40);
  for (const id of saved) assert.equal((await call('GET', `/posts/${id}`)).status, 200);
});

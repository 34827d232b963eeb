import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { buildApp } from '../src/app.js';
import { readConfig } from '../src/config.js';
import { openDatabase } from '../src/db/open.js';
import { clientFor, joinAt } from './client.js';
import { scratchDatabase } from './database.js';
import { startProcess } from './processes.js';

/** An empty database, with ways to open and serve it. All of it ends with the test. */
export async function sandbox(t, settings) {
  const scratch = await scratchDatabase();
  const env = { ...scratch.env, ...settings };
  const config = readConfig(env);
  const endings = [scratch.drop];
  t.after(async () => {
    for (const end of endings.reverse()) await end();
  });

  async function open(lastMigration) {
    const db = await openDatabase(config, lastMigration);
    endings.push(() => db.destroy());
    return db;
  }

  async function serve(googleKeys) {
    const db = await open();
    const app = await buildApp({ db, config, googleKeys });
    endings.push(() => app.close());
    const url = await app.listen({ port: 0, host: '127.0.0.1' });
    return { db, url, guest: clientFor(url), join: (name) => joinAt(url, name) };
  }

  async function spawn() {
    const server = await startProcess(env);
    endings.push(() => server.stop('SIGKILL'));
    return server;
  }

  return { name: scratch.name, env, config, open, serve, spawn };
}

/** A running server with two members, one of whom has posted. */
export async function community(t, settings) {
  const box = await sandbox(t, settings);
  const server = await box.serve();
  const [author, reader] = await Promise.all(['Author', 'Reader'].map(server.join));
  return { ...box, ...server, author, reader, post: await author.post() };
}

export async function succeeds(request) {
  const answer = await request;
  assert.equal(answer.status, 200, answer.error?.message);
  return answer;
}

export async function refused(request, status, message) {
  const answer = await request;
  assert.equal(answer.status, status);
  assert.deepEqual(Object.keys(answer.error), ['code', 'message']);
  if (message) assert.equal(answer.error.message, message);
}

export async function eventually(isTrue) {
  const deadline = Date.now() + 30_000;
  while (!(await isTrue())) {
    assert.ok(Date.now() < deadline, `Never came true: ${isTrue}`);
    await sleep(25);
  }
}

import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { buildApp } from './app.js';
import { readConfig } from './config.js';
import { openDatabase } from './db/open.js';
import { exitWith } from './errors.js';
import { relayDuePushes } from './push/relay.js';
import { sweep } from './store/sweep.js';

const SWEEP_EVERY_MS = 3_600_000;
const RELAY_EVERY_MS = 1_000;
const GRACE_MS = 5_000;

const stopping = new AbortController();
const { signal } = stopping;

async function repeat(everyMs, job, log) {
  while (!signal.aborted) {
    await job().catch((error) => log.error(error));
    await sleep(everyMs, null, { signal }).catch(() => {});
  }
}

async function closeOnSignal(app) {
  await once(signal, 'abort');
  setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
  await app.close();
}

async function serve() {
  const config = readConfig();
  const db = await openDatabase(config);
  const app = await buildApp({ db, config });
  await app.listen({ port: config.port, host: config.host });
  ['SIGINT', 'SIGTERM'].forEach((name) => process.on(name, () => stopping.abort()));
  console.log(`Community server listening at ${app.listeningOrigin}`);
  await Promise.all([
    closeOnSignal(app),
    repeat(SWEEP_EVERY_MS, () => sweep(db), app.log),
    config.pushEndpoint && repeat(RELAY_EVERY_MS, () => relayDuePushes(db, config), app.log),
  ]);
  await db.destroy();
}

serve().catch((error) => exitWith('The community server stopped', error));

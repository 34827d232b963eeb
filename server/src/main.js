import { setTimeout as sleep } from 'node:timers/promises';
import { buildApp } from './app.js';
import { readConfig } from './config.js';
import { openDatabase } from './db/open.js';
import { relayDuePushes } from './push/relay.js';
import { sweep } from './store/sweep.js';

const stopping = new AbortController();
const { signal } = stopping;

async function repeat(everyMs, job, log) {
  while (!signal.aborted) {
    await job().catch((error) => log.error(error));
    await sleep(everyMs, null, { signal }).catch(() => {});
  }
}

async function serve(config) {
  const db = await openDatabase(config);
  const app = await buildApp({ db, config });
  const address = await app.listen({ port: config.port, host: config.host });
  console.log(`Community server listening at ${address}`);
  ['SIGINT', 'SIGTERM'].forEach((name) => process.on(name, () => stopping.abort()));
  await Promise.all([
    repeat(3_600_000, () => sweep(db), app.log),
    config.pushRelayUrl && repeat(1_000, () => relayDuePushes(db, config), app.log),
  ]);
  await app.close();
  await db.destroy();
}

serve(readConfig()).catch((error) => {
  console.error(`The community server stopped: ${error.message}`);
  process.exit(1);
});

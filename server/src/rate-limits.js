import rateLimit from '@fastify/rate-limit';
import { sql } from 'kysely';
import { digest, timestamp } from './db/rows.js';
import { tooOften } from './errors.js';

async function countRequest(db, key, windowMs) {
  const fresh = { requests: 1, endsAt: timestamp(windowMs) };
  const hasEnded = sql`"rateWindows"."endsAt" <= ${timestamp()}`;
  const { requests, endsAt } = await db
    .insertInto('rateWindows')
    .values({ id: digest(key), ...fresh })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet({
        requests: sql`case when ${hasEnded} then 1 else "rateWindows".requests + 1 end`,
        endsAt: sql`case when ${hasEnded} then excluded."endsAt" else "rateWindows"."endsAt" end`,
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  return { current: requests, ttl: Date.parse(endsAt) - Date.now() };
}

/** Counts in the database, so that a limit holds across instances and restarts. */
const storeIn = (db) =>
  class {
    incr(key, done, windowMs) {
      countRequest(db, key, windowMs).then((window) => done(null, window), done);
    }

    child() {
      return this;
    }
  };

export const registerRateLimits = (app, db) =>
  app.register(rateLimit, {
    global: false,
    store: storeIn(db),
    timeWindow: 60_000,
    errorResponseBuilder: () => tooOften('Too many tries. Wait a minute.'),
  });

export const limitSignIns = (app, max) => app.addHook('onRequest', app.rateLimit({ max }));

export const limitWrites = (app, max) =>
  app.addHook(
    'onRequest',
    app.rateLimit({
      max,
      keyGenerator: ({ member, routeOptions }) => `${member.id} ${routeOptions.url}`,
      allowList: ({ method }) => !['POST', 'PUT'].includes(method),
    }),
  );

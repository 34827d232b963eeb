import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import { answerError, ApiError, notFound } from './errors.js';
import { limitWrites, registerRateLimits } from './rate-limits.js';
import { accountRoutes } from './routes/account.js';
import { addHealthRoute } from './routes/health.js';
import { mediaRoutes } from './routes/media.js';
import { postRoutes } from './routes/posts.js';
import { safetyRoutes } from './routes/safety.js';
import { signInRoutes } from './routes/sign-in.js';
import { compileValidator } from './schemas.js';
import { findMember } from './store/accounts.js';

async function memberRoutes(app, { db, config }) {
  app.decorateRequest('member', null);
  app.addHook('onRequest', async (request) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    request.member = token && (await findMember(db, token));
    if (!request.member) throw new ApiError(401, 'signed_out', 'Sign in to continue.');
  });
  limitWrites(app, config.writesPerMinute);
  for (const routes of [accountRoutes, mediaRoutes, postRoutes, safetyRoutes])
    app.register(routes, { db });
}

/** Clients label a request that has no body as JSON or as a form. */
function acceptEmptyBodies(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  const asText = { parseAs: 'string' };
  app.addContentTypeParser('application/json', asText, (request, body, done) =>
    body ? parseJson(request, body, done) : done(),
  );
  app.addContentTypeParser('application/x-www-form-urlencoded', asText, async () => undefined);
}

export async function buildApp({ db, config, googleKeys }) {
  const app = Fastify({
    logger: { level: 'warn' },
    bodyLimit: 32 * 1024,
    requestTimeout: 60_000,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    frameworkErrors: answerError,
    return503OnClosing: false,
    // A HEAD of /pushes would collect them and answer nothing.
    exposeHeadRoutes: false,
  });
  app.setValidatorCompiler(compileValidator);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(async () => {
    throw notFound('address');
  });
  acceptEmptyBodies(app);
  app.addHook('onSend', async (_request, reply) => {
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    // A connection kept alive would hold up a stopping server.
    if (!app.server.listening) reply.header('connection', 'close');
  });
  await app.register(helmet, { crossOriginResourcePolicy: { policy: 'cross-origin' } });
  // Any origin may call: there are no cookies for another site to ride on.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'], maxAge: 600 });
  await registerRateLimits(app, db);
  addHealthRoute(app, db);
  app.register(signInRoutes, { db, config, googleKeys });
  app.register(memberRoutes, { db, config });
  return app;
}

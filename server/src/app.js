import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import { answerError, ApiError, notFound } from './errors.js';
import { accountRoutes } from './routes/account.js';
import { mediaRoutes } from './routes/media.js';
import { postRoutes } from './routes/posts.js';
import { safetyRoutes } from './routes/safety.js';
import { signInRoutes } from './routes/sign-in.js';
import { findMember } from './store/accounts.js';

async function memberRoutes(app, { db, config }) {
  app.decorateRequest('member', null);
  app.addHook('onRequest', async (request) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    request.member = token && (await findMember(db, token));
    if (!request.member) throw new ApiError(401, 'signed_out', 'Sign in to continue.');
  });
  app.addHook(
    'onRequest',
    app.rateLimit({
      max: config.writesPerMinute,
      keyGenerator: ({ member, routeOptions }) => `${member.id} ${routeOptions.url}`,
      allowList: ({ method }) => !['POST', 'PUT'].includes(method),
    }),
  );
  for (const routes of [accountRoutes, mediaRoutes, postRoutes, safetyRoutes])
    app.register(routes, { db });
}

export async function buildApp({ db, config, googleKeys }) {
  const app = Fastify({
    logger: { level: 'warn' },
    bodyLimit: 32 * 1024,
    requestTimeout: 60_000,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    ajv: { customOptions: { coerceTypes: false } },
  });
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(async () => {
    throw notFound('address');
  });
  // Some clients label a request with no body as a form.
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async () => undefined,
  );
  await app.register(helmet, { crossOriginResourcePolicy: { policy: 'cross-origin' } });
  // Any origin may call: there are no cookies for another site to ride on.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'], maxAge: 600 });
  await app.register(rateLimit, {
    global: false,
    timeWindow: 60_000,
    errorResponseBuilder: () => new ApiError(429, 'rate_limited', 'Too many tries. Wait a minute.'),
  });
  app.get('/health', async () => ({ ok: true }));
  app.register(signInRoutes, { db, config, googleKeys });
  app.register(memberRoutes, { db, config });
  return app;
}

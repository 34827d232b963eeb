import { invalid } from '../errors.js';
import { createGoogleVerifier } from '../google.js';
import { LIMITS } from '../limits.js';
import { object, text } from '../schemas.js';
import { checkPassword, googleUser, register, startSession } from '../store/accounts.js';

const CREDENTIALS = object(
  {
    email: { ...text(3, LIMITS.email), format: 'email' },
    password: text(1, LIMITS.passwordMax),
    displayName: text(0, LIMITS.displayName),
    create: { type: 'boolean' },
  },
  ['email', 'password'],
);

export async function signInRoutes(app, { db, config, googleKeys }) {
  const verifyGoogle = createGoogleVerifier(config.googleClientIds, googleKeys);
  app.addHook('onRequest', app.rateLimit({ max: config.signInsPerMinute }));

  app.post('/auth/email', { schema: { body: CREDENTIALS } }, async ({ body }) => {
    const { password, create } = body;
    const email = body.email.toLowerCase();
    if (!create) return startSession(db, await checkPassword(db, { email, password }));
    const displayName = body.displayName?.trim();
    if (!displayName) throw invalid('Enter a display name.');
    if (password.length < LIMITS.passwordMin)
      throw invalid(`Use a password of at least ${LIMITS.passwordMin} characters.`);
    return startSession(db, await register(db, { email, password, displayName }));
  });

  app.post(
    '/auth/google',
    { schema: { body: object({ idToken: text(1, 8192) }) } },
    async ({ body }) => startSession(db, await googleUser(db, await verifyGoogle(body.idToken))),
  );
}

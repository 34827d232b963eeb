import { invalid } from '../errors.js';
import { createGoogleVerifier } from '../google.js';
import { object, text } from '../schemas.js';
import { checkPassword, googleUser, register, startSession } from '../store/accounts.js';

const CREDENTIALS = object(
  {
    email: { ...text(3, 254), format: 'email' },
    password: text(1, 200),
    displayName: text(0, 40),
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
    if (password.length < 8) throw invalid('Use a password of at least 8 characters.');
    return startSession(db, await register(db, { email, password, displayName }));
  });

  app.post(
    '/auth/google',
    { schema: { body: object({ idToken: text(1, 8192) }) } },
    async ({ body }) => startSession(db, await googleUser(db, await verifyGoogle(body.idToken))),
  );
}

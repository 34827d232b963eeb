import { createGoogleVerifier } from '../google.js';
import { limitSignIns } from '../rate-limits.js';
import { CREDENTIALS, GOOGLE_TOKEN } from '../schemas.js';
import { checkPassword, googleUser, register, startSession } from '../store/accounts.js';

export async function signInRoutes(app, { db, config, googleKeys }) {
  const verifyGoogle = createGoogleVerifier(config.googleClientIds, googleKeys);
  limitSignIns(app, config.signInsPerMinute);

  app.post('/auth/email', { schema: { body: CREDENTIALS } }, async ({ body }) =>
    startSession(db, await (body.create ? register : checkPassword)(db, body)),
  );

  app.post('/auth/google', { schema: { body: GOOGLE_TOKEN } }, async ({ body }) =>
    startSession(db, await googleUser(db, await verifyGoogle(body.idToken))),
  );
}

import { deleteById, inTransaction } from '../db/rows.js';
import { collectPushes, confirmPushes, listPushes } from '../push/queue.js';
import { DEVICE, OWN_DEVICE, PUSH_IDS } from '../schemas.js';
import { registerDevice } from '../store/devices.js';

export async function accountRoutes(app, { db }) {
  app.post('/auth/sign-out', async ({ member }) => {
    await deleteById(db, 'sessions', member.sessionId);
    return {};
  });

  // The foreign keys take everything that the member made.
  app.delete('/account', async ({ member }) => {
    await inTransaction(db, (trx) => deleteById(trx, 'users', member.id));
    return {};
  });

  app.post('/devices', { schema: { body: DEVICE } }, async ({ member, body }) => {
    await registerDevice(db, member, body);
    return {};
  });

  app.get('/pushes', { schema: { querystring: OWN_DEVICE } }, async ({ member, query }) => ({
    pushes: await (query.keep ? listPushes : collectPushes)(db, member.id, query.token),
  }));

  app.post('/pushes/confirm', { schema: { body: PUSH_IDS } }, async ({ member, body }) => {
    await confirmPushes(db, member.id, body.ids);
    return {};
  });
}

import { deleteById, insertIfNew, timestamp } from '../db/rows.js';
import { collectPushes } from '../push/queue.js';
import { object, text } from '../schemas.js';

const DEVICE_TOKEN = text(1, 512);
const DEVICE = object({ token: DEVICE_TOKEN, platform: { enum: ['ios', 'android', 'local'] } });

export async function accountRoutes(app, { db }) {
  app.post('/auth/sign-out', async ({ member }) => {
    await deleteById(db, 'sessions', member.sessionId);
    return {};
  });

  // The foreign keys take everything that the member made.
  app.delete('/account', async ({ member }) => {
    await deleteById(db, 'users', member.id);
    return {};
  });

  app.post('/devices', { schema: { body: DEVICE } }, async ({ member, body }) => {
    const owner = { userId: member.id, sessionId: member.sessionId, platform: body.platform };
    await db.transaction().execute(async (trx) => {
      // A phone that changes hands must not inherit the last member's pushes.
      await trx
        .deleteFrom('devices')
        .where('id', '=', body.token)
        .where('userId', '!=', member.id)
        .execute();
      await insertIfNew(trx, 'devices', { id: body.token, createdAt: timestamp(), ...owner });
      await trx.updateTable('devices').set(owner).where('id', '=', body.token).execute();
    });
    return {};
  });

  app.get(
    '/pushes',
    { schema: { querystring: object({ token: DEVICE_TOKEN }) } },
    async ({ member, query }) => ({
      pushes: await collectPushes(db, member.id, query.token),
    }),
  );
}

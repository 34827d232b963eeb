import { BY_ID, REPORT } from '../schemas.js';
import { block, listBlocked, unblock } from '../store/blocks.js';
import { addReport } from '../store/reports.js';

export async function safetyRoutes(app, { db }) {
  app.post('/reports', { schema: { body: REPORT } }, async ({ member, body }) => {
    await addReport(db, member.id, body);
    return {};
  });

  app.get('/blocks', async ({ member }) => ({ members: await listBlocked(db, member.id) }));

  app.put('/blocks/:id', { schema: { params: BY_ID } }, async ({ member, params }) => {
    await block(db, member.id, params.id);
    return {};
  });

  app.delete('/blocks/:id', { schema: { params: BY_ID } }, async ({ member, params }) => {
    await unblock(db, member.id, params.id);
    return {};
  });
}

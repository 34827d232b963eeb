import { insertIfNew, timestamp } from '../db/rows.js';
import { invalid } from '../errors.js';
import { byId, ID, object } from '../schemas.js';

const REPORT = object({ postId: ID, commentId: ID }, []);

export async function safetyRoutes(app, { db }) {
  app.post('/reports', { schema: { body: REPORT } }, async ({ member, body }) => {
    const target = body.commentId ? { commentId: body.commentId } : { postId: body.postId };
    const targetId = body.commentId ?? body.postId;
    if (!targetId) throw invalid('Choose a post or comment to report.');
    const id = `${member.id}:${targetId}`;
    await insertIfNew(db, 'reports', { id, userId: member.id, createdAt: timestamp(), ...target });
    return {};
  });

  app.put('/blocks/:id', byId(), async ({ member, params }) => {
    if (params.id === member.id) throw invalid('You cannot block yourself.');
    await insertIfNew(db, 'blocks', { userId: member.id, blockedId: params.id });
    return {};
  });

  app.delete('/blocks/:id', byId(), async ({ member, params }) => {
    await db
      .deleteFrom('blocks')
      .where('userId', '=', member.id)
      .where('blockedId', '=', params.id)
      .execute();
    return {};
  });

  app.get('/blocks', async ({ member }) => ({
    members: await db
      .selectFrom('blocks')
      .innerJoin('users', 'users.id', 'blockedId')
      .select(['users.id', 'displayName'])
      .where('userId', '=', member.id)
      .orderBy('displayName')
      .execute(),
  }));
}

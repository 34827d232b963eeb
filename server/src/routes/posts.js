import { deleteById, findBy } from '../db/rows.js';
import { notFound, notYours } from '../errors.js';
import { BY_ID, COMMENT, PAGE, POST, REACTION } from '../schemas.js';
import { readFeed, readThread } from '../store/feed.js';
import { addComment, createPost, removePost, setReaction } from '../store/posts.js';

const byId = (schema) => ({ schema: { params: BY_ID, ...schema } });

export async function postRoutes(app, { db }) {
  async function requireOwn(thing, { member, params }) {
    const row = await findBy(db, `${thing}s`, 'id', params.id);
    if (!row) throw notFound(thing);
    if (row.authorId !== member.id) throw notYours(thing);
  }

  app.get('/posts', { schema: { querystring: PAGE } }, ({ member, query }) =>
    readFeed(db, member.id, query.cursor),
  );
  app.post('/posts', { schema: { body: POST } }, ({ member, body }) =>
    createPost(db, member, body),
  );
  app.get('/posts/:id', byId({ querystring: PAGE }), ({ member, params, query }) =>
    readThread(db, member.id, params.id, query.cursor),
  );
  app.post('/posts/:id/comments', byId({ body: COMMENT }), ({ member, params, body }) =>
    addComment(db, member, params.id, body),
  );

  app.put('/posts/:id/reactions', byId({ body: REACTION }), async ({ member, params, body }) => {
    await setReaction(db, member, params.id, body.kind);
    return readThread(db, member.id, params.id);
  });

  app.delete('/posts/:id', byId(), async (request) => {
    await requireOwn('post', request);
    await removePost(db, request.params.id);
    return {};
  });

  app.delete('/comments/:id', byId(), async (request) => {
    await requireOwn('comment', request);
    await deleteById(db, 'comments', request.params.id);
    return {};
  });
}

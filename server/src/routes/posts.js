import { deleteById, findBy } from '../db/rows.js';
import { notFound, notYours } from '../errors.js';
import { LIMITS } from '../limits.js';
import { byId, ID, object, text } from '../schemas.js';
import { REACTION_KINDS, readFeed, readThread } from '../store/feed.js';
import { addComment, createPost, removePost, setReaction } from '../store/posts.js';

const PAGE = object({ cursor: { type: 'string', pattern: '^([\\w:.-]{24}~[\\w-]{1,64})?$' } }, []);
const POST = object(
  { id: ID, text: text(0, LIMITS.post), photoPath: { ...text(0, 80), nullable: true } },
  ['id', 'text'],
);
const COMMENT = object({ id: ID, text: text(1, LIMITS.comment) });
const REACTION = object({ kind: { enum: [...REACTION_KINDS, null] } });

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
  app.get('/posts/:id', byId(), ({ member, params }) => readThread(db, member.id, params.id));
  app.post('/posts/:id/comments', byId(COMMENT), ({ member, params, body }) =>
    addComment(db, member, params.id, body),
  );

  app.put('/posts/:id/reactions', byId(REACTION), async ({ member, params, body }) => {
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

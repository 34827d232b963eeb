import { sql } from 'kysely';
import { notFound } from '../errors.js';

const PAGE_SIZE = 20;
export const REACTION_KINDS = ['like', 'support', 'insight'];

// A block hides each of the two members from the other.
const visibleTo = (viewerId, column) => sql`not exists (select 1 from blocks
  where ("userId" = ${viewerId} and "blockedId" = ${sql.ref(column)})
     or ("blockedId" = ${viewerId} and "userId" = ${sql.ref(column)}))`;

const reactionCount = (kind) =>
  sql`(select count(*) from reactions where "postId" = posts.id and kind = ${kind})`.as(kind);

const selectPosts = (db, viewerId) =>
  db
    .selectFrom('posts')
    .selectAll('posts')
    .select([
      sql`(select "displayName" from users where id = posts."authorId")`.as('authorName'),
      sql`(select count(*) from comments where "postId" = posts.id
        and ${visibleTo(viewerId, 'comments.authorId')})`.as('commentCount'),
      sql`(select kind from reactions
        where "postId" = posts.id and "userId" = ${viewerId})`.as('myReaction'),
      ...REACTION_KINDS.map(reactionCount),
    ])
    .where(visibleTo(viewerId, 'posts.authorId'));

// PostgreSQL returns counts as strings.
const toPost = ({ photoId, commentCount, like, support, insight, ...post }) => ({
  ...post,
  photoPath: photoId && `/media/${photoId}`,
  commentCount: Number(commentCount),
  reactions: { like: Number(like), support: Number(support), insight: Number(insight) },
});

export async function readFeed(db, viewerId, cursor) {
  let query = selectPosts(db, viewerId).orderBy('createdAt', 'desc').orderBy('id', 'desc');
  if (cursor) {
    const [createdAt, id] = cursor.split('~');
    query = query.where(sql`("createdAt", id) < (${createdAt}, ${id})`);
  }
  const rows = await query.limit(PAGE_SIZE + 1).execute();
  const posts = rows.slice(0, PAGE_SIZE).map(toPost);
  const last = posts.at(-1);
  return { posts, nextCursor: rows.length > PAGE_SIZE ? `${last.createdAt}~${last.id}` : null };
}

export async function readPost(db, viewerId, id) {
  const row = await selectPosts(db, viewerId).where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound('post');
  return toPost(row);
}

export async function readThread(db, viewerId, id) {
  const post = await readPost(db, viewerId, id);
  const comments = await db
    .selectFrom('comments')
    .innerJoin('users', 'users.id', 'authorId')
    .selectAll('comments')
    .select('displayName as authorName')
    .where('postId', '=', id)
    .where(visibleTo(viewerId, 'comments.authorId'))
    .orderBy('comments.createdAt')
    .orderBy('comments.id')
    .execute();
  return { ...post, comments };
}

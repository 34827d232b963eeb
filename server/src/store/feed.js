import { sql } from 'kysely';
import { notFound } from '../errors.js';
import { visibleTo } from './blocks.js';
import { photoPathOf } from './photos.js';

const POSTS_PER_PAGE = 20;
const COMMENTS_PER_PAGE = 200;
export const REACTION_KINDS = ['like', 'support', 'insight'];
export const CURSOR = /^[\w:.-]{24}~[\w-]{1,64}$/;

/** Reads the newest rows before the cursor. Its cost does not grow with the depth of the page. */
async function readPage(query, size, cursor) {
  const [createdAt, id] = cursor?.split('~') ?? [];
  const rows = await query
    .$if(Boolean(cursor), (page) => page.where(sql`("createdAt", id) < (${createdAt}, ${id})`))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(size + 1)
    .execute();
  const last = rows[size - 1];
  const nextCursor = rows.length > size ? `${last.createdAt}~${last.id}` : null;
  return { rows: rows.slice(0, size), nextCursor };
}

const selectVisible = (db, table, viewerId) =>
  db
    .selectFrom(table)
    .selectAll(table)
    .select(sql`(select "displayName" from users where id = "authorId")`.as('authorName'))
    .where(visibleTo(viewerId, `${table}.authorId`));

/** A block also takes a member's replies off the other's posts, where neither could answer them. */
const replyIsShown = (viewerId, posterId, column) =>
  sql`${visibleTo(viewerId, column)} and ${visibleTo(posterId, column)}`;

const POSTER = sql.ref('posts.authorId');

const reactionCount = (viewerId, kind) =>
  sql`(select count(*) from reactions where "postId" = posts.id and kind = ${kind}
    and ${replyIsShown(viewerId, POSTER, 'reactions.userId')})`.as(kind);

const selectPosts = (db, viewerId) =>
  selectVisible(db, 'posts', viewerId).select([
    sql`(select count(*) from comments where "postId" = posts.id
      and ${replyIsShown(viewerId, POSTER, 'comments.authorId')})`.as('commentCount'),
    sql`(select kind from reactions
      where "postId" = posts.id and "userId" = ${viewerId})`.as('myReaction'),
    ...REACTION_KINDS.map((kind) => reactionCount(viewerId, kind)),
  ]);

// PostgreSQL returns counts as strings.
const toPost = ({ photoId, commentCount, like, support, insight, ...post }) => ({
  ...post,
  photoPath: photoPathOf(photoId),
  commentCount: Number(commentCount),
  reactions: { like: Number(like), support: Number(support), insight: Number(insight) },
});

export async function readFeed(db, viewerId, cursor) {
  const { rows, nextCursor } = await readPage(selectPosts(db, viewerId), POSTS_PER_PAGE, cursor);
  return { posts: rows.map(toPost), nextCursor };
}

async function onePost(query, id) {
  const row = await query.where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound('post');
  return row;
}

/** The post's own row, without the counts. */
export const findPost = (db, viewerId, id) => onePost(selectVisible(db, 'posts', viewerId), id);

export const readPost = async (db, viewerId, id) =>
  toPost(await onePost(selectPosts(db, viewerId), id));

/** The post with its latest comments, or those before the cursor, in reading order. */
export async function readThread(db, viewerId, id, cursor) {
  const post = await readPost(db, viewerId, id);
  const comments = selectVisible(db, 'comments', viewerId)
    .where('postId', '=', id)
    .where(visibleTo(post.authorId, 'comments.authorId'));
  const { rows, nextCursor } = await readPage(comments, COMMENTS_PER_PAGE, cursor);
  return { ...post, comments: rows.reverse(), earlierCursor: nextCursor };
}

import { sql } from 'kysely';
import { findBy, insertIfNew, inTransaction, timestamp } from '../db/rows.js';
import { notYours } from '../errors.js';
import { queuePush } from '../push/queue.js';
import { findPost, readPost } from './feed.js';
import { dropUnusedPhotos, ownPhotoId } from './photos.js';

/**
 * Saves a post or comment under the id that the app made, and answers the row it had before.
 * A draft may be edited between an answer that was lost and its retry, so the last version wins,
 * unless the first has been reported.
 */
async function saveOnce(trx, kind, { id, ...owner }, content) {
  const table = `${kind}s`;
  if (await insertIfNew(trx, table, { id, ...owner, ...content, createdAt: timestamp() }))
    return null;
  const earlier = await trx
    .selectFrom(table)
    .selectAll()
    .where((where) => where.and({ id, ...owner }))
    .executeTakeFirst();
  if (!earlier) throw notYours(kind);
  await trx
    .updateTable(table)
    .set(content)
    .where('id', '=', id)
    .where(sql`not exists (select 1 from reports where ${sql.ref(`${kind}Id`)} = ${id})`)
    .execute();
  return earlier;
}

export async function createPost(db, member, { id, text, photoPath }) {
  const photoId = photoPath ? await ownPhotoId(db, member.id, photoPath) : null;
  const content = { text: text ?? '', photoId };
  await inTransaction(db, async (trx) => {
    const earlier = await saveOnce(trx, 'post', { id, authorId: member.id }, content);
    // A retry uploads its photo again.
    if (earlier?.photoId) await dropUnusedPhotos(trx, 'id', '=', earlier.photoId);
  });
  return readPost(db, member.id, id);
}

export async function addComment(db, member, postId, { id, text }) {
  const post = await findPost(db, member.id, postId);
  return inTransaction(db, async (trx) => {
    const earlier = await saveOnce(trx, 'comment', { id, postId, authorId: member.id }, { text });
    if (!earlier) {
      const body = `${member.displayName} commented on your post.`;
      await queuePush(trx, member, post, { title: 'New comment', body, commentId: id });
    }
    return { ...(await findBy(trx, 'comments', 'id', id)), authorName: member.displayName };
  });
}

export async function setReaction(db, member, postId, kind) {
  const post = await findPost(db, member.id, postId);
  const key = { postId, userId: member.id };
  if (kind === null) {
    await db
      .deleteFrom('reactions')
      .where((where) => where.and(key))
      .execute();
    return;
  }
  await inTransaction(db, async (trx) => {
    await trx
      .insertInto('reactions')
      .values({ ...key, kind })
      .onConflict((conflict) => conflict.columns(Object.keys(key)).doUpdateSet({ kind }))
      .execute();
    if (await insertIfNew(trx, 'announcedReactions', key)) {
      const body = `${member.displayName} reacted to your post.`;
      await queuePush(trx, member, post, { title: 'New reaction', body });
    }
  });
}

export const removePost = (db, id) =>
  inTransaction(db, async (trx) => {
    const post = await trx
      .deleteFrom('posts')
      .where('id', '=', id)
      .returning('photoId')
      .executeTakeFirst();
    if (post?.photoId) await dropUnusedPhotos(trx, 'id', '=', post.photoId);
    return Boolean(post);
  });

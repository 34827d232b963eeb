import { findBy, insertIfNew, inTransaction, timestamp } from '../db/rows.js';
import { notYours } from '../errors.js';
import { queuePush } from '../push/queue.js';
import { findPost, readPost } from './feed.js';
import { dropUnusedPhotos, dropUpload, ownPhotoId } from './photos.js';

/** The app makes the id, so a retry answers the post that arrived first. */
export async function createPost(db, member, { id, text, photoPath }) {
  if (!(await findBy(db, 'posts', 'id', id))) {
    const photoId = photoPath ? await ownPhotoId(db, member.id, photoPath) : null;
    const row = { id, authorId: member.id, text: text ?? '', photoId, createdAt: timestamp() };
    await insertIfNew(db, 'posts', row);
  }
  const post = await readPost(db, member.id, id);
  if (post.authorId !== member.id) throw notYours('post');
  // A retry uploads its photo again.
  if (photoPath && photoPath !== post.photoPath) await dropUpload(db, member.id, photoPath);
  return post;
}

export async function addComment(db, member, postId, { id, text }) {
  const post = await findPost(db, member.id, postId);
  const row = { id, postId, authorId: member.id, text, createdAt: timestamp() };
  return inTransaction(db, async (trx) => {
    if (await insertIfNew(trx, 'comments', row)) {
      const body = `${member.displayName} commented on your post.`;
      await queuePush(trx, member, post, { title: 'New comment', body, commentId: id });
    }
    const comment = await findBy(trx, 'comments', 'id', id);
    if (comment?.authorId !== member.id || comment.postId !== postId) throw notYours('comment');
    return { ...comment, authorName: member.displayName };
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

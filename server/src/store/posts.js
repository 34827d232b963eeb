import { deleteById, findBy, insertIfNew, timestamp } from '../db/rows.js';
import { invalid, notYours } from '../errors.js';
import { queuePush } from '../push/queue.js';
import { readPost } from './feed.js';

async function ownPhotoId(db, member, photoPath) {
  if (!photoPath) return null;
  const photo = await findBy(db, 'photos', 'id', photoPath.replace('/media/', ''));
  if (!photo) throw invalid('That photo has expired. Attach it again.');
  if (photo.userId !== member.id) throw notYours('photo');
  return photo.id;
}

export async function createPost(db, member, { id, text, photoPath }) {
  if (!text.trim() && !photoPath) throw invalid('Write something first.');
  const photoId = await ownPhotoId(db, member, photoPath);
  await insertIfNew(db, 'posts', {
    id,
    authorId: member.id,
    text: text.trim(),
    photoId,
    createdAt: timestamp(),
  });
  const post = await readPost(db, member.id, id);
  if (post.authorId !== member.id) throw notYours('post');
  return post;
}

export async function addComment(db, member, postId, { id, text }) {
  if (!text.trim()) throw invalid('Write something first.');
  const post = await readPost(db, member.id, postId);
  const row = { id, postId, authorId: member.id, text: text.trim(), createdAt: timestamp() };
  return db.transaction().execute(async (trx) => {
    if (await insertIfNew(trx, 'comments', row)) {
      const body = `${member.displayName} commented on your post.`;
      await queuePush(trx, member, post, { title: 'New comment', body, commentId: id });
    }
    const comment = await findBy(trx, 'comments', 'id', id);
    if (comment.authorId !== member.id || comment.postId !== postId) throw notYours('comment');
    return { ...comment, authorName: member.displayName };
  });
}

export async function setReaction(db, member, postId, kind) {
  const post = await readPost(db, member.id, postId);
  const key = { postId, userId: member.id };
  const mine = (where) => where.and(key);
  await db.transaction().execute(async (trx) => {
    if (kind === null) {
      await trx.deleteFrom('reactions').where(mine).execute();
    } else if (await insertIfNew(trx, 'reactions', { ...key, kind })) {
      const body = `${member.displayName} reacted to your post.`;
      await queuePush(trx, member, post, { title: 'New reaction', body });
    } else {
      await trx.updateTable('reactions').set({ kind }).where(mine).execute();
    }
  });
}

export const removePost = (db, id) =>
  db.transaction().execute(async (trx) => {
    const post = await trx
      .deleteFrom('posts')
      .where('id', '=', id)
      .returning('photoId')
      .executeTakeFirst();
    if (post?.photoId) await deleteById(trx, 'photos', post.photoId);
    return Boolean(post);
  });

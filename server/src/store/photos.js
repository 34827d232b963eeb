import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { DAY_MS, inTransaction, timestamp } from '../db/rows.js';
import { invalid, notFound, notYours, tooOften } from '../errors.js';
import { visibleTo } from './blocks.js';

const PHOTOS_PER_DAY = 100;
const PATH_PREFIX = '/media/';
const IS_POSTED = sql`exists (select 1 from posts where "photoId" = photos.id)`;

export const photoPathOf = (id) => id && PATH_PREFIX + id;
const photoIdOf = (photoPath) => photoPath.replace(PATH_PREFIX, '');

export async function checkPhotoAllowance(db, userId) {
  const { today } = await db
    .selectFrom('photos')
    .select(({ fn }) => fn.countAll().as('today'))
    .where('userId', '=', userId)
    .where('createdAt', '>', timestamp(-DAY_MS))
    .executeTakeFirst();
  if (Number(today) >= PHOTOS_PER_DAY)
    throw tooOften(`You can add ${PHOTOS_PER_DAY} photos a day. Try again tomorrow.`);
}

export const savePhoto = (db, userId, bytes) =>
  inTransaction(db, async (trx) => {
    // Writing the member's row makes their other uploads wait, so that none slips past the count.
    await trx
      .updateTable('users')
      .set({ createdAt: sql.ref('createdAt') })
      .where('id', '=', userId)
      .execute();
    await checkPhotoAllowance(trx, userId);
    const id = randomUUID();
    await trx.insertInto('photos').values({ id, userId, bytes, createdAt: timestamp() }).execute();
    return photoPathOf(id);
  });

/** Until a post shows it, a photo is its owner's alone. */
export async function readPhoto(db, viewerId, id) {
  const photo = await db
    .selectFrom('photos')
    .select('bytes')
    .where('id', '=', id)
    .where((where) => where.or([where('userId', '=', viewerId), IS_POSTED]))
    .where(visibleTo(viewerId, 'photos.userId'))
    .executeTakeFirst();
  if (!photo) throw notFound('photo');
  return photo.bytes;
}

export async function ownPhotoId(db, userId, photoPath) {
  const photo = await db
    .selectFrom('photos')
    .select(['id', 'userId'])
    .where('id', '=', photoIdOf(photoPath))
    .executeTakeFirst();
  if (!photo) throw invalid('That photo has expired. Attach it again.');
  if (photo.userId !== userId) throw notYours('photo');
  return photo.id;
}

/** Deletes the photos that match the condition and that no post shows. */
export const dropUnusedPhotos = (db, ...condition) =>
  db
    .deleteFrom('photos')
    .where(...condition)
    .where(sql`not ${IS_POSTED}`)
    .execute();

export const dropUpload = (db, userId, photoPath) =>
  dropUnusedPhotos(db, (where) => where.and({ id: photoIdOf(photoPath), userId }));

import { sql } from 'kysely';
import { DAY_MS, timestamp } from '../db/rows.js';

/** Drops expired sessions, stale pushes and uploads that never became a post. */
export async function sweep(db) {
  const weekAgo = timestamp(-7 * DAY_MS);
  await db.deleteFrom('sessions').where('expiresAt', '<', timestamp()).execute();
  await db.deleteFrom('pushes').where('createdAt', '<', weekAgo).execute();
  await db
    .deleteFrom('photos')
    .where('createdAt', '<', weekAgo)
    .where(sql`not exists (select 1 from posts where "photoId" = photos.id)`)
    .execute();
}

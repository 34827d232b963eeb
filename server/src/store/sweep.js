import { DAY_MS, timestamp } from '../db/rows.js';
import { dropUnusedPhotos } from './photos.js';

/** Drops what has expired, stale pushes and uploads that never became a post. */
export async function sweep(db) {
  const weekAgo = timestamp(-7 * DAY_MS);
  await db.deleteFrom('sessions').where('expiresAt', '<', timestamp()).execute();
  await db.deleteFrom('rateWindows').where('endsAt', '<', timestamp()).execute();
  await db.deleteFrom('pushes').where('createdAt', '<', weekAgo).execute();
  await dropUnusedPhotos(db, 'createdAt', '<', weekAgo);
}

import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { deleteById } from '../db/rows.js';
import { ApiError, isUnexpected } from '../errors.js';
import { withScratchFile } from '../photos/scratch-file.js';

// More than any stored photo, which is the largest thing that a request writes.
const LARGE_PROBE_BYTES = 2 * 1024 * 1024;

/** Writes where uploads wait and to the database, which may be on different disks. */
async function writeAndErase(db, size) {
  const bytes = randomBytes(size);
  await withScratchFile((file) => writeFile(file, bytes));
  await db
    .insertInto('healthProbes')
    .values({ id: 'probe', bytes })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ bytes }))
    .execute();
  await deleteById(db, 'healthProbes', 'probe');
}

/**
 * Health is a write, since a database on a full disk still answers reads. It may still take a
 * small write too, so after any request has failed only a large one counts as recovery.
 */
export function addHealthRoute(app, db) {
  let hasFailed = false;
  let probing = null;

  app.addHook('onError', async (_request, _reply, error) => {
    hasFailed ||= isUnexpected(error);
  });

  async function probe() {
    const size = hasFailed ? LARGE_PROBE_BYTES : 1;
    hasFailed = false;
    try {
      await writeAndErase(db, size);
    } catch (error) {
      hasFailed = true;
      app.log.error(error);
      throw new ApiError(503, 'unavailable', 'The community server cannot save anything just now.');
    }
  }

  app.get('/health', { exposeHeadRoute: true }, async () => {
    // Anyone may call this, so calls that overlap share one write.
    await (probing ??= probe().finally(() => (probing = null)));
    return { ok: true };
  });
}

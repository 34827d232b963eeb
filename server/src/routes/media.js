import multipart from '@fastify/multipart';
import { cleanPhoto } from '../clean-photo.js';
import { invalid, tooLarge } from '../errors.js';
import { BY_ID } from '../schemas.js';
import { checkPhotoAllowance, readPhoto, savePhoto } from '../store/photos.js';

const MAX_MEGABYTES = 10;
const LIMITS = { fileSize: MAX_MEGABYTES * 1024 * 1024, files: 1, fields: 4 };

async function readUpload(request) {
  const part = await request.file().catch(() => null);
  const bytes = await part?.toBuffer().catch(() => null);
  // The plugin's own check misses a limit that is reached with the last chunk.
  if (part?.file.truncated) throw tooLarge(`A photo can be at most ${MAX_MEGABYTES} MB.`);
  if (!bytes) throw invalid('Attach one photo, as the multipart field "file".');
  return bytes;
}

export async function mediaRoutes(app, { db }) {
  await app.register(multipart, { limits: LIMITS });

  app.post('/media', async (request) => {
    const { id } = request.member;
    await checkPhotoAllowance(db, id);
    return { photoPath: await savePhoto(db, id, await cleanPhoto(await readUpload(request))) };
  });

  app.get('/media/:id', { schema: { params: BY_ID } }, async ({ member, params }, reply) => {
    const bytes = await readPhoto(db, member.id, params.id);
    reply.type('image/jpeg').header('cache-control', 'private, max-age=86400');
    return bytes;
  });
}

import { writeFile } from 'node:fs/promises';
import multipart from '@fastify/multipart';
import { invalid, tooLarge } from '../errors.js';
import { cleanPhoto } from '../photos/clean.js';
import { withScratchFile } from '../photos/scratch-file.js';
import { BY_ID } from '../schemas.js';
import { checkPhotoAllowance, readPhoto, savePhoto } from '../store/photos.js';

const MAX_MEGABYTES = 10;
const LIMITS = { fileSize: MAX_MEGABYTES * 1024 * 1024, files: 1, fields: 4 };

const noPhoto = () => invalid('Attach one photo, as the multipart field "file".');

async function receiveUpload(request, file) {
  const part = await request.file().catch(() => null);
  if (!part) throw noPhoto();
  await writeFile(file, part.file).catch((error) => {
    throw ['open', 'write'].includes(error.syscall) ? error : noPhoto();
  });
  if (part.file.truncated) throw tooLarge(`A photo can be at most ${MAX_MEGABYTES} MB.`);
}

/** An upload waits for its turn on disk, where it takes no memory. */
const cleanUpload = (request) =>
  withScratchFile(async (file) => {
    // A client reads no answer until all of its upload has been taken.
    await receiveUpload(request, file).finally(() => request.raw.unpipe().resume());
    return cleanPhoto(file);
  });

export async function mediaRoutes(app, { db }) {
  await app.register(multipart, { limits: LIMITS });

  app.post('/media', async (request) => {
    const { id } = request.member;
    // Saving checks this again. Here it spares the work of a photo that would be refused.
    await checkPhotoAllowance(db, id);
    return { photoPath: await savePhoto(db, id, await cleanUpload(request)) };
  });

  app.get('/media/:id', { schema: { params: BY_ID } }, async ({ member, params }, reply) => {
    const bytes = await readPhoto(db, member.id, params.id);
    reply.type('image/jpeg').header('cache-control', 'private, max-age=86400');
    return bytes;
  });
}

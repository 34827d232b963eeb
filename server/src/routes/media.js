import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import multipart from '@fastify/multipart';
import { invalid, tooLarge } from '../errors.js';
import { cleanPhoto } from '../photos/clean.js';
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

/** An upload waits for its turn on disk, where it takes no memory, in a folder of this user's alone. */
async function cleanUpload(request) {
  const folder = await mkdtemp(path.join(os.tmpdir(), 'community-upload-'));
  const file = path.join(folder, 'photo');
  try {
    await receiveUpload(request, file);
    return await cleanPhoto(file);
  } finally {
    await rm(folder, { recursive: true });
  }
}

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

import { randomUUID } from 'node:crypto';
import multipart from '@fastify/multipart';
import sharp from 'sharp';
import { findBy, timestamp } from '../db/rows.js';
import { invalid, notFound } from '../errors.js';
import { byId } from '../schemas.js';

const MAX_BYTES = 10 * 1024 * 1024;
const MAX_PIXELS = 50_000_000;
const STORED_SIZE = { width: 1600, height: 1600, fit: 'inside', withoutEnlargement: true };

// Members' bytes reach only these three decoders, whatever the file is called.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp'].map((kind) => `VipsForeignLoad${kind}Buffer`) });

/** Encoding afresh drops all metadata, GPS included. */
async function cleanPhoto(upload) {
  try {
    return await sharp(upload, { limitInputPixels: MAX_PIXELS })
      .rotate()
      .resize(STORED_SIZE)
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch {
    throw invalid('Use a JPEG, PNG or WebP photo of at most 50 megapixels.');
  }
}

export async function mediaRoutes(app, { db }) {
  await app.register(multipart, { limits: { fileSize: MAX_BYTES, files: 1, fields: 4 } });

  app.post('/media', async (request) => {
    const file = await request.file();
    if (!file) throw invalid('Attach a photo.');
    const bytes = await cleanPhoto(await file.toBuffer());
    const id = randomUUID();
    await db
      .insertInto('photos')
      .values({ id, userId: request.member.id, bytes, createdAt: timestamp() })
      .execute();
    return { photoPath: `/media/${id}` };
  });

  app.get('/media/:id', byId(), async ({ params }, reply) => {
    const photo = await findBy(db, 'photos', 'id', params.id);
    if (!photo) throw notFound('photo');
    reply.type('image/jpeg').header('cache-control', 'private, max-age=86400');
    return photo.bytes;
  });
}

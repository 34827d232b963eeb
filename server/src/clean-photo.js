import sharp from 'sharp';
import { invalid } from './errors.js';

const MAX_MEGAPIXELS = 50;
const STORED_SIZE = { width: 1600, height: 1600, fit: 'inside', withoutEnlargement: true };

// Members' bytes reach only these three decoders, whatever the file is called.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp'].map((kind) => `VipsForeignLoad${kind}Buffer`) });
// No photo is decoded twice.
sharp.cache(false);

async function readHeader(upload) {
  try {
    return await sharp(upload, { limitInputPixels: false }).metadata();
  } catch {
    throw invalid('Use a JPEG, PNG or WebP photo.');
  }
}

/** Encodes the upload afresh as an upright JPEG, which drops all metadata, GPS included. */
export async function cleanPhoto(upload) {
  const { width, height } = await readHeader(upload);
  if (width * height > MAX_MEGAPIXELS * 1e6)
    throw invalid(`A photo can have at most ${MAX_MEGAPIXELS} megapixels.`);
  return sharp(upload)
    .rotate()
    .resize(STORED_SIZE)
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(() => {
      throw invalid('That photo is damaged. Choose another.');
    });
}

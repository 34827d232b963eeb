import sharp from 'sharp';

const STORED_SIZE = { width: 1600, height: 1600, fit: 'inside', withoutEnlargement: true };

// Members' bytes reach only these three decoders, whatever the file is called.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp'].map((kind) => `VipsForeignLoad${kind}File`) });
// No photo is decoded twice.
sharp.cache(false);

export const readHeader = (file) => sharp(file, { limitInputPixels: false }).metadata();

/** Encodes the file afresh as an upright JPEG, which drops all metadata, GPS included. */
export const encodeAfresh = (file) =>
  sharp(file).rotate().resize(STORED_SIZE).flatten({ background: 'white' }).jpeg().toBuffer();

import CRC32 from 'crc-32';

const LENGTH = 8;

export const checksumOf = (text) => (CRC32.str(text) >>> 0).toString(16).padStart(LENGTH, '0');

/** A value as JSON behind its checksum, so that it can be trusted even without the root. */
export function seal(value) {
  const json = JSON.stringify(value);
  return checksumOf(json) + json;
}

export const isIntact = (text) => text.slice(0, LENGTH) === checksumOf(text.slice(LENGTH));

/** The value in a text that `isIntact`. */
export const unseal = (text) => JSON.parse(text.slice(LENGTH));

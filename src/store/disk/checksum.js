import CRC32 from 'crc-32';
import { DamagedData } from '../errors';

const LENGTH = 8;

export const checksumOf = (text) => (CRC32.str(text) >>> 0).toString(16).padStart(LENGTH, '0');

/** A value as JSON behind its checksum, so that it can be trusted even without the root. */
export function seal(value) {
  const json = JSON.stringify(value);
  return checksumOf(json) + json;
}

export const isIntact = (text) => text.slice(0, LENGTH) === checksumOf(text.slice(LENGTH));

export function unseal(text) {
  if (!isIntact(text)) throw new DamagedData();
  return JSON.parse(text.slice(LENGTH));
}

import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { invalid } from '../errors.js';
import { encodeAfresh, readHeader } from './decode.js';

const MAX_MEGAPIXELS = 50;
const MAX_SIDE = 20_000;
const MAX_BYTES_HELD = 160e6;
const ORDINARY_SIDE = 4096;

const COMMAND = fileURLToPath(new URL('encode-command.js', import.meta.url));

/** A progressive file cannot be read a few rows at a time, so its decoder holds all of it. */
function bytesHeld({ isProgressive, format, width, height, channels, depth, chromaSubsampling }) {
  if (!isProgressive) return 0;
  const samples = chromaSubsampling === '4:2:0' ? 1.5 : channels;
  return width * height * samples * (format === 'jpeg' || depth === 'ushort' ? 2 : 1);
}

function checkSize(header) {
  const { width, height } = header;
  if (width * height > MAX_MEGAPIXELS * 1e6)
    throw invalid(`A photo can have at most ${MAX_MEGAPIXELS} megapixels.`);
  if (Math.max(width, height) > MAX_SIDE)
    throw invalid(`A photo can be at most ${MAX_SIDE.toLocaleString('en-US')} pixels long.`);
  if (bytesHeld(header) > MAX_BYTES_HELD)
    throw invalid('That photo is too large for a progressive file. Choose a smaller one.');
}

/** Each of Node's threads keeps what memory a large photo took, so one gets a process that ends. */
async function encodeApart(file) {
  const options = { encoding: 'buffer', maxBuffer: Infinity, timeout: 30_000 };
  return (await promisify(execFile)(process.execPath, [COMMAND, file], options)).stdout;
}

async function clean(file) {
  const header = await readHeader(file).catch(() => {
    throw invalid('Use a JPEG, PNG or WebP photo.');
  });
  checkSize(header);
  const isLarge = header.isProgressive || Math.max(header.width, header.height) > ORDINARY_SIDE;
  return (isLarge ? encodeApart : encodeAfresh)(file).catch((error) => {
    // A process that could not start, or was stopped, says nothing about the photo.
    throw error.syscall || error.signal ? error : invalid('That photo is damaged. Choose another.');
  });
}

let queue = Promise.resolve();

/** Answers a file's stored form. One at a time bounds memory, and leaves threads for sign-ins. */
export function cleanPhoto(file) {
  const result = queue.then(() => clean(file));
  queue = result.catch(() => {});
  return result;
}

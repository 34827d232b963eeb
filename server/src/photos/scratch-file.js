import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

/** Gives `work` the path of a file in a folder of this user's alone, which is removed afterwards. */
export async function withScratchFile(work) {
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'community-upload-'));
  try {
    return await work(path.join(folder, 'photo'));
  } finally {
    await fs.rm(folder, { recursive: true });
  }
}

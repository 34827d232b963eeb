import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import pg from 'pg';

/** Settings for an empty database: a SQLite folder, or one made through TEST_DATABASE_URL. */
export async function scratchDatabase() {
  const DATA_DIR = mkdtempSync(path.join(os.tmpdir(), 'community-'));
  const env = {
    DATA_DIR,
    DATABASE_URL: '',
    PUSH_RELAY_URL: '',
    SIGN_INS_PER_MINUTE: '9999',
    WRITES_PER_MINUTE: '9999',
  };
  const admin = process.env.TEST_DATABASE_URL && new pg.Client(process.env.TEST_DATABASE_URL);
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (admin) {
    await admin.connect();
    await admin.query(`create database ${name}`);
    env.DATABASE_URL = new URL(`/${name}`, process.env.TEST_DATABASE_URL).href;
  }
  async function drop() {
    rmSync(DATA_DIR, { recursive: true });
    if (!admin) return;
    await admin.query(`drop database ${name} with (force)`);
    await admin.end();
  }
  return { env, drop };
}

export const clientFor = (url, token) => async (method, route, body) => {
  const isJson = body && !(body instanceof FormData);
  const response = await fetch(url + route, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const answersJson = response.headers.get('content-type').includes('json');
  return { status: response.status, ...(answersJson ? JSON.parse(bytes) : { bytes }) };
};

export async function join(url, displayName = 'Ana') {
  const login = { email: `${randomUUID()}@example.com`, password: 'long enough' };
  const { token, user } = await clientFor(url)('POST', '/auth/email', {
    ...login,
    displayName,
    create: true,
  });
  const call = clientFor(url, token);
  return {
    id: user.id,
    login,
    token,
    call,
    post: (fields) => call('POST', '/posts', { id: randomUUID(), text: 'Hello', ...fields }),
    comment: (post, id = randomUUID()) =>
      call('POST', `/posts/${post.id}/comments`, { id, text: 'Hi' }),
    upload(bytes) {
      const form = new FormData();
      form.append('file', new Blob([bytes]), 'photo.jpg');
      return call('POST', '/media', form);
    },
  };
}

import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

/** `call(method, route, body)` answers the JSON body, or `bytes`, with `status` and `headers`. */
export const clientFor = (url, token) => async (method, route, body, headers) => {
  const isJson = body?.constructor === Object;
  const response = await fetch(url + route, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
      ...headers,
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const answersJson = bytes.length > 0 && response.headers.get('content-type').includes('json');
  const answer = answersJson ? JSON.parse(bytes) : { bytes };
  return { status: response.status, headers: response.headers, ...answer };
};

export function memberAt(url, { id, token }) {
  const call = clientFor(url, token);
  return {
    id,
    token,
    call,
    feed: async () => (await call('GET', '/posts')).posts,
    open: (post) => call('GET', `/posts/${post.id}`),
    post: (fields) => call('POST', '/posts', { id: randomUUID(), text: 'Hello', ...fields }),
    comment: (post, fields) =>
      call('POST', `/posts/${post.id}/comments`, { id: randomUUID(), text: 'Hi', ...fields }),
    react: (post, kind) => call('PUT', `/posts/${post.id}/reactions`, { kind }),
    report: (subject) => call('POST', '/reports', subject),
    block: (member) => call('PUT', `/blocks/${member.id}`),
    addDevice: (device, platform = 'local') =>
      call('POST', '/devices', { token: device, platform }),
    collect: async (device) => (await call('GET', `/pushes?token=${device}`)).pushes,
    listPushes: async (device) => (await call('GET', `/pushes?token=${device}&keep=true`)).pushes,
    confirm: (pushes) => call('POST', '/pushes/confirm', { ids: pushes.map(({ id }) => id) }),
    upload(bytes) {
      const form = new FormData();
      form.append('file', new Blob([bytes]), 'photo.jpg');
      return call('POST', '/media', form);
    },
  };
}

export async function joinAt(url, displayName) {
  const login = { email: `${randomUUID()}@example.com`, password: 'long enough' };
  const joining = { ...login, displayName, create: true };
  const { token, user } = await clientFor(url)('POST', '/auth/email', joining);
  return { login, ...memberAt(url, { id: user.id, token }) };
}

export const image = (width, height, background = 'red') =>
  sharp({ create: { width, height, channels: 4, background } });

export const SMALL_PHOTO = await image(8, 8).jpeg().toBuffer();

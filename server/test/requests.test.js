import assert from 'node:assert/strict';
import { test } from 'node:test';
import { community, refused, sandbox, succeeds } from '../harness/community.js';

const AS_JSON = { 'content-type': 'application/json' };

test('an unknown or broken address gets the usual error', async (t) => {
  const { author } = await community(t);
  await refused(author.call('GET', '/nowhere'), 404, 'That address was not found.');
  await refused(author.call('GET', '/posts/%zz'), 400, 'That address is not valid.');
  await refused(author.call('GET', '/posts/%00'), 400);
});

test('a body that is not a JSON object is refused in plain words, on every route', async (t) => {
  const { author, post } = await community(t);
  const routes = [
    '/auth/email',
    '/auth/google',
    '/posts',
    `/posts/${post.id}/comments`,
    '/devices',
    '/reports',
  ];
  for (const route of routes) {
    await refused(
      author.call('POST', route, '{"id":', AS_JSON),
      400,
      'The request is not valid JSON.',
    );
    for (const body of ['', 'null', '[]', '7'])
      await refused(
        author.call('POST', route, body, AS_JSON),
        400,
        'Send the request as a JSON object.',
      );
  }
});

test('fields that the route does not know are ignored, whatever their names', async (t) => {
  const { author } = await community(t);
  await succeeds(author.post({ mood: 3, toString: 1, valueOf: 2 }));
});

test('an oversized body or another format is refused', async (t) => {
  const { author } = await community(t);
  await refused(author.post({ text: 'a'.repeat(40_000) }), 413, 'That is too long to send.');
  await refused(
    author.call('POST', '/posts', '<post/>', { 'content-type': 'text/xml' }),
    415,
    'Send the request as JSON.',
  );
});

test('a request with no body may be labelled as JSON or as a form', async (t) => {
  const { author, reader } = await community(t);
  for (const type of ['application/json', 'application/x-www-form-urlencoded'])
    for (const method of ['PUT', 'DELETE'])
      await succeeds(author.call(method, `/blocks/${reader.id}`, '', { 'content-type': type }));
});

test('a browser on another origin may call, and can read a refusal', async (t) => {
  const { guest } = await (await sandbox(t)).serve();
  const origin = 'https://app.example';
  const preflight = await guest('OPTIONS', '/account', undefined, {
    origin,
    'access-control-request-method': 'DELETE',
    'access-control-request-headers': 'authorization',
  });
  assert.match(preflight.headers.get('access-control-allow-methods'), /DELETE/);
  assert.equal(preflight.headers.get('access-control-allow-headers'), 'authorization');
  const { status, headers } = await guest('GET', '/posts', undefined, { origin });
  assert.deepEqual([status, headers.get('access-control-allow-origin')], [401, '*']);
});

test('no cache may keep the feed', async (t) => {
  const { author } = await community(t);
  assert.equal((await author.call('GET', '/posts')).headers.get('cache-control'), 'no-store');
});

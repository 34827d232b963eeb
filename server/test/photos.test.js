import assert from 'node:assert/strict';
import { mkdirSync, readdirSync } from 'node:fs';
import { request as httpRequest } from 'node:http';
import { test } from 'node:test';
import sharp from 'sharp';
import { image, joinAt, SMALL_PHOTO } from '../harness/client.js';
import { community, eventually, refused, sandbox, succeeds } from '../harness/community.js';
import { insertMany, rowsOf } from '../harness/database.js';
import { DAY_MS, timestamp } from '../src/db/rows.js';

// The server shuts every decoder but those of its own files, and these tests read its answers.
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer'] });

async function stored(member, upload) {
  const { photoPath } = await succeeds(member.upload(await upload.toBuffer()));
  return sharp((await member.call('GET', photoPath)).bytes);
}

async function postPhoto(member, fields) {
  const { photoPath } = await member.upload(SMALL_PHOTO);
  return succeeds(member.post({ photoPath, ...fields }));
}

test('a photo, with or without words, is served to members only', async (t) => {
  const { author, reader, guest } = await community(t);
  const { photoPath } = await postPhoto(author, { text: '' });
  const { headers } = await succeeds(reader.call('GET', photoPath));
  assert.equal(headers.get('content-type'), 'image/jpeg');
  assert.match(headers.get('cache-control'), /private/);
  await refused(guest('GET', photoPath), 401);
});

test('a photo that no post shows is served to its owner alone', async (t) => {
  const { author, reader } = await community(t);
  const { photoPath } = await author.upload(SMALL_PHOTO);
  await succeeds(author.call('GET', photoPath));
  await refused(reader.call('GET', photoPath), 404, 'That photo was not found.');
});

test('a photo loses its location and all other metadata', async (t) => {
  const { author } = await community(t);
  const tagged = image(40, 40)
    .withExif({ IFD0: { Make: 'Phone' }, IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/"/>')
    .withIccProfile('p3')
    .jpeg();
  const kindsIn = async (photo) => {
    const metadata = await photo.metadata();
    return ['exif', 'xmp', 'icc'].filter((kind) => metadata[kind]);
  };
  assert.deepEqual(await kindsIn(sharp(await tagged.toBuffer())), ['exif', 'xmp', 'icc']);
  assert.deepEqual(await kindsIn(await stored(author, tagged)), []);
});

test('a large photo is turned upright and shrunk, and a small one is not enlarged', async (t) => {
  const { author } = await community(t);
  const sizeOf = async (upload) => {
    const { width, height } = await (await stored(author, upload)).metadata();
    return [width, height];
  };
  assert.deepEqual(
    await sizeOf(image(3200, 200).withMetadata({ orientation: 6 }).jpeg()),
    [100, 1600],
  );
  assert.deepEqual(await sizeOf(image(8000, 500).png()), [1600, 100]);
  assert.deepEqual(await sizeOf(image(30, 20).jpeg()), [30, 20]);
});

test('PNG and WebP become JPEG, with white for transparency', async (t) => {
  const { author } = await community(t);
  for (const format of ['png', 'webp']) {
    const photo = await stored(author, image(8, 8, '#0000').toFormat(format));
    assert.equal((await photo.metadata()).format, 'jpeg');
    assert.equal((await photo.raw().toBuffer())[0], 255);
  }
});

test('other content is refused, though it is named photo.jpg', async (t) => {
  const { author } = await community(t);
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of ['', 'words', svg, await image(8, 8).gif().toBuffer()])
    await refused(author.upload(bytes), 400, 'Use a JPEG, PNG or WebP photo.');
});

test('a photo that is cut short is called damaged', async (t) => {
  const { author } = await community(t);
  for (const width of [800, 8000]) {
    const whole = await image(width, 800).jpeg().toBuffer();
    await refused(
      author.upload(whole.subarray(0, whole.length / 2)),
      400,
      'That photo is damaged. Choose another.',
    );
  }
});

test('a photo can be 10 MB and no more', async (t) => {
  const { author } = await community(t);
  const padded = (size) => Buffer.concat([SMALL_PHOTO], size);
  await succeeds(author.upload(padded(10 * 2 ** 20)));
  await refused(author.upload(padded(10 * 2 ** 20 + 1)), 413, 'A photo can be at most 10 MB.');
});

test('too many pixels are refused from the header alone', async (t) => {
  const { author } = await community(t);
  const claimsMore = Buffer.from(SMALL_PHOTO);
  const frameHeader = claimsMore.indexOf(Buffer.from([0xff, 0xc0]));
  claimsMore.writeUInt16BE(5001, frameHeader + 5);
  claimsMore.writeUInt16BE(10_000, frameHeader + 7);
  await refused(author.upload(claimsMore), 400, 'A photo can have at most 50 megapixels.');
  const strip = await image(20_001, 1).png().toBuffer();
  await refused(author.upload(strip), 400, 'A photo can be at most 20,000 pixels long.');
});

test('a progressive file that its decoder would hold in over 160 MB is refused', async (t) => {
  const { author } = await community(t);
  const options = { progressive: true, chromaSubsampling: '4:4:4' };
  const claimsMore = await image(8, 8).jpeg(options).toBuffer();
  await succeeds(author.upload(claimsMore));
  const frameHeader = claimsMore.indexOf(Buffer.from([0xff, 0xc2]));
  claimsMore.writeUInt16BE(2700, frameHeader + 5);
  claimsMore.writeUInt16BE(10_000, frameHeader + 7);
  await refused(
    author.upload(claimsMore),
    400,
    'That photo is too large for a progressive file. Choose a smaller one.',
  );
});

test('photos are decoded one at a time', async (t) => {
  const { author } = await community(t);
  const photo = await image(3000, 3000).png().toBuffer();
  let mostAtOnce = 0;
  const count = () => (mostAtOnce = Math.max(mostAtOnce, sharp.counters().process));
  sharp.queue.on('change', count);
  t.after(() => sharp.queue.off('change', count));
  await Promise.all(Array.from({ length: 8 }, () => succeeds(author.upload(photo))));
  assert.ok(mostAtOnce <= 1, `${mostAtOnce} at once`);
});

test('no upload stays on disk, whether it is taken, refused or abandoned', async (t) => {
  const box = await sandbox(t);
  const TMPDIR = `${box.env.DATA_DIR}/uploads`;
  mkdirSync(TMPDIR);
  Object.assign(box.env, { TMPDIR });
  const { url } = await box.spawn();
  const author = await joinAt(url, 'Author');
  await succeeds(author.upload(SMALL_PHOTO));
  await refused(author.upload('words'), 400);
  assert.deepEqual(readdirSync(TMPDIR), []);

  const headers = {
    authorization: `Bearer ${author.token}`,
    'content-type': 'multipart/form-data; boundary=x',
  };
  const request = httpRequest(`${url}/media`, { method: 'POST', headers }).on('error', () => {});
  request.write('--x\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\nabc');
  await eventually(() => readdirSync(TMPDIR, { recursive: true }).length === 2);
  request.destroy();
  await eventually(() => readdirSync(TMPDIR).length === 0);
});

test('a request without a whole file says what to send', async (t) => {
  const { author } = await community(t);
  const cutShort = '--x\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\nabc';
  const requests = [
    [{}],
    [new FormData()],
    [cutShort, { 'content-type': 'multipart/form-data' }],
    [cutShort, { 'content-type': 'multipart/form-data; boundary=x' }],
  ];
  for (const request of requests)
    await refused(
      author.call('POST', '/media', ...request),
      400,
      'Attach one photo, as the multipart field "file".',
    );
});

test('a member can add 100 photos a day, also when they arrive together', async (t) => {
  const { author, reader, db } = await community(t);
  await insertMany(db, 'photos', 99, (n, createdAt) => ({
    id: `photo-${n}`,
    userId: author.id,
    bytes: SMALL_PHOTO,
    createdAt,
  }));
  const together = await Promise.all(Array.from({ length: 8 }, () => author.upload(SMALL_PHOTO)));
  assert.deepEqual(together.map(({ status }) => status).sort(), [200, ...Array(7).fill(429)]);
  await refused(
    author.upload(SMALL_PHOTO),
    429,
    'You can add 100 photos a day. Try again tomorrow.',
  );
  await succeeds(reader.upload(SMALL_PHOTO));
  await db
    .updateTable('photos')
    .set({ createdAt: timestamp(-DAY_MS) })
    .execute();
  await succeeds(author.upload(SMALL_PHOTO));
});

test('a retry that uploads again leaves one post and one photo', async (t) => {
  const { author, db } = await community(t);
  const first = await postPhoto(author, { id: 'draft' });
  const { photoPath } = await author.upload(SMALL_PHOTO);
  for (const retried of [photoPath, photoPath, first.photoPath])
    assert.equal(
      (await author.post({ id: 'draft', photoPath: retried })).photoPath,
      first.photoPath,
    );
  assert.equal((await rowsOf(db, 'photos')).length, 1);
  await succeeds(author.call('GET', (await author.open({ id: 'draft' })).photoPath));
});

test('a photo goes with the last post that shows it', async (t) => {
  const { author } = await community(t);
  const { id, photoPath } = await postPhoto(author);
  const second = await author.post({ photoPath });
  await author.call('DELETE', `/posts/${id}`);
  await succeeds(author.call('GET', photoPath));
  await author.call('DELETE', `/posts/${second.id}`);
  await refused(author.call('GET', photoPath), 404, 'That photo was not found.');
});

test("a retry cannot discard another's upload", async (t) => {
  const { author, reader, post } = await community(t);
  const { photoPath } = await reader.upload(SMALL_PHOTO);
  await author.post({ id: post.id, photoPath });
  await succeeds(reader.call('GET', photoPath));
});

test("a post can show neither another's photo nor an outside address", async (t) => {
  const { author, reader } = await community(t);
  const { photoPath } = await author.upload(SMALL_PHOTO);
  await refused(reader.post({ photoPath }), 403, 'That photo is not yours.');
  await refused(reader.post({ photoPath: 'https://photos.example/a.jpg' }), 400);
});

const { spawn } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { findLocalAddress, openToLocalNetwork } = require('./local-network');
const { ROOT } = require('./paths');

// The real one probes the network.
jest.mock('lan-network', () => ({ lanNetwork: async () => ({ address: '192.0.2.7' }) }));

/** Starts the server with these settings, and answers as `probe(port)` does. */
async function withServer(settings, probe) {
  const DATA_DIR = fs.mkdtempSync(path.join(os.tmpdir(), 'community-'));
  const server = spawn(process.execPath, [path.join(ROOT, 'server/src/main.js')], {
    env: { ...settings, DATA_DIR, PORT: '0' },
  });
  try {
    const [greeting] = await once(server.stdout, 'data');
    return await probe(new URL(String(greeting).match(/http\S+/)[0]).port);
  } finally {
    server.kill();
    await once(server, 'exit');
    fs.rmSync(DATA_DIR, { recursive: true });
  }
}

const answersAt = (host) => (port) =>
  fetch(`http://${host}:${port}/health`).then(
    ({ ok }) => ok,
    () => false,
  );

test('the server answers beyond 127.0.0.1 only when it is opened', async () => {
  // Linux has all of 127.0.0.0/8 on loopback, so a second address there stands for the network's.
  const other = process.platform === 'linux' ? '127.0.0.2' : '127.0.0.1';
  expect(await withServer({}, answersAt(other))).toBe(other === '127.0.0.1');
  expect(await withServer(openToLocalNetwork({}, other), answersAt(other))).toBe(true);
});

test('the app is pointed at this computer, and Expo may show its sign-in', async () => {
  const env = { API_PORT: '9000' };
  expect(openToLocalNetwork(env, await findLocalAddress(env))).toMatchObject({
    EXPO_PUBLIC_API_URL: 'http://192.0.2.7:9000',
    EXPO_OFFLINE: '0',
  });
});

test('settings that are already made stay', async () => {
  const env = { HOST: '192.0.2.8', EXPO_PUBLIC_API_URL: 'https://example.com', EXPO_OFFLINE: '1' };
  expect(openToLocalNetwork(env, '192.0.2.7')).toEqual(env);
  expect(await findLocalAddress({ REACT_NATIVE_PACKAGER_HOSTNAME: '192.0.2.9' })).toBe('192.0.2.9');
});

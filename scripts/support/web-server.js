const { once } = require('node:events');
const fs = require('node:fs');
const http = require('node:http');
const path = require('node:path');
const compression = require('compression');
const sirv = require('sirv');
const { BUILD_DIR } = require('./paths');

const LOOPBACK = '127.0.0.1';

// Expo puts a content hash in every name under these folders, so those files never change.
const HASHED_FILES = /^\/(_expo\/static|assets)\//;

function setHeaders(response, pathname) {
  const caching = HASHED_FILES.test(pathname) ? 'public, max-age=31536000, immutable' : 'no-cache';
  response.setHeader('Cache-Control', caching);
}

/** Serves the built browser app on loopback. Port 0 takes any free port. */
async function serveBuild(port, folder = BUILD_DIR) {
  if (!fs.existsSync(path.join(folder, 'index.html'))) {
    throw new Error(`There is no built app in ${folder}. Run "npm run build" first.`);
  }
  const compress = compression();
  const sendFile = sirv(folder, { single: true, etag: true, setHeaders });
  const server = http.createServer((request, response) =>
    compress(request, response, () => sendFile(request, response)),
  );
  await once(server.listen(port, LOOPBACK), 'listening');
  return { url: `http://${LOOPBACK}:${server.address().port}`, close: () => server.close() };
}

module.exports = { serveBuild };

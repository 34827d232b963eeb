const { spawn } = require('node:child_process');
const path = require('node:path');
const { ROOT } = require('./paths');

/** Starts the community server beside this process. Tracking needs none, so failure only warns. */
function startCommunityServer() {
  // PORT belongs to Expo here.
  const env = { ...process.env, PORT: process.env.API_PORT ?? '8787' };
  const server = spawn(process.execPath, [path.join(ROOT, 'server/src/main.js')], {
    env,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const warn = () => console.warn('Community is unavailable. Tracking works without it.');
  server.on('error', warn).on('exit', (code) => code && warn());
  server.unref();
  process.on('exit', () => server.kill());
  if (process.env.API_PORT) process.env.EXPO_PUBLIC_API_URL ??= `http://localhost:${env.PORT}`;
}

module.exports = { startCommunityServer };

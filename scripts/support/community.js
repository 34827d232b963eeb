const { spawn } = require('node:child_process');
const path = require('node:path');
const { ROOT } = require('./paths');

// PORT belongs to Expo here.
const apiPortOf = (env) => env.API_PORT ?? '8787';

/** Starts the community server beside this process. Tracking needs none, so failure only warns. */
function startCommunityServer() {
  const env = { ...process.env, PORT: apiPortOf(process.env) };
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

module.exports = { apiPortOf, startCommunityServer };

const path = require('node:path');

const LARGEST_FILE = 16 * 2 ** 20;

/** Writes the service worker that keeps every file of a built app, so that it starts offline. */
async function writeOfflineWorker(folder) {
  // This is loaded late, because the scripts that import this file may still have to install it.
  const { generateSW } = require('workbox-build');
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // Workbox leaves out node_modules unless told otherwise, and Expo files the fonts under it.
    globIgnores: ['**/*.map', 'metadata.json'],
    maximumFileSizeToCacheInBytes: LARGEST_FILE,
    swDest: path.join(folder, 'offline-worker.js'),
    navigateFallback: '/index.html',
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length) throw new Error(`The app would not start offline. ${warnings.join(' ')}`);
}

module.exports = { writeOfflineWorker };

const { writeOfflineWorker } = require('./offline-worker');
const { BUILD_DIR } = require('./paths');
const { addStartHints } = require('./quick-start');
const { runTool } = require('./run');

// The app needs nothing from Expo's servers. EXPO_OFFLINE=0 lets Expo fetch Expo Go for a simulator.
const runExpo = (args) =>
  runTool('expo/bin/cli', args, {
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1',
  });

async function buildWeb(args = []) {
  await runExpo(['export', '--platform', 'web', '--output-dir', BUILD_DIR, ...args]);
  addStartHints(BUILD_DIR);
  await writeOfflineWorker(BUILD_DIR);
}

async function buildWebUnlessSkipped() {
  if (process.env.SKIP_BUILD !== '1') await buildWeb();
}

module.exports = { runExpo, buildWeb, buildWebUnlessSkipped };

const { startCommunityServer } = require('./support/community');
const { runExpo } = require('./support/expo');
const { installIfNeeded } = require('./support/install');
const { findLocalAddress, openToLocalNetwork } = require('./support/local-network');

const { env } = process;
const args = process.argv.slice(2);

// One development server feeds phones and browsers, and Expo prints its address once it listens.
const portArgs = env.PORT ? ['--port', env.PORT] : [];

installIfNeeded().then(async () => {
  if (args.includes('--lan')) {
    Object.assign(env, openToLocalNetwork(env, await findLocalAddress(env)));
    console.log(`Anyone on your network can reach the community at ${env.EXPO_PUBLIC_API_URL}`);
  }
  startCommunityServer();
  return runExpo(['start', ...portArgs, ...args]);
});

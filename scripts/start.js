const { startCommunityServer } = require('./support/community');
const { runExpo } = require('./support/expo');
const { installIfNeeded } = require('./support/install');

// One development server feeds phones and browsers, and Expo prints its address once it listens.
const portArgs = process.env.PORT ? ['--port', process.env.PORT] : [];

installIfNeeded().then(() => {
  startCommunityServer();
  return runExpo(['start', ...portArgs, ...process.argv.slice(2)]);
});

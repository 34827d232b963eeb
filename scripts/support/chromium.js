const which = require('which');

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

const PHONE_PAGE = { viewport: { width: 390, height: 844 }, locale: 'en-GB', timezoneId: 'UTC' };

const findChromium = () =>
  process.env.CHROMIUM_PATH ||
  COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);

/** Playwright's launch options for the computer's own Chromium, kept off the network. */
function chromiumLaunchOptions(...extraArgs) {
  const executablePath = findChromium();
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its program.');
  }
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      ...extraArgs,
    ],
  };
}

module.exports = { PHONE_PAGE, chromiumLaunchOptions };

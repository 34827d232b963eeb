const { buildWeb } = require('./support/expo');
const { installIfNeeded } = require('./support/install');

installIfNeeded().then(() => buildWeb(process.argv.slice(2)));

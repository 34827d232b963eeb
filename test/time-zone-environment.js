const { TestEnvironment } = require('jest-environment-node');

const DEFAULT_ZONE = 'UTC';

function setTimeZone(name) {
  // Node falls back to UTC on an unknown name without a word, whereas Intl throws.
  new Intl.DateTimeFormat('en', { timeZone: name });
  process.env.TZ = name;
}

/**
 * Gives tests a global `setTimeZone(name)`, which lasts until the end of the test. Tests only see a
 * copy of `process.env`, so the real one has to be changed from out here.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    setTimeZone(DEFAULT_ZONE);
    this.global.setTimeZone = setTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') setTimeZone(DEFAULT_ZONE);
  }
};

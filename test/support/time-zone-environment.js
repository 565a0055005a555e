const preset = require('@react-native/jest-preset');

const ReactNativeEnvironment = require(preset.testEnvironment);
const INITIAL_TIME_ZONE = process.env.TZ;

function setTimeZone(timeZone) {
  if (timeZone === undefined) {
    delete process.env.TZ;
  } else {
    process.env.TZ = timeZone;
  }
}

/**
 * Adds a global setTimeZone(timeZone), which lasts until the end of the test.
 * A test cannot set TZ itself, because Jest gives it a copy of process.env.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = setTimeZone;
  }

  handleTestEvent({ name }) {
    if (name === 'test_done') {
      setTimeZone(INITIAL_TIME_ZONE);
    }
  }
};

const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/**
 * Runs one test file in the IANA time zone that its `@time-zone` docblock pragma names. See
 * test/timeZones/ for examples. A test cannot set TZ itself, because its `process.env` is a copy.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.timeZone = context.docblockPragmas['time-zone'];
    this.originalTimeZone = process.env.TZ;
  }

  async setup() {
    await super.setup();
    if (!this.timeZone) throw new Error('the docblock must have a @time-zone pragma');
    // Node falls back to UTC for an unknown TZ, whereas Intl throws a RangeError that names it.
    const format = new Intl.DateTimeFormat('en', { timeZone: this.timeZone });
    process.env.TZ = format.resolvedOptions().timeZone;
  }

  async teardown() {
    if (this.originalTimeZone === undefined) {
      delete process.env.TZ;
    } else {
      process.env.TZ = this.originalTimeZone;
    }
    await super.teardown();
  }
};

const TimeZoneEnvironment = require('./timeZoneEnvironment');

/** Adds the global `setTimeZone(timeZone)`, with which a test simulates travel. */
module.exports = class TimeZoneChangeEnvironment extends TimeZoneEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }
};

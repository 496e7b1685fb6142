const { TestEnvironment } = require('jest-environment-node');

/**
 * Runs one test file in the `timeZone` of its `@jest-environment-options`.
 * A test can't do that itself: it sees only a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.usualZone = process.env.TZ;
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone;
  }

  async teardown() {
    process.env.TZ = this.usualZone;
    await super.teardown();
  }
};

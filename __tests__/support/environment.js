const { TestEnvironment } = require("jest-environment-node");

module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup();
    // Inside Jest, process.env is a copy that Date does not read.
    this.global.setTimeZone = (zone) => (process.env.TZ = zone);
  }
};

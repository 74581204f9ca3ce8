const { TestEnvironment } = require('jest-environment-node');

const HOME_ZONE = process.env.TZ;

/** Gives tests `travelTo(zone)`. A test's own `process.env` is a copy that Node does not watch. */
module.exports = class TravellingEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.travelTo = (zone) => {
      process.env.TZ = zone;
    };
  }

  handleTestEvent({ name }) {
    if (name === 'test_done') process.env.TZ = HOME_ZONE;
  }
};

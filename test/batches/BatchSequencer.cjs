const { default: Sequencer } = require("@jest/test-sequencer");
const { partition } = require("es-toolkit");

/** Starts the batches first. Without a cache, Jest would order them by file size. */
module.exports = class BatchSequencer extends Sequencer {
  sort(tests) {
    return partition(super.sort(tests), ({ path }) =>
      path.endsWith(".batch.js"),
    ).flat();
  }
};

const { default: DefaultSequencer } = require('@jest/test-sequencer');

const isLongestTest = ({ path }) => path.endsWith('screens.test.tsx');

/** Starts the longest test file first. With a cold cache, the default order is by file size. */
module.exports = class Sequencer extends DefaultSequencer {
  sort(tests) {
    return super.sort(tests).sort((first, second) => isLongestTest(second) - isLongestTest(first));
  }
};

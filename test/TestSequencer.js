const DefaultSequencer = require('@jest/test-sequencer').default;

/**
 * With an empty cache, app tests that start together each compile the same modules. This starts one
 * of them, and runs the node project on the other workers while it fills the cache.
 */
module.exports = class TestSequencer extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const isNodeTest = ({ context }) => context.config.displayName.name === 'node';
    const firstRenderingTests = sortedTests.filter(({ path }) => path.endsWith('.tsx')).slice(0, 1);
    // A Set keeps each test at its first index.
    return [
      ...new Set([...firstRenderingTests, ...sortedTests.filter(isNodeTest), ...sortedTests]),
    ];
  }
};

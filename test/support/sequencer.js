const { default: DefaultSequencer } = require('@jest/test-sequencer');

/**
 * With an empty cache, workers that start screen tests together all compile the same files. So one worker for each
 * platform first compiles every screen, while the others run the tests that need none.
 */
function getPhase({ path }) {
  if (path.endsWith('everyScreen.test.tsx')) return 0;
  return path.endsWith('.tsx') ? 2 : 1;
}

module.exports = class Sequencer extends DefaultSequencer {
  sort(tests) {
    return super.sort(tests).sort((first, second) => getPhase(first) - getPhase(second));
  }
};

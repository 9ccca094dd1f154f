const { default: Sequencer } = require('@jest/test-sequencer');

/** One file for each preset compiles React Native while the plain tests run. Otherwise every worker would. */
module.exports = class extends Sequencer {
  sort(tests) {
    const sorted = super.sort(tests);
    const inProject = (name) => sorted.filter(({ context }) => context.config.displayName.name === name);
    const firsts = ['ios', 'android'].flatMap((name) => inProject(name).slice(0, 1));
    return [...new Set([...firsts, ...inProject('node'), ...sorted])];
  }
};

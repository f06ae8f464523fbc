const [node] = require('./jest.config').projects;

const RULES =
  'money prices purchase sale cart stock costHistory balance dues drawer days kinds figures figureParts tally';

module.exports = {
  mutate: RULES.split(' ').map((name) => `src/rules/${name}.ts`),
  testRunner: 'jest',
  // Only worked cases with literal answers judge a mutant: the two storages and the audit share the rules.
  jest: {
    enableFindRelatedTests: false,
    config: { ...node, projects: [], testMatch: ['<rootDir>/tests/node/rules/all.js'] },
  },
  ignorePatterns: ['dist', 'dist-native', '.bench', '.expo'],
  disableTypeChecks: false,
  reporters: ['clear-text'],
  clearTextReporter: { reportTests: false, logTests: false },
  thresholds: { high: 95, low: 90, break: 90 },
};

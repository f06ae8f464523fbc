const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
];

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/phone/**/*.test.ts?(x)'],
  moduleNameMapper,
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join('|')})`],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/node/**/*.test.ts'],
      moduleNameMapper,
      transform: {
        '\\.tsx?$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }],
      },
    },
    phone('ios'),
    phone('android'),
  ],
};

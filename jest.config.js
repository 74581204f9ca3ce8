// Set here because workers take their zone from this process when they start.
process.env.TZ = process.env.TEST_ZONE ?? 'Europe/London';

const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
];

/** The rules and the store, which need no phone. */
const rules = {
  displayName: 'rules',
  testEnvironment: '<rootDir>/tests/setup/TravellingEnvironment.js',
  testMatch: [
    '<rootDir>/{constants,domain,i18n,plugins,store}/**/*.test.js',
    '<rootDir>/tests/core/*.test.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/tests/setup/everyTest.js'],
  transformIgnorePatterns: ['/node_modules/(?!temporal-)'],
};

/** The whole app and the adapters, as one platform builds them. */
const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{services,tests/app}/*.test.{js,jsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [
    '<rootDir>/tests/setup/everyTest.js',
    '<rootDir>/tests/setup/nativeModules.js',
  ],
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    '/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable/ReanimatedSwipeable.tsx',
  },
});

module.exports = { projects: [rules, phone('ios'), phone('android')], testTimeout: 120_000 };

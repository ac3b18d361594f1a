process.env.TZ = 'Asia/Tokyo';

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|standard-navigation|expo|@expo|@sentry|@shopify/flash-list))',
  ],
});

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };

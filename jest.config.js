const shared = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  roots: ['<rootDir>/test'],
  transform: { '\\.mjs$': 'babel-jest' },
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    // Plain TypeScript: the engine, repositories, documents and the server.
    {
      ...shared,
      displayName: 'node',
      testEnvironment: 'node',
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
      testMatch: ['**/*.test.ts'],
      transformIgnorePatterns: [
        '/node_modules/(?!(d3-|internmap|supercluster|kdbush|expo/virtual))',
      ],
    },
    // Screens and device services, as the phone runs them.
    {
      ...shared,
      displayName: 'phone',
      preset: 'jest-expo',
      testMatch: ['**/*.test.tsx'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpPhone.ts'],
      transformIgnorePatterns: [
        '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|@shopify/flash-list|d3-|internmap|supercluster|kdbush))',
        '/node_modules/react-native-(reanimated|worklets)/plugin/',
        '/node_modules/@react-native/babel-preset/',
      ],
    },
  ],
};

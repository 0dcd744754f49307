/** Packages that ship only as ES modules. */
const ES_MODULES = 'd3-|internmap|supercluster|kdbush|hucre|ensure-string|@exodus/bytes';

// Metro and Node run import() themselves; jest needs it turned into require().
const babel = (caller) => [
  'babel-jest',
  { caller, plugins: ['@babel/plugin-transform-dynamic-import'] },
];
const asMetro = babel({ name: 'metro', bundler: 'metro', platform: 'ios' });

const shared = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  roots: ['<rootDir>/test'],
};

module.exports = {
  // A screen's first test also compiles the whole app.
  testTimeout: 240_000,
  maxWorkers: '100%',
  projects: [
    // Plain TypeScript: the engine, repositories, documents and the server.
    {
      ...shared,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      transform: { '\\.m?[jt]sx?$': babel({}) },
      transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES}|expo/virtual))`],
    },
    // Screens and device services, as the phone runs them.
    {
      ...shared,
      displayName: 'phone',
      preset: 'jest-expo',
      testMatch: ['**/*.test.tsx'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpPhone.ts'],
      transform: { '\\.[jt]sx?$': asMetro, '\\.mjs$': asMetro },
      transformIgnorePatterns: [
        `/node_modules/(?!(${ES_MODULES}|@?react-native|@?expo|standard-navigation))`,
        '/node_modules/react-native-(reanimated|worklets)/plugin/',
        '/node_modules/@react-native/babel-preset/',
      ],
    },
  ],
};

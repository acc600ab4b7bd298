const phone = {
  setupFilesAfterEnv: ['<rootDir>/test/support/native-modules.ts'],
  resolver: '<rootDir>/test/support/resolver.cjs',
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify))',
  ],
};

export default {
  projects: [
    { ...phone, displayName: 'ios', preset: 'jest-expo/ios', roots: ['<rootDir>/test'] },
    { ...phone, displayName: 'android', preset: 'jest-expo/android', roots: ['<rootDir>/test/phones'] },
  ],
  maxWorkers: 2,
  // The first render transforms the whole app.
  testTimeout: 120_000,
};

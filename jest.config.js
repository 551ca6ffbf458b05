function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    roots: ['<rootDir>/src'],
    testMatch,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: [
      '<rootDir>/test/hermesGlobals.ts',
      'react-native-gesture-handler/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      'node_modules/(?!(@react-native|react-native|@react-navigation|@likashefqet|@d11|@bam.tech|lucide-react-native|standard-navigation|react-redux|@reduxjs|immer))',
    ],
  };
}

module.exports = {
  projects: [
    createProject('ios', [
      '**/__tests__/**/*.test.{ts,tsx}',
      '!**/*.android.test.*',
    ]),
    // These render every screen, with each library's Android modules.
    createProject('android', ['**/navigation/__tests__/*.test.{ts,tsx}']),
  ],
  testTimeout: 60000,
};

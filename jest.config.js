module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['**/*.test.{js,ts,tsx}'],
  testTimeout: 60000,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/setup.js'],
  // The sheet's CommonJS build makes a worklet capture all of react-native, which throws in Jest.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts' },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(react-native[^/]*|@react-native[^/]*|@react-navigation|standard-navigation|@gorhom|lucide-react-native)/)',
  ],
};
